import { screen } from "@testing-library/react-native";

import { makeSession } from "../support/builders";
import { watchWith } from "../support/launch";
import {
  button,
  doubleTap,
  openApp,
  openInSession,
  tap,
  tapAtOnce,
  wait,
} from "../support/openApp";

describe("the second tap of a double tap", () => {
  it("on a setting does not pick the choice that appears beneath it", async () => {
    const app = await openApp();

    await tap("Settings", "Rounds");
    await tapAtOnce("2 rounds");

    expect(await app.saved("settings")).toMatchObject([{ rounds: 3 }]);
  });

  it("on Done does not start a new session", async () => {
    const app = await openInSession();

    await tap("End", "End", "Done");
    await tapAtOnce("Start session");

    expect(app.live()).toBeNull();
  });

  it("on Pause does not resume", async () => {
    const app = await openInSession();

    await tap("Pause");
    await tapAtOnce("Resume");

    expect(app.live().record.state).toBe("paused");
  });

  it("on Cancel does not go back a second screen", async () => {
    await openInSession();
    await tap("End");

    await doubleTap("Cancel");

    expect(screen.getByText("Pause")).toBeVisible();
  });
});

it.each([
  [299, "paused"],
  [300, "running"],
])("a tap %i ms after Pause leaves the session %s", async (ms, state) => {
  const app = await openInSession();
  await tap("Pause");

  await wait(ms);
  await tapAtOnce("Resume");

  expect(app.live().record.state).toBe(state);
});

it.each([
  [["Settings", "Delete all data"], "Delete"],
  [["History", "Clear history"], "Clear"],
  [["Postures", "Left side / left hand", "Template 1"], "Delete"],
])("after %j, the destructive button waits a second", async (taps, confirm) => {
  await openApp(watchWith({ sessions: [makeSession()] }));
  await tap(...taps);

  await wait(999);
  expect(button(confirm)).toBeDisabled();

  await wait(1);
  expect(button(confirm)).toBeEnabled();
});
