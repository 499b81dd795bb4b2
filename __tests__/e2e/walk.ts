import { BEDTIME } from "../../dev/previewDriver";
import { sampleStores, storedAs } from "../../dev/sampleData";
import { WRISTS } from "../../dev/wrists";
import {
  makeRound,
  makeSession,
  makeTemplate,
  numbered,
} from "../support/builders";

// Each walk opens screens in turn, and calls `look` with a name for the screen
// and a text that shows it has opened.

async function firstRun({ launch, look, tap, back }) {
  await launch({}, { disclaimerAccepted: false });
  await look("notice", "notice.purpose");
  await tap("notice.accept");
  await look("home-untrained", "home.trainFirst");
  await tap("history.title");
  await look("history-empty", "history.empty");
  await back();
  await tap("about.title");
  await look("about", "about.privacy.heading");
}

async function training({ launch, look, tap, back, choose, wait }) {
  await launch(sampleStores.usual(BEDTIME.getTime()));
  await tap("postures.title");
  await look("postures", "postures.untrained");
  await tap("slots.left/right");
  await tap("postures.template", { number: 1 });
  await tap("common.delete");
  await look("slot-emptied", "postures.deleted", { left: 0 });
  await back();
  await tap("slots.left/left");
  await look("slot", "postures.add");
  await tap("postures.template", { number: 2 });
  await look("confirm-delete-template", "common.delete");
  await back();
  await tap("postures.add");
  await look("training", "training.instructions");
  await choose("Motion", "Denied");
  await look("training-motion-off", "access.motionOff");
  await choose("Motion", "Allowed");
  await choose("Wrist", "Moving");
  await tap("training.start");
  await look("training-countdown", "training.getReady");
  await wait(8);
  await look("training-capture", "training.holdStill");
  await wait(3);
  await look("training-moved", "training.tooMuchMovement");
  await choose("Wrist", "Sensor silent");
  await tap("common.retry");
  await wait(11);
  await look("training-no-data", "training.tooLittleData");
  await choose("Wrist", "Pose 1");
  await choose("Watch", "Taken off");
  await tap("common.retry");
  await wait(4);
  await look("training-off-wrist", "training.offWrist");
  await choose("Watch", "Worn");
  await tap("common.retry");
  await wait(11);
  await look("training-captured", "training.captured");
  await tap("training.save");
  await look("postures-near-duplicate", "postures.nearDuplicate");
}

async function session({ launch, look, tap, back, choose, wait }) {
  await launch(sampleStores.usual(BEDTIME.getTime()), { rounds: 4 });
  await look("home", "home.start");
  await tap("home.start");
  await wait(19);
  await look("session-matching", "session.status.matching");
  await choose("Wrist", "Moving");
  await wait(1);
  await look("session-moving", "session.status.moving");
  await choose("Wrist", "Pose 1");
  await choose("Watch", "Taken off");
  await wait(1);
  await look("session-off-wrist", "session.status.offWrist");
  await choose("Watch", "Worn");
  await tap("session.pause");
  await look("session-paused", "session.status.paused");
  await choose("Motion", "Denied");
  await look("session-motion-off", "access.motionOff");
  await choose("Motion", "Allowed");
  await tap("session.resume");
  await look("session-no-match", "session.status.noMatch");
  await back();
  await look("home-live", "home.backToSession");
  await tap("postures.title");
  await tap("slots.left/right");
  await look("slot-session-live", "postures.sessionLive");
  await wait(13);
  await look("reminder", "reminder.text");
  await tap("reminder.answers.false");
  await wait(1);
  await look("session-same-pose", "acknowledge.samePose");
  await wait(4);
  await look("session-reminded", "session.status.reminded");
  await tap("session.end");
  await wait(1);
  await look("confirm-end", "session.endTitle");
  await tap("session.end");
  await look("summary", "summary.title.ended_early");
}

async function corrections({ launch, look, tap, choose, wait }) {
  await launch(sampleStores.usual(BEDTIME.getTime()), { thresholdSec: 10 });
  await choose("Wrist", "Another pose");
  await tap("home.start");
  await wait(30);
  await look("session-offer", "missed.offer");
  await choose("Wrist", "Moving");
  await wait(1);
  await look("session-offer-moving", "session.status.moving");
  await tap("missed.offer");
  await look("missed-pose", "missed.question");
  await tap("postures.side.right");
  await look("session-pose-added", "acknowledge.added");
  await choose("Wrist", "Near Pose 1");
  await wait(11);
  await tap("reminder.answers.accurate");
  await look("session-looser", "acknowledge.catchesMore");
  await choose("Make fail", "Writes");
  await wait(25);
  await look("reminder-save-failed", "data.failed.save");
  await tap("reminder.answers.false");
  await look("session-hushed", "acknowledge.hushed");

  await launch(sampleStores.fullest(), { thresholdSec: 60 });
  await choose("Wrist", "Another pose");
  await tap("home.start");
  await look("session-one-minute", "session.status.noMatch");
  await wait(30);
  await tap("missed.offer");
  await tap("postures.side.left");
  await look("confirm-replace", "missed.replaceDetail");
  await tap("missed.replace");
  await look("session-pose-replaced", "acknowledge.replaced");
}

