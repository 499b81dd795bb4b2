import {
  type Backlog,
  hasStopped,
  NO_BACKLOG,
  takeSeconds,
} from "../../../core/motion/backlog";
import { type CaptureResult, measurePose } from "../../../core/motion/pose";
import type { Cue, SensedTick } from "../../../core/platform/types";
import { secondsDue } from "../../../core/secondsDue";
import type { MotionWindow } from "../../../models/MotionWindow";

export const COUNTDOWN_SEC = 3;
export const CAPTURE_SEC = 8;
export const TOTAL_SEC = COUNTDOWN_SEC + CAPTURE_SEC;

export interface RunningCapture {
  phase: "running";
  /** Monotonic time at which the countdown began. */
  began: number;
  elapsedSec: number;
  backlog: Backlog;
  /** The windows of each second so far, the countdown's too. */
  seconds: MotionWindow[][];
}

export type Capture = RunningCapture | CaptureResult;

export function beginCapture(now: number): RunningCapture {
  return {
    phase: "running",
    began: now,
    elapsedSec: 0,
    backlog: NO_BACKLOG,
    seconds: [],
  };
}

/** Moves the countdown or the capture on by one tick. */
export function advanceCapture(
  before: RunningCapture,
  tick: SensedTick,
): Capture {
  const dueSec = secondsDue(before.began + before.elapsedSec * 1000, tick.now);
  const elapsedSec = before.elapsedSec + dueSec;
  if (!tick.worn && elapsedSec > COUNTDOWN_SEC) {
    return { phase: "rejected", reason: "offWrist" };
  }

  const { backlog, seconds: taken } = takeSeconds(
    before.backlog,
    dueSec,
    tick.windows,
  );
  const seconds = [...before.seconds, ...taken];
  return seconds.length >= TOTAL_SEC || hasStopped(backlog)
    ? measurePose(seconds.slice(COUNTDOWN_SEC, TOTAL_SEC).flat())
    : { ...before, elapsedSec, backlog, seconds };
}

/** The wearer cannot see the watch in the pose, so each step is felt. */
export function cueBetween(before: Capture, after: Capture): Cue | null {
  if (after.phase !== "running") {
    return after.phase === "captured" ? "captured" : "tryAgain";
  }
  return isTimeToHold(after) && !isTimeToHold(before) ? "holdStill" : null;
}

/** A second early, so that the motor has stopped when the capture begins. */
function isTimeToHold(capture: Capture): boolean {
  return capture.phase === "running" && capture.elapsedSec >= COUNTDOWN_SEC - 1;
}
