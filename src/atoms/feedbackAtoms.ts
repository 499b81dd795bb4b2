import { atom } from "jotai";

import { DEFAULT_TUNING } from "../models/PostureTemplate";
import type { ReminderEvent, Verdict } from "../models/ReminderEvent";
import { tuneTemplate } from "../models/tuning";
import { eventsAtom } from "./historyAtoms";
import { templatesAtom } from "./templateAtoms";

/** Marks an event and tunes its template, unless it has feedback already. */
export const giveFeedbackAtom = atom(
  null,
  (get, set, eventId: string, verdict: Verdict) => {
    const events = get(eventsAtom);
    const target = events.find(({ id }) => id === eventId);
    if (target?.feedback !== "none") {
      return;
    }
    set(
      eventsAtom,
      events.map((event) =>
        event === target ? { ...event, feedback: verdict } : event,
      ),
    );
    set(
      templatesAtom,
      get(templatesAtom).map((template) =>
        template.id === target.templateId
          ? tuneTemplate(template, verdict)
          : template,
      ),
    );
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
