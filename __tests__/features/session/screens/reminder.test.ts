import { screen } from "@testing-library/react-native";

import { WRISTS } from "../../../../dev/wrists";
import { times } from "../../../support/builders";
import { launchInSession, watchWith } from "../../../support/launch";
import {
  doubleTap,
  happen,
  openApp,
  openAtReminder,
  openInSession,
  tap,
  tapAtOnce,
  wait,
} from "../../../support/openApp";

describe("the reminder overlay", () => {
  it("waits while the session runs on beneath it", async () => {
    const app = await openAtReminder();

    await app.pass(9);
    await tap("Dismiss");

    expect(screen.getByText("1 / 3 · 0:20 in")).toBeVisible();
  });

  it("counts a double tap once", async () => {
    const app = await openAtReminder();

    await doubleTap("False alarm");

    expect(await app.saved("templates")).toMatchObject([{ falseCount: 1 }]);
  });

  it("keeps the second tap of a double tap from Pause", async () => {
    const app = await openAtReminder();

    await tap("Accurate");
    await tapAtOnce("Pause");

    expect(app.live().record.state).toBe("running");
  });

  it("takes no answer from a tap in its first half second", async () => {
    const app = await openInSession();
    await app.pass(11);

    await wait(499);
    await tapAtOnce("False alarm");

    expect(await app.saved("events")).toMatchObject([{ feedback: "none" }]);
  });

  it("covers another screen, and returns to Session when answered", async () => {
    const app = await openInSession();
    await app.pressBack();
    await tap("Settings");

    await app.pass(11);
    await tap("Accurate");

    expect(screen.getByText("Reminded")).toBeVisible();
  });
});

describe("a reminder that comes while End asks", () => {
  async function asking() {
    const app = await openInSession();
    await app.pass(8);
    await tap("End");
    await app.pass(3);
    return app;
  }

  it("still buzzes", async () => {
    expect((await asking()).watch.haptics.pulses).toBe(1);
  });

  it("does not cover the question", async () => {
    await asking();

    expect(screen.queryByText("False alarm")).toBeNull();
  });

  it("goes with the session if End is confirmed", async () => {
    await asking();

    await tap("End");

    expect(screen.getByText("Session ended")).toBeVisible();
  });

  it("shows once the wearer goes back from the question", async () => {
    const app = await asking();

    await app.pressBack();

    expect(screen.getByText("Adjust your posture.")).toBeVisible();
  });
});

it.each([
  [59, 0],
  [60, 1],
])(
  "a reminder that is %i s old shows its time %i times",
  async (seconds, shown) => {
    jest.setSystemTime(new Date(2027, 0, 7, 23, 14));
    const app = await openAtReminder();
    app.watch.motion.hold(WRISTS.moving);
    app.watch.device.leaveApp();

    await app.pass(seconds);
    await app.comeBack();

    expect(screen.queryAllByText("at 23:14")).toHaveLength(shown);
  },
);

describe("a reminder on the plan's last second", () => {
  async function reachIt() {
    const app = await openInSession(watchWith({ settings: { rounds: 1 } }));
    app.watch.motion.play([...times(5890, WRISTS.other), WRISTS["left/left"]]);
    app.watch.device.leaveApp();
    await app.pass(600);
    await app.comeBack();
  }

  it("can be answered before Summary, which counts the answer", async () => {
    await reachIt();

    await tap("Accurate");

    expect(screen.getByLabelText("Accurate 1")).toBeVisible();
  });

  it("has its answer acknowledged on Summary", async () => {
    await reachIt();

    await tap("Accurate");

    expect(screen.getByText("Made looser")).toBeVisible();
  });

  it("gives way to Summary after five minutes on screen", async () => {
    await reachIt();

    await wait(300_000);

    expect(screen.getByText("Session done")).toBeVisible();
  });
});

describe("a notification's button", () => {
  it("lands on Session", async () => {
    const app = await openInSession();
    await app.pressBack();
    app.watch.device.leaveApp();
    await app.pass(11);

    await happen(() =>
      app.watch.notifier.answer(app.watch.notifier.showing.id, "accurate"),
    );
    await app.comeBack();

    expect(screen.getByText("Reminded")).toBeVisible();
  });

  it("lands on Summary after the process has died", async () => {
    const app = await launchInSession();
    await app.pass(11);
    const next = await openApp(app.killed());

    await happen(() => next.watch.notifier.answer(app.waiting().id, "false"));

    expect(screen.getByLabelText("False alarms 1")).toBeVisible();
  });
});