async function nights({ launch, look, tap, back, choose, wait, page }) {
  await launch(
    storedAs({
      templates: [makeTemplate({ gravityMean: WRISTS["left/left"].gravity })],
    }),
    { thresholdSec: 10 },
  );
  await tap("home.start");
  await back();
  await tap("settings.title");
  await tap("settings.rounds");
  await tap("common.rounds", { count: 4 });
  await look("settings-next-session", "settings.nextSession");
  await back();
  await choose("Wrist", "Moving");
  await tap("postures.title");
  await tap("slots.left/left");
  await tap("postures.template", { number: 1 });
  await look("last-template", "postures.lastTemplate");
  await choose("Wrist", "Pose 1");
  await choose("App", "Not in front");
  await wait(190);
  await choose("App", "In front");
  await look("reminder-old", "reminder.text");
  await tap("reminder.answers.dismiss");
  await look("session-dismissed", "acknowledge.dismissed");
  await choose("App", "Not in front");
  await choose("Speed", "×60");
  await wait(9);
  // The next tick in front ends the rest. A new speed puts it a whole second off.
  await choose("Speed", "×1");
  await choose("App", "In front");
  await look("session-resting", "session.status.resting");

  const nowMs = await page.evaluate(() => Date.now());
  const ago = (hours) => new Date(nowMs - hours * 3_600_000).toISOString();
  const threeRounds = (stats) =>
    numbered(3, (index) => makeRound({ index, ...stats }));
  const unmatched = threeRounds({ matchedSec: 0, reminders: 0 });
  for (const [name, night] of Object.entries({
    long: { rounds: threeRounds({ matchedSec: 398, reminders: 13 }) },
    blind: { rounds: unmatched, offWristSec: 1620 },
    silent: { rounds: unmatched, silentSec: 1800 },
    "long-pause": { state: "ended_early", pausedTooLong: true },
    "nothing-matched": { rounds: unmatched },
    "next-morning": {
      rounds: threeRounds({}),
      restedSec: 1300,
      startedAt: ago(24),
      lastActiveAt: ago(23),
    },
  })) {
    const ended = makeSession({
      summarySeen: false,
      plannedRounds: 3,
      lastActiveAt: ago(0),
      ...night,
    });
    await launch(storedAs({ sessions: [ended] }));
    await look(`summary-${name}`, "summary.done");
  }

  const patchy = makeSession({
    summarySeen: false,
    offWristSec: 200,
    silentSec: 200,
    startedAt: ago(240),
    lastActiveAt: ago(240),
  });
  await launch(storedAs({ sessions: [patchy] }));
  await look("crowded-summary", "summary.done");
  await tap("summary.done");
  await tap("history.title");
  await look("history-no-nights", "history.noNights");
}

async function history({ launch, look, tap, press, back, watch }) {
  await launch(sampleStores.usual(BEDTIME.getTime()));
  await tap("history.title");
  await look("history", "history.aNight");
  await look("history-rows", "history.outcome.interrupted");
  for (const [index, name] of [
    "four-rounds",
    "interrupted",
    "six-rounds",
    "all-zeros",
    "one-round",
  ].entries()) {
    await press(watch.getByRole("button").nth(index + 1));
    await look(`detail-${name}`, "history.chart");
    await look(`detail-${name}-stats`, "stats.threshold");
    await back();
  }
  await tap("diagnostics.title");
  await look("diagnostics", "diagnostics.threshold");
  await back();
  await tap("history.clear");
  await look("confirm-clear-history", "history.clearTitle");
}

async function settings({ launch, look, tap, back, choose }) {
  await launch({});
  await tap("settings.title");
  await look("settings", "settings.threshold");
  await tap("settings.testAlert");
  await look("settings-quiet", "settings.quietHelp");
  await look("settings-test-alert", "settings.testAlertHelp");
  for (const [name, row, title] of [
    ["threshold", "settings.threshold", "settings.threshold"],
    ["rounds", "settings.rounds", "settings.rounds"],
    ["alert-style", "settings.alertStyle", "settings.alertStyle"],
    ["language", "settings.language", "settings.language"],
    ["confirm-reset", "settings.reset", "settings.resetTitle"],
    ["confirm-delete-all", "data.deleteAll", "data.deleteAllTitle"],
  ]) {
    await tap(row);
    await look(name, title);
    await back();
  }
  await tap("settings.reset");
  await tap("settings.resetConfirm");
  await look("settings-reset", "settings.resetDone");
  await choose("Notifications", "Denied");
  await look("settings-notifications-off", "access.notificationsOff");
  await tap("settings.alertStyle");
  await look("alert-style-notifications-off", "access.openSettings");
}

async function trouble({ launch, look, tap, back, choose, restarted, page }) {
  await launch(sampleStores.fullest());
  await tap("postures.title");
  await tap("slots.right/right");
  await look("slot-full", "postures.full");
  await back();
  await back();
  await choose("Motion", "Denied");
  await look("home-motion-off", "access.motionOff");
  await choose("Motion", "Allowed");
  await choose("Make fail", "Service");
  await tap("home.start");
  await look("sensors-failed", "access.sensorsFailed");
  await choose("Make fail", "Service");
  await back();
  await tap("home.start");
  await page.reload();
  await restarted();
  await look("summary-interrupted", "summary.interrupted");
  await choose("Make fail", "Writes");
  await tap("summary.done");
  await look("save-failed", "data.failed.save");
  await tap("settings.title");
  await tap("data.deleteAll");
  await tap("common.delete");
  await look("notice-unsaved", "data.pending.erase");

  await launch(storedAs({ sessions: ["corrupt"] }));
  await tap("history.title");
  await look("history-unreadable", "history.unreadable");
  await tap("diagnostics.title");
  await look("diagnostics-empty", "diagnostics.empty");
  await page.goto("/?unreadable");
  await restarted();
  await look("load-failed", "data.loadFailed");
  await tap("common.retry");
  await look("load-failed-again", "common.retryFailed");
}

export const WALKS = [
  firstRun,
  training,
  session,
  corrections,
  nights,
  history,
  settings,
  trouble,
];
