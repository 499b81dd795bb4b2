import type { MotionWindow } from "../../models/MotionWindow";
import { LONGEST_BURST_SEC } from "./backlog";
import {
  addToSlice,
  emptySlice,
  type Sample,
  type Slice,
  windowOf,
} from "./slices";

const SLICE_MS = 100;
const SLICES_PER_WINDOW = 10;

/** A burst, and the second by which it can miss its tick. */
const SLICES_PER_BURST = ((LONGEST_BURST_SEC + 1) * 1000) / SLICE_MS;

/** Every number here is a slice number: sensor time in tenths of a second. */
export interface Windowing {
  slices: Map<number, Slice>;
  /** How far each sensor has delivered. */
  accelerometer: number;
  gyroscope: number;
  /** Where the last window ended. */
  madeTo: number;
}

export function noSamplesYet(): Windowing {
  return {
    slices: new Map(),
    accelerometer: -Infinity,
    gyroscope: -Infinity,
    madeTo: -Infinity,
  };
}

/**
 * Takes samples into `windowing`, and returns a window for every 100 ms of
 * sensor time that they complete, over the second that ends there.
 */
export function addSamples(windowing: Windowing, samples: Sample[]) {
  const windows: MotionWindow[] = [];
  for (const sample of samples.filter(isReading)) {
    const number = Math.floor(sample.t / SLICE_MS);
    if (sample.sensor === "gyroscope") {
      windowing.gyroscope = number;
    } else if (number > windowing.accelerometer - SLICES_PER_WINDOW) {
      windowing.accelerometer = Math.max(windowing.accelerometer, number);
    } else {
      // Time fell back. Follow it, or one wild timestamp would blind the session.
      windows.push(...makeWindows(windowing, windowing.accelerometer));
      Object.assign(windowing, noSamplesYet(), { accelerometer: number });
    }
    const slice = windowing.slices.get(number) ?? emptySlice();
    addToSlice(slice, sample);
    windowing.slices.set(number, slice);
  }
  windows.push(...makeWindows(windowing, deliveredTo(windowing)));
  forgetSpentSlices(windowing);
  return windows;
}

/** An accelerometer that reads exactly zero has dropped out. */
function isReading({ sensor, t, x, y, z }: Sample): boolean {
  const isDropout = sensor === "accelerometer" && x === 0 && y === 0 && z === 0;
  return Number.isFinite(t + x + y + z) && !isDropout;
}

/** A window waits for a gyroscope that lags, but not for one that is gone. */
function deliveredTo({ accelerometer, gyroscope }: Windowing): number {
  return isWithinABurst(gyroscope, accelerometer)
    ? Math.min(accelerometer, gyroscope)
    : accelerometer;
}

function makeWindows(windowing: Windowing, upTo: number) {
  const windows: MotionWindow[] = [];
  // Going by the slices that hold samples skips a gap of any length.
  for (const number of [...windowing.slices.keys()].sort((a, b) => a - b)) {
    const firstEnd = Math.max(number, windowing.madeTo) + 1;
    const lastEnd = Math.min(number + SLICES_PER_WINDOW, upTo);
    for (let end = firstEnd; end <= lastEnd; end++) {
      const window = windowOf(slicesBefore(windowing, end), end * SLICE_MS);
      if (window) {
        windows.push(window);
      }
      windowing.madeTo = end;
    }
  }
  return windows;
}

function slicesBefore({ slices }: Windowing, end: number): Slice[] {
  const second: Slice[] = [];
  for (let number = end - SLICES_PER_WINDOW; number < end; number++) {
    second.push(slices.get(number) ?? emptySlice());
  }
  return second;
}

function forgetSpentSlices({
  slices,
  madeTo,
  accelerometer,
  gyroscope,
}: Windowing) {
  for (const number of slices.keys()) {
    const lastEnd = number + SLICES_PER_WINDOW;
    // The gyroscope can run on while the accelerometer is out.
    const isRecent =
      isWithinABurst(lastEnd, accelerometer) ||
      isWithinABurst(lastEnd, gyroscope);
    if (lastEnd <= madeTo || !isRecent) {
      slices.delete(number);
    }
  }
}

function isWithinABurst(number: number, other: number): boolean {
  return Math.abs(number - other) <= SLICES_PER_BURST;
}
