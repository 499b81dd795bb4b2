import { atom } from "jotai";

import type { Slot } from "../../models/Slot";
import type { Capture } from "./logic/capture";

/** A capture that is running, or finished and not yet saved or left. */
export const trainingAtom = atom<{ slot: Slot; capture: Capture } | null>(null);
