import { isStill } from "../../../core/motion/stillness";
import { directionOf } from "../../../core/motion/vector";
import type { MotionWindow } from "../../../models/MotionWindow";
import type { PostureTemplate } from "../../../models/PostureTemplate";
import { isSameSlot, type Slot } from "../../../models/Slot";
import { findMatch } from "./matching";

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

/** What the watch sensed in one second. */
export interface Wrist {
  window: MotionWindow | null;
  worn: boolean;
}

export interface Judgement {
  timer: Timer;
  /** Whether the second counts as matched. */
  counted: boolean;
  /** The matching template, if a reminder is due. */
  remindOf: PostureTemplate | null;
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
  templates: PostureTemplate[],
  thresholdSec: number,
): Judgement {
  const match = matchOf(wrist, templates, before.armedSlot ?? before.timedSlot);
  const isReliable = match !== null && isSameSlot(match, before.armedSlot);
  const tracked: Timer = {
    ...before,
    armedSlot: match,
    timedSlot: isReliable ? match : before.timedSlot,
  };

  if (before.cooldownSec > 0) {
    const cooldownSec = before.cooldownSec - 1;
    return uncounted({ ...tracked, status: "reminded", cooldownSec });
  }
  if (!isReliable) {
    return uncounted({ ...tracked, status: reasonForWaiting(wrist) });
  }

  const keptSec = isSameSlot(match, before.timedSlot)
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

function matchOf(
  { window, worn }: Wrist,
  templates: PostureTemplate[],
  currentSlot: Slot | null,
) {
  if (!worn || !window || !isStill(window)) {
    return null;
  }
  const direction = directionOf(window.gravity);
  return direction && findMatch(direction, templates, currentSlot);
}

function reasonForWaiting({ window, worn }: Wrist): TimerStatus {
  if (!worn) {
    return "offWrist";
  }
  return window && !isStill(window) ? "moving" : "noMatch";
}

function uncounted(timer: Timer): Judgement {
  return { timer, counted: false, remindOf: null };
}
