import { screen } from "@testing-library/react-native";

import {
  doubleTap,
  openApp,
  openInSession,
  tap,
  tapAtOnce,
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
