import { takeSeconds } from "../../../core/motion/backlog";
import type { SensedTick } from "../../../core/platform/types";
import { secondsDue } from "../../../core/secondsDue";
import type { PostureTemplate } from "../../../models/PostureTemplate";
import { secondsLeft } from "../../../models/sessionStats";
import { applySecond } from "./applySecond";
import { completeSession } from "./commands";
import { closeIfStale } from "./interruption";
import { type LiveSession, markActive } from "./liveSession";
import { signOfLife } from "./rest";
import { addElapsed } from "./rounds";
import { type Match, readWrist } from "./wrist";

interface Surroundings {
  templates: PostureTemplate[];
  quietWhenAsleep: boolean;
  /** The wall time of the tick. */
  at: string;
}

interface Step {
  live: LiveSession;
  /** The matches that a reminder is due for. */
  remindOf: Match[];
}

/** Moves a session's clock on by one tick, and judges the seconds that it brought. */
export function applyTick(
  before: LiveSession,
  tick: SensedTick,
  { templates, quietWhenAsleep, at }: Surroundings,
): Step {
  if (before.record.state !== "running") {
    return { live: before, remindOf: [] };
  }
  const closed = closeIfStale(before, tick.now);
  if (closed) {
    return { live: { ...before, record: closed }, remindOf: [] };
  }

  const { live: clocked, seconds } = runClock(before, tick);
  const mustNotRest = tick.inFront || !quietWhenAsleep;
  const rest = mustNotRest ? signOfLife(before.rest) : before.rest;
  let live = markActive({ ...clocked, rest }, { now: tick.now, at });

  const remindOf: Match[] = [];
  let lateSec = live.backlog.owedSec + seconds.length;
  for (const windows of seconds) {
    lateSec -= 1;
    const wrist = readWrist(windows, {
      worn: tick.worn,
      templates,
      hushed: live.hushed,
      currentSlot: live.timer.armedSlot ?? live.timer.timedSlot,
    });
    const step = applySecond(live, wrist, lateSec);
    live = step.live;
    if (step.remindOf) {
      remindOf.push(step.remindOf);
    }
  }

  const isPlanDone = secondsLeft(live.record) === 0;
  return {
    live: isPlanDone ? { ...live, record: completeSession(live) } : live,
    remindOf,
  };
}

function runClock(before: LiveSession, { now, windows }: SensedTick) {
  const dueSec = Math.min(
    secondsDue(before.countedTo, now),
    secondsLeft(before.record),
  );
  const { backlog, seconds } = takeSeconds(before.backlog, dueSec, windows);
  const live: LiveSession = {
    ...before,
    record: addElapsed(before.record, dueSec),
    countedTo: before.countedTo + dueSec * 1000,
    backlog,
  };
  return { live, seconds };
}
