import * as v from "valibot";

import { countField, idField, numberField, timeField } from "./fields";
import { settingsSchema } from "./Settings";

export const ROUND_TARGET_SEC = 600;

/** A session that stands paused for longer is over. */
export const MAX_PAUSE_SEC = 3600;

const roundStatSchema = v.object({
  index: countField,
  elapsedSec: numberField(0, ROUND_TARGET_SEC),
  matchedSec: numberField(0, ROUND_TARGET_SEC),
  reminders: countField,
});

export const sessionSchema = v.object({
  id: idField,
  startedAt: timeField,
  endedAt: v.nullable(timeField),
  /** Where the session ends if it is cut off. */
  lastActiveAt: timeField,
  plannedRounds: settingsSchema.entries.rounds,
  roundTargetSec: v.literal(ROUND_TARGET_SEC),
  thresholdSec: settingsSchema.entries.thresholdSec,
  state: v.picklist([
    "running",
    "paused",
    "completed",
    "ended_early",
    "interrupted",
  ]),
  rounds: v.array(roundStatSchema),
  /** Elapsed seconds that could not be matched. None is in two of these. */
  offWristSec: countField,
  silentSec: countField,
  restedSec: countField,
  /** Whether a long pause, and not the wearer, ended it early. */
  pausedTooLong: v.boolean(),
  /** Stored, since the process rarely lives until the wearer next looks. */
  summarySeen: v.boolean(),
});

export type RoundStat = v.InferOutput<typeof roundStatSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;

export function isLive({ state }: Session): boolean {
  return state === "running" || state === "paused";
}

export interface PastSession extends Session {
  state: Exclude<Session["state"], "running" | "paused">;
}

export function isPast(session: Session): session is PastSession {
  return !isLive(session);
}
