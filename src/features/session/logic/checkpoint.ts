import type { Session } from "../../../models/Session";
import { totalOf } from "../../../models/sessionStats";

/** It divides a round, so the end of each round is saved too. */
const SAVE_EVERY_SEC = 15;

/** Whether a step is worth a write to the watch's flash. */
export function isCheckpoint(before: Session, after: Session): boolean {
  const period = (session: Session) =>
    Math.floor(totalOf(session, "elapsedSec") / SAVE_EVERY_SEC);
  return (
    after.state !== before.state ||
    totalOf(after, "reminders") !== totalOf(before, "reminders") ||
    period(after) !== period(before)
  );
}
