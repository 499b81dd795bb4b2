import type { Session } from "../../../models/Session";
import { totalOf } from "../../../models/sessionStats";

/** It divides a round, so the end of each round is saved too. */
const SAVE_EVERY_SEC = 15;
const SAVE_EVERY_MATCHED_SEC = 5;

/** Whether a session is far enough past its checkpoint to be worth a write to flash. */
export function isCheckpointDue(
  checkpoint: Session,
  session: Session,
): boolean {
  const period = (of: Session) =>
    Math.floor(totalOf(of, "elapsedSec") / SAVE_EVERY_SEC);
  const gained = (stat: "matchedSec" | "reminders") =>
    totalOf(session, stat) - totalOf(checkpoint, stat);
  return (
    period(session) > period(checkpoint) ||
    gained("reminders") > 0 ||
    gained("matchedSec") >= SAVE_EVERY_MATCHED_SEC
  );
}
