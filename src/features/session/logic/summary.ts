import type { Session } from "../../../models/Session";
import {
  isMostlyUnsensed,
  totalOf,
  unsensedSec,
} from "../../../models/sessionStats";

const HINT_FROM_SEC = 300;

/** What Summary leads with if the session went mostly unsensed. */
export function blindnessOf(session: Session) {
  if (!isMostlyUnsensed([session])) {
    return null;
  }
  const half = totalOf(session, "elapsedSec") / 2;
  const gap = (["offWristSec", "silentSec"] as const).find(
    (cause) => session[cause] > half,
  );
  return gap
    ? { gap, seconds: session[gap] }
    : { gap: "unsensed" as const, seconds: unsensedSec(session) };
}

/** What else Summary has to explain. */
export function remarksOn(session: Session) {
  const mayHaveMissed =
    totalOf(session, "elapsedSec") >= HINT_FROM_SEC &&
    totalOf(session, "matchedSec") === 0 &&
    !isMostlyUnsensed([session]);
  return [
    session.state === "interrupted" && ("interrupted" as const),
    session.pausedTooLong && ("pausedTooLong" as const),
    mayHaveMissed && ("missedHint" as const),
  ].filter((remark) => remark !== false);
}
