export type Vector = [x: number, y: number, z: number];

/** One second of motion, summed up. It is never stored. */
export interface MotionWindow {
  /** Where the second ends, in ms of sensor time. */
  t: number;
  /** Mean acceleration, in g. */
  gravity: Vector;
  /** Sum of the three axes' variances, in g². */
  accelVariance: number;
  /** Mean angular speed, in rad/s. */
  rotationRate: number;
}
