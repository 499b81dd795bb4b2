import { atom, useSetAtom } from "jotai";
import { useEffect } from "react";

import type { ReminderEvent } from "../models/ReminderEvent";

export const waitingReminderAtom = atom<ReminderEvent | null>(null);

/** The id of the reminder that was last answered or dismissed. */
export const lastAnsweredAtom = atom<string | null>(null);

const openQuestionsAtom = atom(0);

/** The reminder that covers the screen. */
export const overlayAtom = atom((get) =>
  get(openQuestionsAtom) > 0 ? null : get(waitingReminderAtom),
);

/** Keeps the overlay off a question, where it would take a tap meant for the answer. */
export function useHoldBackReminder() {
  const setOpenQuestions = useSetAtom(openQuestionsAtom);
  useEffect(() => {
    setOpenQuestions((count) => count + 1);
    return () => setOpenQuestions((count) => count - 1);
  }, [setOpenQuestions]);
}
