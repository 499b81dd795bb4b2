import { leewayOf } from "../../../core/motion/backlog";
import type { Session } from "../../../models/Session";
import type { LiveSession } from "./liveSession";
import { trackMissed } from "./missedPose";
import { countReminder, isResting, type Rest, watchForLife } from "./rest";
import { addMatched } from "./rounds";
import { judgeSecond } from "./timer";
import type { Wrist } from "./wrist";

/** What a resting timer is shown, so that nothing counts and its cooldown runs out. */
const NOTHING: Wrist = { state: "silent" };

/** Puts one second, which elapsed `lateSec` ago, through every rule. */
export function applySecond(
  before: LiveSession,
  wrist: Wrist,
  lateSec: number,
) {
  const rest = watchForLife(before.rest, wrist);
  const { timer, counted, remindOf } = judgeSecond(
    before.timer,
    isResting(rest) ? NOTHING : wrist,
    before.record.thresholdSec,
  );
  const live: LiveSession = {
    ...before,
    record: counted
      ? addMatched(before.record, lateSec, remindOf !== null)
      : addUnmatched(before.record, wrist, rest),
    timer,
    rest: remindOf
      ? countReminder(rest, lateSec + leewayOf(before.backlog))
      : rest,
    missed: trackMissed(before.missed, wrist),
  };
  return { live, remindOf };
}

function addUnmatched(record: Session, { state }: Wrist, rest: Rest): Session {
  if (state === "offWrist") {
    return { ...record, offWristSec: record.offWristSec + 1 };
  }
  if (state === "silent") {
    return { ...record, silentSec: record.silentSec + 1 };
  }
  return isResting(rest)
    ? { ...record, restedSec: record.restedSec + 1 }
    : record;
}
