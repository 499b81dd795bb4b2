import { angleBetween, isAngleWithin } from "../../../core/motion/vector";
import {
  MAX_TEMPLATES_PER_SLOT,
  type PostureTemplate,
  SAME_POSE_RAD,
} from "../../../models/PostureTemplate";
import { inSlot, type Slot } from "../../../models/Slot";

export function isSlotFull(templates: PostureTemplate[], slot: Slot): boolean {
  return inSlot(templates, slot).length >= MAX_TEMPLATES_PER_SLOT;
}

export function isNearDuplicate(
  template: PostureTemplate,
  existing: PostureTemplate[],
): boolean {
  return inSlot(existing, template).some(({ gravityMean }) =>
    isAngleWithin(
      angleBetween(gravityMean, template.gravityMean),
      SAME_POSE_RAD,
    ),
  );
}
