import type { MotionWindow } from "../../models/MotionWindow";

export const STANDARD_GRAVITY = 9.80665;
export const MIN_SAMPLES_PER_WINDOW = 5;

/** One reading: m/s² with gravity included, or rad/s. `t` is in ms. */
export interface Sample {
  sensor: "accelerometer" | "gyroscope";
  t: number;
  x: number;
  y: number;
  z: number;
}

/**
 * Running sums over a stretch of samples. Windows overlap, so summing each
 * stretch once saves reading every sample ten times.
 */
export type Slice = ReturnType<typeof emptySlice>;

export function emptySlice() {
  return { count: 0, x: 0, y: 0, z: 0, squares: 0, turnCount: 0, turning: 0 };
}

/** Changes `slice`: a copy for each sample is too dear at 100 Hz. */
export function addToSlice(slice: Slice, { sensor, x, y, z }: Sample) {
  const squares = x * x + y * y + z * z;
  if (sensor === "gyroscope") {
    slice.turnCount += 1;
    slice.turning += Math.sqrt(squares);
  } else {
    slice.count += 1;
    slice.x += x;
    slice.y += y;
    slice.z += z;
    slice.squares += squares;
  }
}

/** The window ending at `t`, or null if its slices hold too few samples. */
export function windowOf(slices: Slice[], t: number): MotionWindow | null {
  const total = (field: keyof Slice) =>
    slices.reduce((sum, slice) => sum + slice[field], 0);

  const count = total("count");
  if (count < MIN_SAMPLES_PER_WINDOW) {
    return null;
  }
  const x = total("x") / count / STANDARD_GRAVITY;
  const y = total("y") / count / STANDARD_GRAVITY;
  const z = total("z") / count / STANDARD_GRAVITY;
  const meanSquare = total("squares") / count / STANDARD_GRAVITY ** 2;
  const turnCount = total("turnCount");
  return {
    t,
    gravity: [x, y, z],
    accelVariance: Math.max(0, meanSquare - (x * x + y * y + z * z)),
    rotationRate: turnCount === 0 ? 0 : total("turning") / turnCount,
  };
}
