import { screen } from "@testing-library/react-native";

import { WRISTS } from "../../../../dev/wrists";
import { watchWith } from "../../../support/launch";
import {
  doubleTap,
  openApp,
  openAtReminder,
  openInSession,
  tap,
  tapAtOnce,
} from "../../../support/openApp";

describe("Session", () => {
  it("starts once on a double tap", async () => {
    const app = await openApp();

    await doubleTap("Start session");

    expect(await app.saved("sessions")).toHaveLength(1);
  });

  it("shows the round and its elapsed time", async () => {
    const app = await openInSession(watchWith({ settings: { rounds: 4 } }));
    app.watch.motion.hold(WRISTS.other);
    app.watch.device.leaveApp();
    await app.pass(600 + 192);

    await app.comeBack();

    expect(screen.getByText("2 / 4 · 3:12 in")).toBeVisible();
  });

  it("shows the matched time against the threshold", async () => {
    const app = await openInSession();

    await app.pass(7);

    expect(
      screen.getByRole("progressbar", { name: "Matched time" }),
    ).toHaveAccessibilityValue({ text: "6 of 10 seconds" });
  });

  it("reads No match when the sensor stops delivering", async () => {
    const app = await openInSession();
    await app.pass(5);

    app.watch.motion.hold(WRISTS.silent);
    await app.pass(1);

    expect(screen.getByText("No match")).toBeVisible();
  });

  it("says when the watch is off the wrist", async () => {
    const app = await openInSession();

    app.watch.device.worn = false;
    await app.pass(1);

    expect(screen.getByText("Not on wrist")).toBeVisible();
  });

  it("holds its clock between Pause and Resume", async () => {
    const app = await openInSession();
    await app.pass(3);

    await tap("Pause");
    await app.pass(20);
    await tap("Resume");
    await app.pass(1);

    expect(screen.getByText("1 / 3 · 0:04 in")).toBeVisible();
  });

  it("runs on when End is cancelled", async () => {
    const app = await openInSession();

    await tap("End", "Cancel");
    await app.pass(2);

    expect(screen.getByText("Matching")).toBeVisible();
  });

  it("is not ended by a double tap on End", async () => {
    await openInSession();

    await tap("End");
    await tapAtOnce("End");

    expect(screen.getByText("End session?")).toBeVisible();
  });
});

describe("Summary", () => {
  it("shows the session's totals", async () => {
    const app = await openAtReminder();
    for (const answer of ["Accurate", "Accurate", "False alarm"]) {
      await tap(answer);
      await app.pass(25);
    }

    await tap("Dismiss", "End", "End");

    for (const stat of [
      "Rounds completed: 0 of 3",
      "Reminders 4",
      "Accurate 2",
      "False alarms 1",
      "Matched 40 s",
    ]) {
      expect(screen.getByLabelText(stat)).toBeVisible();
    }
  });

  it("returns to Home on Done", async () => {
    await openInSession();

    await tap("End", "End", "Done");

    expect(screen.getByText("Start session")).toBeVisible();
  });
});
