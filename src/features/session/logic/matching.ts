import {
  angleBetween,
  isAngleWithin,
  similarity,
} from "../../../core/motion/vector";
import type { Vector } from "../../../models/MotionWindow";
import {
  type PostureTemplate,
  SAME_POSE_RAD,
} from "../../../models/PostureTemplate";
import { inSlot, type Slot } from "../../../models/Slot";

/**
 * The template that a still wrist matches, if any. The nearest one must pass
 * its own threshold: were a looser neighbour to match in its place, "False
 * alarm" would change nothing.
 */
export function findMatch(
  direction: Vector,
  templates: PostureTemplate[],
  currentSlot: Slot | null,
): PostureTemplate | null {
  const nearest = nearestIfPassing(direction, templates);
  if (!nearest || !currentSlot) {
    return nearest;
  }
  // The watch wrist can lie the same way whichever hand holds the phone. Near
  // ties stay with the current slot, or the match would flicker and reset.
  const current = nearestIfPassing(direction, inSlot(templates, currentSlot));
  if (!current) {
    return nearest;
  }
  const furtherBy =
    angleBetween(direction, current.gravityMean) -
    angleBetween(direction, nearest.gravityMean);
  return isAngleWithin(furtherBy, SAME_POSE_RAD) ? current : nearest;
}

function nearestIfPassing(direction: Vector, templates: PostureTemplate[]) {
  let nearest: PostureTemplate | null = null;
  let highest = -Infinity;
  for (const template of templates) {
    const score = similarity(direction, template.gravityMean);
    if (score > highest) {
      nearest = template;
      highest = score;
    }
  }
  return nearest && highest >= nearest.matchThreshold ? nearest : null;
}
