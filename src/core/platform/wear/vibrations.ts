import type { Cue } from "../types";

/** Off and on times in ms. */
export const VIBRATIONS: Record<Cue, number[]> = {
  reminder: [0, 220, 120, 220],
  holdStill: [0, 150],
  captured: [0, 700],
  tryAgain: [0, 80, 80, 80, 80, 80, 80, 80],
};
