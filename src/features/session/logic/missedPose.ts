import { measurePose, MIN_WINDOWS } from "../../../core/motion/pose";
import { isStill } from "../../../core/motion/stillness";
import { isNear } from "../../../core/motion/vector";
import type { MotionWindow, Vector } from "../../../models/MotionWindow";
import {
  isSlotFull,
  type Pose,
  type PostureTemplate,
} from "../../../models/PostureTemplate";
import type { ReminderEvent } from "../../../models/ReminderEvent";
import { inSlot, type Slot } from "../../../models/Slot";
import { findMatch } from "./matching";
import type { Wrist } from "./wrist";

// An unknown pose that is held for a while is offered as one that was missed.

const HOLD_RAD = 0.25;
const OFFER_FROM_SEC = 30;
const OFFER_FOR_SEC = 60;
const KEPT_WINDOWS = 80;

/** A run of unknown seconds near its first. */
export interface Hold {
  first: Vector;
  heldSec: number;
  /** Its last still windows. */
  windows: MotionWindow[];
}

export interface Missed {
  hold: Hold | null;
  offer: (Hold & { leftSec: number }) | null;
}

export const NOTHING_MISSED: Missed = { hold: null, offer: null };

export function trackMissed(before: Missed, wrist: Wrist): Missed {
  const aged = ageOffer(before, 1);
  if (wrist.state === "moving" || wrist.state === "silent") {
    return aged;
  }
  if (wrist.state !== "unknown") {
    return endHold(aged);
  }
  const hold = extendHold(before.hold, wrist.direction, wrist.windows);
  const isOnOffer =
    hold.heldSec >= OFFER_FROM_SEC && hold.windows.length >= MIN_WINDOWS;
  return {
    hold,
    offer: isOnOffer ? { ...hold, leftSec: OFFER_FOR_SEC } : aged.offer,
  };
}

export function ageOffer({ hold, offer }: Missed, seconds: number): Missed {
  const stands = offer && offer.leftSec > seconds;
  return {
    hold,
    offer: stands ? { ...offer, leftSec: offer.leftSec - seconds } : null,
  };
}

export function endHold(missed: Missed): Missed {
  return { ...missed, hold: null };
}

/** What a new template matches is no longer missed. */
export function forgetLearned(
  { hold, offer }: Missed,
  added: PostureTemplate,
): Missed {
  const isLearned = (held: Hold | null) =>
    held && findMatch(held.first, [added], null);
  return {
    hold: isLearned(hold) ? null : hold,
    offer: isLearned(offer) ? null : offer,
  };
}

/** Training's own measure of a hold. */
export function poseOfHold({ windows }: Hold): Pose | null {
  const result = measurePose(windows);
  return result.phase === "captured" ? result.pose : null;
}

/** In a full slot, the one that has gone longest without a reminder, or since it was made. */
export function templateToReplace(
  slot: Slot,
  templates: PostureTemplate[],
  events: ReminderEvent[],
) {
  if (!isSlotFull(templates, slot)) {
    return null;
  }
  const remindedAt = new Map(
    events.map(({ templateId, at }) => [templateId, at]),
  );
  const lastUsed = ({ id, createdAt }: PostureTemplate) =>
    Date.parse(remindedAt.get(id) ?? createdAt);
  return inSlot(templates, slot).reduce((longest, template) =>
    lastUsed(template) < lastUsed(longest) ? template : longest,
  );
}

function extendHold(
  before: Hold | null,
  direction: Vector,
  second: MotionWindow[],
): Hold {
  const { first, heldSec, windows } =
    before && isNear(direction, before.first, HOLD_RAD)
      ? before
      : { first: direction, heldSec: 0, windows: [] };
  return {
    first,
    heldSec: heldSec + 1,
    windows: [...windows, ...second.filter(isStill)].slice(-KEPT_WINDOWS),
  };
}
