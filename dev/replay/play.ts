import {
  eventsAtom,
  hasLiveSessionAtom,
  pastSessionsAtom,
} from "../../src/atoms/historyAtoms";
import { changeSettingsAtom } from "../../src/atoms/settingsAtoms";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import { trainingAtom } from "../../src/features/postures/atoms";
import {
  CAPTURE_SEC,
  COUNTDOWN_SEC,
} from "../../src/features/postures/logic/capture";
import { liveSessionAtom } from "../../src/features/session/atoms";
import {
  poseOfHold,
  templateToReplace,
} from "../../src/features/session/logic/missedPose";
import type { Answer } from "../../src/models/ReminderEvent";
import { totalOf } from "../../src/models/sessionStats";
import type { Settings } from "../../src/models/Settings";
import type { Slot } from "../../src/models/Slot";
import { inBursts } from "../bursts";
import { type HeadlessApp, startHeadless } from "../headless";
import { packSamples } from "../monitorModule.fake";
import { readRecording } from "./recording";

export interface PoseFile {
  slot: Slot;
  path: string;
}

interface Options {
  poses: PoseFile[];
  settings: Partial<Settings>;
  answer: Answer | "none";
  batchSec: number;
  /** The slot that offered poses are added to. */
  missed?: Slot;
}

/** When the imagined wearer notices that a buzz is missing. */
const ADD_AFTER_SEC = 60;

export async function play(
  sessionPath: string,
  { poses, settings, answer, batchSec, missed }: Options,
) {
  const recording = await readRecording(sessionPath);
  const app = await startHeadless();
  const { store } = app;
  store.set(changeSettingsAtom, settings);
  for (const pose of poses) {
    await train(app, pose);
  }

  await app.session.start();
  const deliver = inBursts(batchSec, recording.firstMs);
  const reminders: number[] = [];
  for (
    let second = 1;
    second <= recording.seconds && store.get(hasLiveSessionAtom);
    second++
  ) {
    await app.playSecond(
      packSamples(deliver(recording.samplesIn(second - 1), second)),
    );
    for (const { id } of store.get(eventsAtom).slice(reminders.length)) {
      reminders.push(second);
      if (answer !== "none") {
        app.reminders.answer(id, answer);
      }
    }
    if (missed) {
      takeOffer(app, missed);
    }
  }
  app.session.end();

  const session = store.get(pastSessionsAtom)[0]!;
  return {
    state: session.state,
    elapsedSec: totalOf(session, "elapsedSec"),
    matchedSec: totalOf(session, "matchedSec"),
    silentSec: session.silentSec,
    restedSec: session.restedSec,
    reminders,
    rounds: session.rounds,
    thresholds: store
      .get(templatesAtom)
      .map(({ matchThreshold }) => matchThreshold),
  };
}

function takeOffer({ store, learning }: HeadlessApp, slot: Slot) {
  const offer = store.get(liveSessionAtom)?.missed.offer;
  const pose = offer && offer.heldSec >= ADD_AFTER_SEC && poseOfHold(offer);
  if (pose) {
    const replaced = templateToReplace(
      slot,
      store.get(templatesAtom),
      store.get(eventsAtom),
    );
    learning.addMissedPose(slot, pose, replaced?.id);
  }
}

async function train(app: HeadlessApp, { slot, path }: PoseFile) {
  const recording = await readRecording(path);
  await app.training.start(slot);
  // The file begins in the countdown's last second, which fills the first window.
  for (let second = 1 - COUNTDOWN_SEC; second <= CAPTURE_SEC; second++) {
    await app.playSecond(packSamples(recording.samplesIn(second)));
  }
  const capture = app.store.get(trainingAtom)?.capture;
  if (capture?.phase === "rejected") {
    throw new Error(
      `${path}: ${app.translator.t(`training.${capture.reason}`)}`,
    );
  }
  app.training.save();
}
