import { screen } from "@testing-library/react-native";

import { WRISTS } from "../../dev/wrists";
import { makeSession } from "../support/builders";
import { launchInSession, watchWith } from "../support/launch";
import {
  button,
  happen,
  openApp,
  openInSession,
  tap,
} from "../support/openApp";

describe("a session with the React tree unmounted and JS timers frozen", () => {
  async function leftFor(seconds) {
    const app = await openInSession(watchWith({ settings: { rounds: 1 } }));
    app.destroyActivity();
    await app.pass(seconds);
    return app;
  }

  it("still reminds", async () => {
    expect((await leftFor(111)).watch.haptics.pulses).toBe(5);
  });

  it("still saves", async () => {
    expect(await (await leftFor(61)).saved("events")).toHaveLength(3);
  });

  it("still completes", async () => {
    expect(await (await leftFor(600)).saved("sessions")).toMatchObject([
      { state: "completed" },
    ]);
  });

  it("is found running by a new activity", async () => {
    const app = await leftFor(7);

    await app.createActivity();

    expect(screen.getByText("1 / 1 · 0:07 in")).toBeVisible();
  });

  it("shows its waiting reminder to a new activity", async () => {
    const app = await leftFor(20);

    await app.createActivity();

    expect(screen.getByText("Adjust your posture.")).toBeVisible();
  });

  it("shows its Summary to a new activity once it is over", async () => {
    const app = await leftFor(900);

    await app.createActivity();

    expect(screen.getByText("Session done")).toBeVisible();
  });
});

it("a capture finishes with the React tree unmounted, and a new activity can save it", async () => {
  const app = await openApp(watchWith({ templates: [] }));
  await tap("Postures", "Right side / left hand", "Start");
  app.destroyActivity();
  await app.pass(11);

  await app.createActivity();
  await tap("Save");

  expect(screen.getByText("Trained · 1")).toBeVisible();
});

it("a tick that was on its way as the wearer returned does not freeze the screen", async () => {
  const app = await openInSession();
  const { device, ticker } = app.watch;
  device.clockMs += 1000;

  await app.comeBack();
  await happen(() =>
    ticker.emit({ now: device.now(), worn: true, inFront: false }),
  );

  expect(screen.getByText("1 / 3 · 0:01 in")).toBeVisible();
});

describe("after the process is killed", () => {
  it("a running session's Summary shows, with its stats", async () => {
    const app = await launchInSession();
    await app.pass(50);

    await openApp(app.killed());

    expect(screen.getByText("Interrupted")).toBeVisible();
    expect(screen.getByLabelText("Matched 20 s")).toBeVisible();
  });

  it("a session that was completed unseen still shows its Summary", async () => {
    const app = await launchInSession(watchWith({ settings: { rounds: 1 } }));
    app.watch.motion.hold(WRISTS.other);
    await app.pass(600);

    await openApp(app.killed());

    expect(screen.getByText("Session done")).toBeVisible();
  });

  it("closing Summary takes down a notification that was left behind", async () => {
    const app = await launchInSession();
    app.watch.device.leaveApp();
    await app.pass(11);
    const next = await openApp(app.killed());

    await tap("Done");

    expect(next.watch.notifier.showing).toBeNull();
  });

  it("a Summary that was closed does not come back", async () => {
    const app = await openInSession();
    await tap("End", "End", "Done");
    app.destroyActivity();

    await openApp(app.killed());

    expect(screen.getByText("Start session")).toBeVisible();
  });
});

it("an unseen Summary waits behind the notice", async () => {
  await openApp(
    watchWith({
      settings: { disclaimerAccepted: false },
      sessions: [makeSession({ summarySeen: false })],
    }),
  );

  await tap("I understand");

  expect(button("Done")).toBeVisible();
});
