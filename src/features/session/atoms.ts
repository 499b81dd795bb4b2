import { atom } from "jotai";

import type { Acknowledgement } from "./logic/acknowledgement";
import type { LiveSession } from "./logic/liveSession";

export const liveSessionAtom = atom<LiveSession | null>(null);

/** Set for a moment after an answer, or an added pose. */
export const acknowledgementAtom = atom<Acknowledgement | null>(null);
