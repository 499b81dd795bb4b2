import type { Vector } from "../../models/MotionWindow";

/** More than `acos` rounds by, and far less than a wrist can tell apart. */
const ANGLE_ROUNDING_RAD = 1e-9;

/** The unit vector, or null for a zero or non-finite one, which has none. */
export function directionOf([x, y, z]: Vector): Vector | null {
  const length = Math.hypot(x, y, z);
  return length > 0 && Number.isFinite(length)
    ? [x / length, y / length, z / length]
    : null;
}

/** The cosine of the angle between two unit vectors. */
export function similarity(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** The angle between two unit vectors, in radians. */
export function angleBetween(a: Vector, b: Vector): number {
  return Math.acos(Math.max(-1, Math.min(1, similarity(a, b))));
}

export function isAngleWithin(angle: number, limit: number): boolean {
  return angle < limit + ANGLE_ROUNDING_RAD;
}

export function add(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function isNear(a: Vector, b: Vector, limitRad: number): boolean {
  return isAngleWithin(angleBetween(a, b), limitRad);
}
