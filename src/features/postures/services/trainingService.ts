import type { Store } from "../../../atoms/store";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { Sensing } from "../../../core/platform/sensing";
import type { Timeouts } from "../../../core/platform/timeouts";
import type { SensedTick, Watch } from "../../../core/platform/types";
import { isSlotFull, newTemplate } from "../../../models/PostureTemplate";
import type { Slot } from "../../../models/Slot";
import { trainingAtom } from "../atoms";
import {
  advanceCapture,
  beginCapture,
  type Capture,
  cueBetween,
  TOTAL_SEC,
} from "../logic/capture";
import { isNearDuplicate } from "../logic/templates";

/** With no tick for this long, the service has died. */
const MAX_STALL_MS = 5000;

export type TrainingService = ReturnType<typeof createTrainingService>;

/** Runs a capture from ticks, outside React: the screen goes off in the pose. */
export function createTrainingService(
  store: Store,
  { device, haptics }: Watch,
  sensing: Sensing,
  timeouts: Timeouts,
) {
  const watchdog = timeouts.create(() =>
    moveTo({ phase: "rejected", reason: "tooLittleData" }),
  );

  /** Rejects if the sensors do not start. */
  async function start(slot: Slot) {
    if (isSlotFull(store.get(templatesAtom), slot)) {
      return;
    }
    if (await sensing.take(onTick, "training", TOTAL_SEC)) {
      store.set(trainingAtom, { slot, capture: beginCapture(device.now()) });
      watchdog.start(MAX_STALL_MS);
    }
  }

  function onTick(tick: SensedTick) {
    const capture = store.get(trainingAtom)?.capture;
    if (capture?.phase === "running") {
      watchdog.start(MAX_STALL_MS);
      moveTo(advanceCapture(capture, tick));
    }
  }

  function moveTo(capture: Capture) {
    const training = store.get(trainingAtom);
    if (!training) {
      return;
    }
    store.set(trainingAtom, { ...training, capture });
    const cue = cueBetween(training.capture, capture);
    if (cue) {
      haptics.pulse(cue);
    }
    if (capture.phase !== "running") {
      stopSensing();
    }
  }

  /** Returns null if there is no pose to save, as on a second tap. */
  function save() {
    const training = store.get(trainingAtom);
    if (training?.capture.phase !== "captured") {
      return null;
    }
    const template = newTemplate(
      device.randomUuid(),
      training.slot,
      training.capture.pose,
      new Date().toISOString(),
    );
    const existing = store.get(templatesAtom);
    store.set(templatesAtom, [...existing, template]);
    discard();
    return {
      nearDuplicate: isNearDuplicate(template, existing),
    };
  }

  function discard() {
    stopSensing();
    store.set(trainingAtom, null);
  }

  function stopSensing() {
    watchdog.cancel();
    sensing.release(onTick);
  }

  return { start, save, discard };
}
