import * as v from "valibot";

import { countField, idField, numberField, timeField } from "./fields";
import { inSlot, type Slot, slotSchema } from "./Slot";

export const MIN_MATCH_THRESHOLD = 0.85;
export const MAX_MATCH_THRESHOLD = 0.98;
export const MAX_TEMPLATES_PER_SLOT = 5;

/** Directions this close count as one pose. */
export const SAME_POSE_RAD = 0.05;

/** The part of a template that feedback changes, before any feedback. */
export const DEFAULT_TUNING = {
  matchThreshold: 0.93,
  accurateCount: 0,
  falseCount: 0,
};

const unitVector = v.pipe(
  v.strictTuple([v.number(), v.number(), v.number()]),
  v.check((vector) => Math.abs(Math.hypot(...vector) - 1) < 0.01),
);

export const postureTemplateSchema = v.object({
  id: idField,
  ...slotSchema.entries,
  gravityMean: unitVector,
  gravitySpread: numberField(0, Math.PI),
  matchThreshold: numberField(MIN_MATCH_THRESHOLD, MAX_MATCH_THRESHOLD),
  sampleCount: countField,
  accurateCount: countField,
  falseCount: countField,
  createdAt: timeField,
});

export type PostureTemplate = v.InferOutput<typeof postureTemplateSchema>;

/** What a capture measures. */
export type Pose = Pick<
  PostureTemplate,
  "gravityMean" | "gravitySpread" | "sampleCount"
>;

export function newTemplate(
  id: string,
  slot: Slot,
  pose: Pose,
  createdAt: string,
): PostureTemplate {
  return { id, ...slot, ...pose, ...DEFAULT_TUNING, createdAt };
}

export function isSlotFull(templates: PostureTemplate[], slot: Slot): boolean {
  return inSlot(templates, slot).length >= MAX_TEMPLATES_PER_SLOT;
}
