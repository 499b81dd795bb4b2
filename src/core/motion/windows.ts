import type { MotionWindow } from "../../models/MotionWindow";
import {
  addToSlice,
  emptySlice,
  type Sample,
  type Slice,
  windowOf,
} from "./slices";

const SLICE_MS = 100;
const SLICES_PER_WINDOW = 10;

export interface Windowing {
  /** By slice number, which is sensor time in tenths of a second. */
  slices: ReadonlyMap<number, Slice>;
  /** The slice that the accelerometer has reached. */
  open: number | null;
}

export const NO_SAMPLES_YET: Windowing = { slices: new Map(), open: null };

/**
 * Makes a window for every 100 ms of sensor time, over the second that ends
 * there. A window is made once the accelerometer has passed its end, so the
 * result does not depend on how the samples were batched.
 */
export function addSamples(before: Windowing, samples: Sample[]) {
  const slices = new Map<number, Slice>();
  before.slices.forEach((slice, number) => slices.set(number, { ...slice }));
  const windows: MotionWindow[] = [];
  let { open } = before;

  for (const sample of samples.filter(isReading)) {
    const number = Math.floor(sample.t / SLICE_MS);
    if (sample.sensor === "accelerometer" && opensSlice(number, open)) {
      windows.push(...windowsBetween(slices, open ?? number, number));
      forgetOldSlices(slices, open ?? number, number);
      open = number;
    }
    // The gyroscope can run on while the accelerometer is out. No window needs that.
    if (open !== null && isWithinASecond(number, open)) {
      const slice = slices.get(number) ?? emptySlice();
      addToSlice(slice, sample);
      slices.set(number, slice);
    }
  }
  return { windowing: { slices, open }, windows };
}

/** An accelerometer that reads exactly zero has dropped out. */
function isReading({ sensor, t, x, y, z }: Sample): boolean {
  const isDropout = sensor === "accelerometer" && x === 0 && y === 0 && z === 0;
  return Number.isFinite(t + x + y + z) && !isDropout;
}

/**
 * A slightly late sample joins its own slice. Time that falls back further is
 * followed, or one wild timestamp would blind the rest of the session.
 */
function opensSlice(number: number, open: number | null): boolean {
  return open === null || number > open || number <= open - SLICES_PER_WINDOW;
}

function windowsBetween(slices: Map<number, Slice>, from: number, to: number) {
  const windows: MotionWindow[] = [];
  // The rest of a longer gap holds no samples.
  const lastEnd = Math.min(to, from + SLICES_PER_WINDOW);
  for (let end = from + 1; end <= lastEnd; end++) {
    const window = windowOf(slicesBefore(slices, end), end * SLICE_MS);
    if (window) {
      windows.push(window);
    }
  }
  return windows;
}

function slicesBefore(slices: Map<number, Slice>, end: number): Slice[] {
  const second: Slice[] = [];
  for (let number = end - SLICES_PER_WINDOW; number < end; number++) {
    second.push(slices.get(number) ?? emptySlice());
  }
  return second;
}

function forgetOldSlices(slices: Map<number, Slice>, from: number, to: number) {
  const timeFellBack = to < from;
  for (const number of slices.keys()) {
    if (timeFellBack || !isWithinASecond(number, to)) {
      slices.delete(number);
    }
  }
}

function isWithinASecond(number: number, open: number): boolean {
  return Math.abs(number - open) <= SLICES_PER_WINDOW;
}
