import { recordAnswerAtom } from "../../../atoms/feedbackAtoms";
import type { Store } from "../../../atoms/store";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { Timeouts } from "../../../core/platform/timeouts";
import type { Device } from "../../../core/platform/types";
import type { Vector } from "../../../models/MotionWindow";
import {
  isSlotFull,
  newTemplate,
  type Pose,
} from "../../../models/PostureTemplate";
import type { Answer, ReminderEvent } from "../../../models/ReminderEvent";
import type { Slot } from "../../../models/Slot";
import { acknowledgementAtom, liveSessionAtom } from "../atoms";
import {
  type Acknowledgement,
  acknowledgementOf,
} from "../logic/acknowledgement";
import { canHush } from "../logic/hush";
import type { LiveSession } from "../logic/liveSession";
import { forgetLearned } from "../logic/missedPose";
import { signOfLife } from "../logic/rest";

const ACKNOWLEDGE_MS = 4000;

export type LearningService = ReturnType<typeof createLearningService>;

/** Takes the wearer's corrections into a live session, and says what each changed. */
export function createLearningService(
  store: Store,
  device: Device,
  timeouts: Timeouts,
) {
  const moment = timeouts.create(() => store.set(acknowledgementAtom, null));

  function takeAnswer(event: ReminderEvent, answer: Answer) {
    const tuned = store.set(recordAnswerAtom, event, answer);
    const hush = answer === "false" ? hushPoseOf(event.id) : null;
    changeLive(({ rest }) => ({ rest: signOfLife(rest) }));
    acknowledge(acknowledgementOf(answer, { tuned, hush }));
  }

  function noteReminder(id: string, direction: Vector) {
    changeLive(({ directions }) => ({
      directions: { ...directions, [id]: direction },
    }));
  }

  function hushPoseOf(reminderId: string) {
    const direction = store.get(liveSessionAtom)?.directions[reminderId];
    if (!direction) {
      return null;
    }
    if (!canHush(direction, store.get(templatesAtom))) {
      return "samePose";
    }
    changeLive(({ hushed }) => ({ hushed: [...hushed, direction] }));
    return "hushed";
  }

  function forgetHushed() {
    changeLive(() => ({ hushed: [] }));
  }

  /** In a full slot it replaces the template `replacedId`, or does nothing. */
  function addMissedPose(slot: Slot, pose: Pose, replacedId?: string) {
    const kept = store.get(templatesAtom).filter(({ id }) => id !== replacedId);
    if (isSlotFull(kept, slot)) {
      return;
    }
    const added = newTemplate(
      device.randomUuid(),
      slot,
      pose,
      new Date().toISOString(),
    );
    store.set(templatesAtom, [...kept, added]);
    changeLive(({ missed }) => ({ missed: forgetLearned(missed, added) }));
    acknowledge({
      title: replacedId ? "replaced" : "added",
      detail: "countsNow",
    });
  }

  function changeLive(change: (live: LiveSession) => Partial<LiveSession>) {
    store.set(liveSessionAtom, (live) => live && { ...live, ...change(live) });
  }

  function acknowledge(acknowledgement: Acknowledgement) {
    store.set(acknowledgementAtom, acknowledgement);
    moment.start(ACKNOWLEDGE_MS);
  }

  return { noteReminder, takeAnswer, forgetHushed, addMissedPose };
}
