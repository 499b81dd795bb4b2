import { type Atom, atom } from "jotai";
import { selectAtom } from "jotai/utils";

/** Whether anyone can be looking at the app. */
export const inFrontAtom = atom(true);

/**
 * What screens read in place of an atom that ticks change. It keeps its last
 * value while the app is not in front, so React has nothing to draw.
 */
export function shownAtom<T>(source: Atom<T>): Atom<T> {
  const current = atom((get) => ({
    value: get(source),
    inFront: get(inFrontAtom),
  }));
  return selectAtom(current, ({ value, inFront }, lastShown?: T) =>
    inFront || lastShown === undefined ? value : lastShown,
  );
}
