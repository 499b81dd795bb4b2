import type { MotionWindow, Vector } from "../src/models/MotionWindow";

/** What a window holds besides its time. Null is a silent sensor. */
export type Reading = Omit<MotionWindow, "t"> | null;

const still = (gravity: Vector) => ({
  gravity,
  accelVariance: 0.001,
  rotationRate: 0.02,
});

/** Made-up wrists. Only `nearLeftLeft` is close enough to another to match it. */
export const WRISTS = {
  "left/left": still([0.8, 0, 0.6]),
  "left/right": still([0, 0.8, 0.6]),
  "right/left": still([-0.8, 0, 0.6]),
  "right/right": still([0, -0.8, 0.6]),
  /** 0.15 rad from "left/left". */
  nearLeftLeft: still([0.8807, 0, 0.4737]),
  other: still([0, 0, -1]),
  moving: { gravity: [0.8, 0, 0.6], accelVariance: 0.3, rotationRate: 2 },
  silent: null,
} satisfies Record<string, Reading>;
