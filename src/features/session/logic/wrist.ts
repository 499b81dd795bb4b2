import { isStill } from "../../../core/motion/stillness";
import { directionOf } from "../../../core/motion/vector";
import type { MotionWindow, Vector } from "../../../models/MotionWindow";
import type { PostureTemplate } from "../../../models/PostureTemplate";
import type { Slot } from "../../../models/Slot";
import { isHushed } from "./hush";
import { findMatch } from "./matching";

export interface Match {
  state: "matched";
  direction: Vector;
  template: PostureTemplate;
}

/** What the wrist did in one second. Every rule goes by this. */
export type Wrist =
  | { state: "offWrist" | "silent" | "moving" | "hushed" }
  | { state: "unknown"; direction: Vector; windows: MotionWindow[] }
  | Match;

interface Knowledge {
  worn: boolean;
  templates: PostureTemplate[];
  hushed: Vector[];
  currentSlot: Slot | null;
}

/** Judges a second by the newest of its windows. */
export function readWrist(
  windows: MotionWindow[],
  { worn, templates, hushed, currentSlot }: Knowledge,
): Wrist {
  if (!worn) {
    return { state: "offWrist" };
  }
  const window = windows.at(-1);
  const direction = window && directionOf(window.gravity);
  if (!direction) {
    return { state: "silent" };
  }
  if (!isStill(window)) {
    return { state: "moving" };
  }
  if (isHushed(direction, hushed, templates)) {
    return { state: "hushed" };
  }
  const template = findMatch(direction, templates, currentSlot);
  return template
    ? { state: "matched", direction, template }
    : { state: "unknown", direction, windows };
}
