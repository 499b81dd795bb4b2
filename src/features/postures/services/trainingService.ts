import { hasLiveSessionAtom } from "../../../atoms/historyAtoms";
import type { Store } from "../../../atoms/store";
import { templatesAtom } from "../../../atoms/templateAtoms";
import { measurePose } from "../../../core/motion/pose";
import type { Lease, Sensing } from "../../../core/platform/sensing";
import type { SensedSecond, Watch } from "../../../core/platform/types";
import {
  DEFAULT_TUNING,
  type PostureTemplate,
} from "../../../models/PostureTemplate";
import type { Slot } from "../../../models/Slot";
import { trainingAtom } from "../atoms";
import {
  advanceCapture,
  beginCapture,
  CAPTURE_SEC,
  COUNTDOWN_SEC,
  isOverdue,
} from "../logic/capture";
import { isNearDuplicate, isSlotFull } from "../logic/templates";

export type TrainingService = ReturnType<typeof createTrainingService>;

/** Runs a capture from ticks, outside React: the screen goes off in the pose. */
export function createTrainingService(
  store: Store,
  { device, haptics }: Watch,
  sensing: Sensing,
) {
  /** Held from the tap on Start until the capture ends. */
  let lease: Lease | null = null;

  /** Rejects if the sensors do not start. */
  async function start(slot: Slot) {
    if (
      lease ||
      store.get(hasLiveSessionAtom) ||
      isSlotFull(store.get(templatesAtom), slot)
    ) {
      return;
    }
    const starting = sensing.lease(onSecond);
    lease = starting;
    try {
      await starting.run("training", COUNTDOWN_SEC + CAPTURE_SEC);
    } catch (error) {
      stopSensing();
      throw error;
    }
    // The wearer may have gone back in between.
    if (lease === starting) {
      store.set(trainingAtom, { slot, capture: beginCapture(device.now()) });
    }
  }

  function onSecond(second: SensedSecond) {
    const training = store.get(trainingAtom);
    if (training?.capture.phase !== "running") {
      return;
    }
    const { capture, pulse } = advanceCapture(training.capture, second);
    store.set(trainingAtom, { ...training, capture });
    if (pulse) {
      haptics.pulse();
    }
    if (capture.phase !== "running") {
      stopSensing();
    }
  }

  /** No tick comes to end a capture whose service died. */
  function endIfStale() {
    const training = store.get(trainingAtom);
    if (
      training?.capture.phase === "running" &&
      isOverdue(training.capture, device.now())
    ) {
      store.set(trainingAtom, {
        ...training,
        capture: measurePose(training.capture.windows),
      });
      stopSensing();
    }
  }

  /** Returns null if there is no pose to save, as on a second tap. */
  function save() {
    const training = store.get(trainingAtom);
    if (training?.capture.phase !== "captured") {
      return null;
    }
    const template: PostureTemplate = {
      id: device.randomUuid(),
      ...training.slot,
      ...training.capture.pose,
      ...DEFAULT_TUNING,
      createdAt: new Date().toISOString(),
    };
    const existing = store.get(templatesAtom);
    store.set(templatesAtom, [...existing, template]);
    discard();
    return {
      id: template.id,
      nearDuplicate: isNearDuplicate(template, existing),
    };
  }

  function discard() {
    stopSensing();
    store.set(trainingAtom, null);
  }

  function stopSensing() {
    lease?.release();
    lease = null;
  }

  return { start, endIfStale, save, discard };
}
