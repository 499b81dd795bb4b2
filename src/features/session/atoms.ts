import { atom } from "jotai";

import type { LiveSession } from "./logic/liveSession";

export const liveSessionAtom = atom<LiveSession | null>(null);
