import { isSameSlot, type Slot } from "../../../models/Slot";
import type { Match, Wrist } from "./wrist";

const COOLDOWN_SEC = 15;

type TimerStatus = "matching" | "moving" | "noMatch" | "offWrist" | "reminded";

export interface Timer {
  status: TimerStatus;
  /** Reliable seconds towards the next reminder. */
  accumulatedSec: number;
  cooldownSec: number;
  /** What the last second matched. Matching it again is reliable. */
  armedSlot: Slot | null;
  /** The slot that the accumulated seconds belong to. */
  timedSlot: Slot | null;
}

export interface Judgement {
  timer: Timer;
  /** Whether the second counts as matched. */
  counted: boolean;
  /** The match, if a reminder is due. */
  remindOf: Match | null;
}

export const FRESH_TIMER: Timer = {
  status: "noMatch",
  accumulatedSec: 0,
  cooldownSec: 0,
  armedSlot: null,
  timedSlot: null,
};

/** Moves the reliable-match timer on by one elapsed second. */
export function judgeSecond(
  before: Timer,
  wrist: Wrist,
  thresholdSec: number,
): Judgement {
  const match = wrist.state === "matched" ? wrist : null;
  const slot = match && match.template;
  const isReliable = slot !== null && isSameSlot(slot, before.armedSlot);
  const tracked: Timer = {
    ...before,
    armedSlot: slot,
    timedSlot: isReliable ? slot : before.timedSlot,
  };

  if (before.cooldownSec > 0) {
    const cooldownSec = before.cooldownSec - 1;
    return uncounted({ ...tracked, status: "reminded", cooldownSec });
  }
  if (!isReliable) {
    return uncounted({ ...tracked, status: reasonForWaiting(wrist) });
  }

  const keptSec = isSameSlot(slot, before.timedSlot)
    ? before.accumulatedSec
    : 0;
  const accumulatedSec = keptSec + 1;
  if (accumulatedSec < thresholdSec) {
    return {
      timer: { ...tracked, status: "matching", accumulatedSec },
      counted: true,
      remindOf: null,
    };
  }
  return {
    timer: {
      ...tracked,
      status: "reminded",
      accumulatedSec: 0,
      cooldownSec: COOLDOWN_SEC,
    },
    counted: true,
    remindOf: match,
  };
}

/** After a break in sensing, the match has to arm again. */
export function disarm(timer: Timer): Timer {
  const status = timer.cooldownSec > 0 ? "reminded" : "noMatch";
  return { ...timer, status, armedSlot: null };
}

function reasonForWaiting({ state }: Wrist): TimerStatus {
  return state === "moving" || state === "offWrist" ? state : "noMatch";
}

function uncounted(timer: Timer): Judgement {
  return { timer, counted: false, remindOf: null };
}
