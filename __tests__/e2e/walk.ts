import { sampleStores, storedAs } from "../../dev/sampleData";

// Each walk opens screens in turn, and calls `look` with a name for the screen
// and a text that shows it has opened.

async function firstRun({ launch, look, tap, back }) {
  await launch({}, { disclaimerAccepted: false });
  await look("notice", "notice.title");
  await tap("notice.accept");
  await look("home-untrained", "home.trainFirst");
  await tap("history.title");
  await look("history-empty", "history.empty");
  await back();
  await tap("about.title");
  await look("about", "about.privacy.heading");
}

async function training({ launch, look, tap, back, choose, wait }) {
  await launch(sampleStores.usual());
  await tap("postures.title");
  await look("postures", "postures.untrained");
  await tap("slots.right/right");
  await look("slot-empty", "postures.empty");
  await back();
  await tap("slots.left/left");
  await look("slot", "postures.add");
  await tap("postures.template", { number: 2 });
  await look("delete-template", "common.delete");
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
  await tap("common.retry");
  await wait(11);
  await look("training-captured", "training.captured");
  await tap("training.save");
  await look("postures-near-duplicate", "postures.nearDuplicate");
}

async function session({ launch, look, tap, back, choose, wait }) {
  await launch(sampleStores.usual(), { rounds: 4 });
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
  await look("session-reminded", "session.status.reminded");
  await tap("session.end");
  await look("end-session", "session.endTitle");
  await wait(1);
  await tap("session.end");
  await look("summary", "summary.title.ended_early");
}

async function history({ launch, look, tap, press, back, watch }) {
  await launch(sampleStores.usual());
  await tap("history.title");
  await look("history", "history.showOlder");
  for (const [index, name] of [
    "four-rounds",
    "interrupted",
    "six-rounds",
    "all-zeros",
    "one-round",
  ].entries()) {
    await press(watch.getByRole("button").nth(index + 1));
    await look(`detail-${name}`, "history.chart");
    await back();
  }
  await tap("diagnostics.title");
  await look("diagnostics", "diagnostics.threshold");
  await back();
  await tap("history.clear");
  await look("clear-history", "history.clearTitle");
}

async function settings({ launch, look, tap, back, choose }) {
  await launch({});
  await tap("settings.title");
  await tap("settings.testAlert");
  await look("settings", "settings.testAlertHelp");
  for (const [name, row, title] of [
    ["threshold", "settings.threshold", "settings.threshold"],
    ["rounds", "settings.rounds", "settings.rounds"],
    ["alert-style", "settings.alertStyle", "settings.alertStyle"],
    ["language", "settings.language", "settings.language"],
    ["reset-model", "settings.reset", "settings.resetTitle"],
    ["delete-all", "data.deleteAll", "data.deleteAllTitle"],
  ]) {
    await tap(row);
    await look(name, title);
    await back();
  }
  await choose("Notifications", "Denied");
  await look("settings-notifications-off", "access.notificationsOff");
  await tap("settings.alertStyle");
  await look("alert-style-notifications-off", "access.openSettings");
}

async function trouble({
  launch,
  look,
  tap,
  back,
  choose,
  wait,
  restarted,
  page,
}) {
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
  await look("save-failed", "data.saveFailed");
  await tap("settings.title");
  await tap("data.deleteAll");
  await tap("common.delete");
  await wait(5);
  await look("notice-unsaved", "data.unsaved");

  await launch(storedAs({ sessions: ["corrupt"] }));
  await tap("history.title");
  await look("history-unreadable", "history.unreadable");
  await tap("diagnostics.title");
  await look("diagnostics-empty", "diagnostics.empty");
  await page.goto("/?unreadable");
  await restarted();
  await look("load-failed", "data.loadFailed");
}

export const WALKS = [firstRun, training, session, history, settings, trouble];
