import type { MotionWindow } from "../../models/MotionWindow";

const ACCEL_VARIANCE_LIMIT_G2 = 0.02;
const ROTATION_LIMIT_RAD_PER_SEC = 0.5;

export function isStill({
  accelVariance,
  rotationRate,
}: MotionWindow): boolean {
  return (
    accelVariance < ACCEL_VARIANCE_LIMIT_G2 &&
    rotationRate < ROTATION_LIMIT_RAD_PER_SEC
  );
}
