import { screen } from "@testing-library/react-native";

import { version } from "../../../package.json";
import { makeEvent, makeSession } from "../../support/builders";
import { heldTemplate, watchWith } from "../../support/launch";
import {
  button,
  doubleTap,
  openApp,
  openInSession,
  tap,
} from "../../support/openApp";

describe("Settings", () => {
  it.each([
    ["Reminder threshold", "1 min", { thresholdSec: 60 }],
    ["Rounds", "6 rounds", { rounds: 6 }],
    ["Alert style", "Notification", { alertStyle: "notification" }],
    ["Language", "English", { locale: "en" }],
  ])("saves %s as %s", async (setting, choice, saved) => {
    const app = await openApp();

    await tap("Settings", setting, choice);

    expect(await app.saved("settings")).toMatchObject([saved]);
  });

  it("marks the current choice for a screen reader", async () => {
    await openApp();

    await tap("Settings", "Rounds");

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      /3 rounds/,
    );
  });

  it("is where a double tap on a choice returns to", async () => {
    await openApp();
    await tap("Settings", "Rounds");

    await doubleTap("2 rounds");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeVisible();
  });

  it("changes the plan that Home shows", async () => {
    const app = await openApp();

    await tap("Settings", "Rounds", "1 round");
    await app.pressBack();

    expect(screen.getByText("10 s · 1 round")).toBeVisible();
  });

  it("turns Quiet when asleep off with one tap", async () => {
    const app = await openApp();

    await tap("Settings", "Quiet when asleep");

    expect(await app.saved("settings")).toMatchObject([
      { quietWhenAsleep: false },
    ]);
  });

  it.each([
    ["Reminder threshold", "1 min"],
    ["Rounds", "6 rounds"],
  ])(
    "says that %s, changed in a session, applies next time",
    async (setting, choice) => {
      const app = await openInSession();
      await app.pressBack();

      await tap("Settings", setting, choice);

      expect(button(/Applies from the next session/)).toBe(button(setting));
    },
  );

  it("fires the reminder's pulse on Test alert", async () => {
    const app = await openApp();

    await tap("Settings", "Test alert");

    expect(app.watch.haptics.pulses).toBe(1);
  });
});

describe("Reset model", () => {
  async function reset() {
    const app = await openApp(
      watchWith({
        templates: [
          heldTemplate({
            matchThreshold: 0.955,
            accurateCount: 1,
            falseCount: 3,
          }),
        ],
        sessions: [makeSession()],
        events: [makeEvent({ feedback: "false" })],
      }),
    );
    await tap("Settings", "Reset model", "Reset");
    return app;
  }

  it("returns each template to how it was trained", async () => {
    expect(await (await reset()).saved("templates")).toEqual([heldTemplate()]);
  });

  it("says that it worked", async () => {
    await reset();

    expect(screen.getByText("Model reset.")).toBeVisible();
  });

  it("keeps the events but erases their feedback", async () => {
    expect(await (await reset()).saved("events")).toEqual([
      makeEvent({ feedback: "none" }),
    ]);
  });
});

it.each([
  ["the version", `Sidelong ${version}`],
  ["the privacy statement", /Raw motion is never stored or sent/],
  ["the non-medical notice", /no diagnosis or treatment/],
  ["what the app cannot know", /tell sleep from phone use/],
  ["credit for the fonts", /Figtree/],
  ["credit for the icons", /Pictogrammers/],
])("About gives %s", async (_, text) => {
  await openApp();

  await tap("About");

  expect(screen.getByText(text)).toBeVisible();
});
