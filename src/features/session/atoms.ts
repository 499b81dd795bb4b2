import { atom } from "jotai";

import type { ReminderEvent } from "../../models/ReminderEvent";
import type { LiveSession } from "./logic/liveSession";

export const liveSessionAtom = atom<LiveSession | null>(null);

export const waitingReminderAtom = atom<ReminderEvent | null>(null);

/** The reminder that was last answered or dismissed. */
export const lastAnsweredAtom = atom<string | null>(null);
