import { isNear, similarity } from "../../../core/motion/vector";
import type { Vector } from "../../../models/MotionWindow";
import {
  type PostureTemplate,
  SAME_POSE_RAD,
} from "../../../models/PostureTemplate";

// One "False alarm" hushes that pose for the rest of the session.

const HUSH_RAD = 0.25;

/** A direction this near a template is that same pose, and goes on reminding. */
export function canHush(
  direction: Vector,
  templates: PostureTemplate[],
): boolean {
  return !templates.some(({ gravityMean }) =>
    isNear(direction, gravityMean, SAME_POSE_RAD),
  );
}

export function isHushed(
  direction: Vector,
  noted: Vector[],
  templates: PostureTemplate[],
): boolean {
  return noted.some(
    (falsePose) =>
      isNear(direction, falsePose, HUSH_RAD) &&
      templates.every(
        ({ gravityMean }) =>
          similarity(direction, falsePose) > similarity(direction, gravityMean),
      ),
  );
}
