import { atom } from "jotai";

/** Android's own double-tap time-out. */
const DOUBLE_TAP_MS = 300;

const guardedSinceAtom = atom(-Infinity);

/** Ignores taps for a moment, since they were meant for what was there before. */
export const guardTapsAtom = atom(null, (_, set) =>
  set(guardedSinceAtom, Date.now()),
);

/** On a screen this small, a tap nearly always reveals another button under the finger. */
export const tapAtom = atom(null, (get, set, action: () => void) => {
  // The wall clock may have been set back.
  if (Math.abs(Date.now() - get(guardedSinceAtom)) >= DOUBLE_TAP_MS) {
    set(guardTapsAtom);
    action();
  }
});
