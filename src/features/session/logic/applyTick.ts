import type { SensedTick } from "../../../core/platform/types";
import { secondsDue } from "../../../core/secondsDue";
import type { PostureTemplate } from "../../../models/PostureTemplate";
import { isLive } from "../../../models/Session";
import { roundsCompleted } from "../../../models/sessionStats";
import { closeIfStale } from "./interruption";
import { closeRecord, type LiveSession, markActive } from "./liveSession";
import { addSecond } from "./rounds";
import { judgeSecond, type Wrist } from "./timer";

const NOT_SENSED: Wrist = { window: null, worn: true };

interface Step {
  live: LiveSession;
  remindOf: PostureTemplate | null;
}

/** Moves a session on by one tick, which came at the wall time `at`. */
export function applyTick(
  before: LiveSession,
  { now, worn, windows }: SensedTick,
  templates: PostureTemplate[],
  at: string,
): Step {
  if (before.record.state !== "running") {
    return { live: before, remindOf: null };
  }
  const closed = closeIfStale(before, now);
  if (closed) {
    return { live: { ...before, record: closed }, remindOf: null };
  }

  const sensed: Wrist = { window: windows.at(-1) ?? null, worn };
  let step: Step = { live: markActive(before, { now, at }), remindOf: null };
  let due = secondsDue(before.countedTo, now);
  while (due > 0 && isLive(step.live.record)) {
    due -= 1;
    // The seconds of a stall elapse, but only the tick's own second was sensed.
    step = passSecond(step.live, due === 0 ? sensed : NOT_SENSED, templates);
  }
  return step;
}

function passSecond(
  live: LiveSession,
  wrist: Wrist,
  templates: PostureTemplate[],
): Step {
  const judgement = judgeSecond(
    live.timer,
    wrist,
    templates,
    live.record.thresholdSec,
  );
  const record = addSecond(live.record, judgement);
  const isPlanDone = roundsCompleted(record) === record.plannedRounds;
  return {
    live: {
      ...live,
      record: isPlanDone ? closeRecord(record, "completed") : record,
      timer: judgement.timer,
      countedTo: live.countedTo + 1000,
    },
    remindOf: judgement.remindOf,
  };
}
