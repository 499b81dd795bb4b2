import * as v from "valibot";

import { idField, timeField } from "./fields";

export const reminderEventSchema = v.object({
  id: idField,
  sessionId: idField,
  templateId: idField,
  at: timeField,
  feedback: v.picklist(["accurate", "false", "none"]),
  /** Outlives Reset model, since Android can deliver an old answer again. */
  answered: v.boolean(),
});

export type ReminderEvent = v.InferOutput<typeof reminderEventSchema>;

/** The three buttons of a reminder. */
export const ANSWERS = ["accurate", "false", "dismiss"] as const;
export type Answer = (typeof ANSWERS)[number];
export type Verdict = Exclude<Answer, "dismiss">;

/** How long a reminder waits for its answer. */
export const REMINDER_LIFETIME_MS = 5 * 60_000;
