import { type CaptureResult, measurePose } from "../../../core/motion/pose";
import type { Cue, SensedTick } from "../../../core/platform/types";
import { secondsDue } from "../../../core/secondsDue";
import type { MotionWindow } from "../../../models/MotionWindow";

export const COUNTDOWN_SEC = 3;
export const CAPTURE_SEC = 8;

export interface RunningCapture {
  phase: "running";
  /** Monotonic time at which the countdown began. */
  began: number;
  elapsedSec: number;
  windows: MotionWindow[];
}

export type Capture = RunningCapture | CaptureResult;

export function beginCapture(now: number): RunningCapture {
  return { phase: "running", began: now, elapsedSec: 0, windows: [] };
}

/** Moves the countdown or the capture on by one tick. */
export function advanceCapture(
  before: RunningCapture,
  tick: SensedTick,
): Capture {
  const countedTo = before.began + before.elapsedSec * 1000;
  const elapsedSec = before.elapsedSec + secondsDue(countedTo, tick.now);
  const windows =
    before.elapsedSec < COUNTDOWN_SEC
      ? []
      : [...before.windows, ...tick.windows];
  return elapsedSec >= COUNTDOWN_SEC + CAPTURE_SEC
    ? measurePose(windows)
    : { ...before, elapsedSec, windows };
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
