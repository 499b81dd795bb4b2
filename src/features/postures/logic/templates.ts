import { isNear } from "../../../core/motion/vector";
import {
  type PostureTemplate,
  SAME_POSE_RAD,
} from "../../../models/PostureTemplate";
import { inSlot } from "../../../models/Slot";

export function isNearDuplicate(
  template: PostureTemplate,
  existing: PostureTemplate[],
): boolean {
  return inSlot(existing, template).some(({ gravityMean }) =>
    isNear(gravityMean, template.gravityMean, SAME_POSE_RAD),
  );
}
