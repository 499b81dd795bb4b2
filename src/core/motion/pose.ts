import type { MotionWindow } from "../../models/MotionWindow";
import type { Pose } from "../../models/PostureTemplate";
import { isStill } from "./stillness";
import { add, angleBetween, directionOf, isAngleWithin } from "./vector";

export const MIN_WINDOWS = 60;
const MAX_SPREAD_RAD = 0.25;

type Rejection = "tooMuchMovement" | "tooLittleData" | "offWrist";

export type CaptureResult =
  { phase: "captured"; pose: Pose } | { phase: "rejected"; reason: Rejection };

/** Sums up a capture's windows as a pose, or says why they show none. */
export function measurePose(windows: MotionWindow[]): CaptureResult {
  const readings = windows.flatMap((window) => {
    const direction = directionOf(window.gravity);
    return direction ? [{ direction, still: isStill(window) }] : [];
  });
  if (readings.length < MIN_WINDOWS) {
    return { phase: "rejected", reason: "tooLittleData" };
  }

  const held = readings
    .filter(({ still }) => still)
    .map(({ direction }) => direction);
  const gravityMean = directionOf(held.reduce(add, [0, 0, 0]));
  if (held.length < MIN_WINDOWS || !gravityMean) {
    return { phase: "rejected", reason: "tooMuchMovement" };
  }

  const gravitySpread =
    held.reduce(
      (sum, direction) => sum + angleBetween(direction, gravityMean),
      0,
    ) / held.length;
  return isAngleWithin(gravitySpread, MAX_SPREAD_RAD)
    ? {
        phase: "captured",
        pose: { gravityMean, gravitySpread, sampleCount: held.length },
      }
    : { phase: "rejected", reason: "tooMuchMovement" };
}
