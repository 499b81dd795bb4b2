import { atom } from "jotai";

/** Android's own double-tap time-out. */
const DOUBLE_TAP_MS = 300;

const guardAtom = atom({ from: 0, until: 0 });

/** Ignores taps for a moment, since they were meant for what was there before. */
export const guardTapsAtom = atom(null, (_, set, ms: number) =>
  set(guardAtom, { from: Date.now(), until: Date.now() + ms }),
);

/** On a screen this small, a tap nearly always reveals another button under the finger. */
export const tapAtom = atom(null, (get, set, action: () => void) => {
  const { from, until } = get(guardAtom);
  // The wall clock may have been set back.
  if (Date.now() < from || Date.now() >= until) {
    set(guardTapsAtom, DOUBLE_TAP_MS);
    action();
  }
});
