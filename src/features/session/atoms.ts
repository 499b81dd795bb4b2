import { atom } from "jotai";

import type { LiveSession } from "./logic/liveSession";

export interface WaitingReminder {
  id: string;
  /** Monotonic time, in ms. */
  expires: number;
}

export const liveSessionAtom = atom<LiveSession | null>(null);

export const waitingReminderAtom = atom<WaitingReminder | null>(null);

/** The reminder that was last answered or dismissed. */
export const lastAnsweredAtom = atom<string | null>(null);
