import { atom } from "jotai";

import { DEFAULT_TUNING } from "../models/PostureTemplate";
import type { Answer, ReminderEvent } from "../models/ReminderEvent";
import { tuneTemplate } from "../models/tuning";
import { eventsAtom } from "./historyAtoms";
import { templatesAtom } from "./templateAtoms";

/** Marks an event and tunes its template. Returns whether the threshold moved. */
export const recordAnswerAtom = atom(
  null,
  (get, set, event: ReminderEvent, answer: Answer) => {
    const feedback = answer === "dismiss" ? "none" : answer;
    set(
      eventsAtom,
      replaceById(get(eventsAtom), { ...event, feedback, answered: true }),
    );

    const template = get(templatesAtom).find(
      ({ id }) => id === event.templateId,
    );
    if (!template || answer === "dismiss") {
      return false;
    }
    const tuned = tuneTemplate(template, answer);
    set(templatesAtom, replaceById(get(templatesAtom), tuned));
    return tuned.matchThreshold !== template.matchThreshold;
  },
);

export const resetModelAtom = atom(null, (get, set) => {
  set(
    templatesAtom,
    get(templatesAtom).map((template) => ({ ...template, ...DEFAULT_TUNING })),
  );
  set(
    eventsAtom,
    get(eventsAtom).map((event): ReminderEvent => ({
      ...event,
      feedback: "none",
    })),
  );
});

function replaceById<T extends { id: string }>(records: T[], changed: T): T[] {
  return records.map((record) => (record.id === changed.id ? changed : record));
}
