import { screen } from "@testing-library/react-native";

import { never, watchWith } from "../../support/launch";
import {
  button,
  openApp,
  openInSession,
  tap,
  wait,
} from "../../support/openApp";

const MOTION_OFF = "Motion access is off – enable it in system settings";
const TO_TRAINING = ["Postures", "Left side / left hand", "Add template"];

function without(gate, watch = watchWith()) {
  watch[gate].access = "denied";
  return watch;
}

describe("motion access", () => {
  it("is not asked for on launch", async () => {
    const app = await openApp(without("motion", watchWith({ templates: [] })));

    expect(app.watch.motion.timesAsked).toBe(0);
  });

  it("is not shown as denied while the wearer is still being asked", async () => {
    const app = await openApp(without("motion"));
    app.watch.motion.requestPermission = never;

    await tap(...TO_TRAINING);

    expect(screen.queryByText(MOTION_OFF)).toBeNull();
  });

  it("is asked for on opening Training", async () => {
    const app = await openApp(without("motion"));
    app.watch.motion.grantsWhenAsked = true;

    await tap(...TO_TRAINING);

    expect(button("Start")).toBeEnabled();
  });
});

describe("with motion access denied", () => {
  it("Training says so and cannot start", async () => {
    await openApp(without("motion"));

    await tap(...TO_TRAINING);

    expect(screen.getByText(MOTION_OFF)).toBeVisible();
    expect(button("Start")).toBeDisabled();
  });

  it("Home says so and cannot start a session", async () => {
    await openApp(without("motion"));

    expect(screen.getByText(MOTION_OFF)).toBeVisible();
    expect(button("Start session")).toBeDisabled();
  });

  it("a paused Session says so and cannot resume", async () => {
    const app = await openInSession();
    await tap("Pause");

    app.watch.motion.access = "denied";
    await app.comeBack();

    expect(screen.getByText(MOTION_OFF)).toBeVisible();
    expect(button("Resume")).toBeDisabled();
  });

  it("a button opens system settings", async () => {
    const app = await openApp(without("motion"));

    await tap("Open settings");

    expect(app.watch.device.timesSettingsOpened).toBe(1);
  });

  it("a grant in system settings is noticed on return", async () => {
    const app = await openApp(without("motion"));

    app.watch.motion.access = "granted";
    await app.comeBack();

    expect(button("Start session")).toBeEnabled();
  });
});

describe("with notifications denied", () => {
  it("Settings asks before it shows a denial", async () => {
    const app = await openApp(without("notifier"));
    app.watch.notifier.grantsWhenAsked = true;

    await tap("Settings");

    expect(button("Alert style")).toHaveTextContent(/Both/);
  });

  it("no style with a notification can be chosen", async () => {
    await openApp(without("notifier"));

    await tap("Settings", "Alert style");

    expect(screen.getByRole("radio", { name: "Notification" })).toBeDisabled();
    expect(screen.getByRole("radio", { name: "Both" })).toBeDisabled();
  });

  it("a tap on the ticked Haptic does not replace the stored choice", async () => {
    const app = await openApp(without("notifier"));

    await tap("Settings", "Alert style", "Haptic only");

    expect(await app.saved("settings")).toMatchObject([{ alertStyle: "both" }]);
  });

  it("the stored choice is back in effect once they are allowed", async () => {
    const app = await openApp(without("notifier"));
    await tap("Settings");

    app.watch.notifier.access = "granted";
    await app.comeBack();

    expect(button("Alert style")).toHaveTextContent(/Both/);
  });
});

it.each([
  ["a session", ["Start session"]],
  ["a capture", [...TO_TRAINING, "Start"]],
])("a service that fails to start %s gives a message", async (_, taps) => {
  const app = await openApp();
  app.watch.ticker.failsToStart = true;

  await tap(...taps);

  expect(screen.getByText("Couldn’t start the sensors")).toBeVisible();
});

it("a service that fails to resume a session gives a message", async () => {
  const app = await openInSession();
  app.watch.ticker.failsToStart = true;

  await tap("Pause", "Resume");

  expect(screen.getByText("Couldn’t start the sensors")).toBeVisible();
});

describe("Start session", () => {
  it("asks for notifications the first time only", async () => {
    const app = await openInSession(without("notifier"));

    await tap("End", "End", "Done", "Start session");

    expect(app.watch.notifier.timesAsked).toBe(1);
  });

  it("goes on when the wearer returns from a dialog that never answered", async () => {
    const watch = without("notifier");
    watch.notifier.requestPermission = never;
    const app = await openInSession(watch);

    await app.comeBack();

    expect(watch.ticker.state).toBe("ticking");
  });
});

it.each([
  ["a session", ["Start session"]],
  ["a capture", [...TO_TRAINING, "Start"]],
])(
  "a service that hangs as it starts %s gives a message after 10 s",
  async (_, taps) => {
    const app = await openApp();
    app.watch.ticker.start = never;
    await tap(...taps);

    await wait(9999);
    expect(screen.queryByText("Couldn’t start the sensors")).toBeNull();

    await wait(1);
    expect(screen.getByText("Couldn’t start the sensors")).toBeVisible();
  },
);
