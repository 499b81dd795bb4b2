import { type CaptureResult, measurePose } from "../../../core/motion/pose";
import type { SensedSecond } from "../../../core/platform/types";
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

/**
 * Moves the countdown or the capture on by one tick. The wearer cannot see the
 * watch in the pose, so one pulse says "hold still" and another says "done".
 */
export function advanceCapture(
  before: RunningCapture,
  second: SensedSecond,
): { capture: Capture; pulse: boolean } {
  const countedTo = before.began + before.elapsedSec * 1000;
  const elapsedSec = before.elapsedSec + secondsDue(countedTo, second.now);
  const windows =
    before.elapsedSec < COUNTDOWN_SEC
      ? []
      : [...before.windows, ...second.windows];

  if (elapsedSec >= COUNTDOWN_SEC + CAPTURE_SEC) {
    return { capture: measurePose(windows), pulse: true };
  }
  // A second early, so that the motor has stopped when the capture begins.
  const pulseSec = COUNTDOWN_SEC - 1;
  return {
    capture: { ...before, elapsedSec, windows },
    pulse: before.elapsedSec < pulseSec && elapsedSec >= pulseSec,
  };
}

/** Whether the capture's last tick is a second late or more. */
export function isOverdue({ began }: RunningCapture, now: number): boolean {
  return secondsDue(began, now) > COUNTDOWN_SEC + CAPTURE_SEC;
}
