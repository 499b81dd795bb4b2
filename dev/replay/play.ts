import { checkpointAtom, pastSessionsAtom } from "../../src/atoms/historyAtoms";
import { changeSettingsAtom } from "../../src/atoms/settingsAtoms";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import { trainingAtom } from "../../src/features/postures/atoms";
import {
  CAPTURE_SEC,
  COUNTDOWN_SEC,
} from "../../src/features/postures/logic/capture";
import { waitingReminderAtom } from "../../src/features/session/atoms";
import type { Verdict } from "../../src/models/ReminderEvent";
import { totalOf } from "../../src/models/sessionStats";
import type { Settings } from "../../src/models/Settings";
import type { Slot } from "../../src/models/Slot";
import { type HeadlessApp, startHeadless } from "../headless";
import { readRecording } from "./recording";

export interface PoseFile {
  slot: Slot;
  path: string;
}

export async function play(
  sessionPath: string,
  poses: PoseFile[],
  settings: Partial<Settings>,
  verdict?: Verdict,
) {
  const recording = readRecording(sessionPath);
  const app = await startHeadless();
  const { store } = app;
  store.set(changeSettingsAtom, settings);
  for (const pose of poses) {
    await train(app, pose);
  }

  await app.session.start();
  const saved = () =>
    store.get(checkpointAtom) ?? store.get(pastSessionsAtom)[0]!;
  const reminders: number[] = [];
  for (
    let second = 0;
    second < recording.seconds && app.monitor.isSampling;
    second++
  ) {
    await app.playSecond(recording.samplesIn(second));
    const reminder = store.get(waitingReminderAtom);
    if (reminder) {
      reminders.push(totalOf(saved(), "elapsedSec"));
      app.reminders.answer(reminder.id, verdict ?? "dismiss");
    }
  }
  app.session.end();

  return {
    state: saved().state,
    elapsedSec: totalOf(saved(), "elapsedSec"),
    matchedSec: totalOf(saved(), "matchedSec"),
    reminders,
    rounds: saved().rounds,
    thresholds: store
      .get(templatesAtom)
      .map(({ matchThreshold }) => matchThreshold),
  };
}

async function train(app: HeadlessApp, { slot, path }: PoseFile) {
  const recording = readRecording(path);
  await app.training.start(slot);
  // The file begins in the countdown's last second, which fills the first window.
  for (let second = 1 - COUNTDOWN_SEC; second <= CAPTURE_SEC; second++) {
    await app.playSecond(recording.samplesIn(second));
  }
  const capture = app.store.get(trainingAtom)?.capture;
  if (capture?.phase === "rejected") {
    throw new Error(
      `${path}: ${app.translator.t(`training.${capture.reason}`)}`,
    );
  }
  app.training.save();
}
