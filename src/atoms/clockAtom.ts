import { atom } from "jotai";

/** The wall time that screens go by, in ms. `MinuteHand` and each return move it on. */
export const clockAtom = atom(0);
