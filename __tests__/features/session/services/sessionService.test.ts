import { WRISTS } from "../../../../dev/wrists";
import { changeSettingsAtom } from "../../../../src/atoms/settingsAtoms";
import {
  holdNextWrite,
  launch,
  launchInSession,
  promisesSettled,
  watchWith,
} from "../../../support/launch";

const DAY_MS = 86_400_000;

async function pausedAfter(seconds) {
  const app = await launchInSession();
  await app.pass(seconds);
  app.session.pause();
  await promisesSettled();
  return app;
}

describe("starting a session", () => {
  it("does nothing without a template", async () => {
    const app = await launchInSession(watchWith({ templates: [] }));

    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("does nothing while one is running", async () => {
    const app = await launchInSession();

    await app.session.start();

    expect(await app.saved("sessions")).toHaveLength(1);
  });

  it("keeps the watch awake for a minute longer than the plan at most", async () => {
    const app = await launchInSession(watchWith({ settings: { rounds: 2 } }));

    expect(app.watch.ticker.limitSec).toBe(1260);
  });

  it("records nothing when the service fails", async () => {
    const app = await launch();
    app.watch.ticker.failsToStart = true;

    await expect(app.session.start()).rejects.toThrow();

    expect(await app.saved("sessions")).toEqual([]);
  });

  it("works on the next try after the service failed", async () => {
    const app = await launch();
    app.watch.ticker.failsToStart = true;
    await expect(app.session.start()).rejects.toThrow();

    app.watch.ticker.failsToStart = false;
    await app.session.start();

    expect(app.watch.ticker.state).toBe("ticking");
  });

  it("is not undone when the last session's slow write lands", async () => {
    const app = await launchInSession();
    await app.pass(1);
    const finishWrite = holdNextWrite(app.watch);
    app.session.end();

    await app.session.start();
    await finishWrite();

    expect(app.watch.ticker.state).toBe("ticking");
  });
});

describe("a running session", () => {
  it("keeps the threshold and rounds that it started with", async () => {
    const app = await launchInSession();

    app.store.set(changeSettingsAtom, { thresholdSec: 60, rounds: 1 });
    await app.pass(11);

    expect(app.live().record).toMatchObject({
      plannedRounds: 3,
      rounds: [{ reminders: 1 }],
    });
  });

  it.each([
    ["forward", DAY_MS],
    ["back", -DAY_MS],
  ])("takes no notice of the wall clock jumping %s", async (_, jumpMs) => {
    const app = await launchInSession();
    await app.pass(5);

    jest.setSystemTime(Date.now() + jumpMs);
    app.watch.device.returnToApp();
    await app.pass(6);

    expect(app.live().record.rounds).toMatchObject([
      { elapsedSec: 11, reminders: 1 },
    ]);
  });

  it.each([
    [29, 15],
    [30, 30],
    [600, 600],
  ])("after %i s is saved as of %i s", async (seconds, elapsedSec) => {
    const app = await launchInSession();
    app.watch.motion.hold(WRISTS.other);

    await app.pass(seconds);

    expect(await app.saved("sessions")).toMatchObject([
      { rounds: [{ elapsedSec }] },
    ]);
  });

  it("is saved at a reminder", async () => {
    const app = await launchInSession();

    await app.pass(11);

    expect(await app.saved("sessions")).toMatchObject([
      { rounds: [{ elapsedSec: 11 }] },
    ]);
  });

  it.each(["pause", "end"])(
    "whose ticks stopped for good is interrupted on %s",
    async (command) => {
      const app = await launchInSession();
      app.watch.ticker.stop();
      await app.pass(31);

      app.session[command]();

      expect(await app.saved("sessions")).toMatchObject([
        { state: "interrupted" },
      ]);
    },
  );

  it("is found interrupted if its ticks stopped for good", async () => {
    const app = await launchInSession();
    app.watch.ticker.stop();
    await app.pass(31);

    app.watch.device.returnToApp();

    expect(await app.saved("sessions")).toMatchObject([
      { state: "interrupted" },
    ]);
  });
});

describe("a paused session", () => {
  it("is saved", async () => {
    const app = await pausedAfter(5);

    expect(await app.saved("sessions")).toMatchObject([
      { state: "paused", rounds: [{ elapsedSec: 5 }] },
    ]);
  });

  it("stops the ticks and sensors but keeps the service up", async () => {
    expect((await pausedAfter(5)).watch.ticker.state).toBe("paused");
  });

  it("says so in the ongoing notification", async () => {
    expect((await pausedAfter(5)).watch.ticker.notice.text).toBe(
      "Session paused",
    );
  });

  it("resumes where it stood after ten minutes", async () => {
    const app = await pausedAfter(7);
    await app.pass(600);
    app.watch.device.returnToApp();

    await app.session.resume();
    await app.pass(5);

    expect(app.live().record.rounds).toMatchObject([
      { elapsedSec: 12, reminders: 1 },
    ]);
  });

  it("resumes with a wake lock for what is left of the plan", async () => {
    const app = await pausedAfter(100);

    await app.session.resume();

    expect(app.watch.ticker.limitSec).toBe(1700 + 60);
  });

  it("keeps the watch awake until the pause is written", async () => {
    const app = await launchInSession();
    await app.pass(1);
    holdNextWrite(app.watch);

    app.session.pause();
    await app.pass(3);

    expect(app.watch.ticker.state).toBe("ticking");
  });

  it("keeps ticking if it is resumed before the pause was written", async () => {
    const app = await launchInSession();
    await app.pass(1);
    const finishWrite = holdNextWrite(app.watch);
    app.session.pause();

    await app.session.resume();
    await finishWrite();

    expect(app.watch.ticker.state).toBe("ticking");
  });

  it("stays paused when the service fails to resume", async () => {
    const app = await pausedAfter(5);
    app.watch.ticker.failsToStart = true;

    await expect(app.session.resume()).rejects.toThrow();

    expect(app.live().record.state).toBe("paused");
  });

  it("is ended early when the app is opened over an hour later", async () => {
    const app = await pausedAfter(5);
    await app.pass(3601);

    app.watch.device.returnToApp();

    expect(await app.saved("sessions")).toMatchObject([
      { state: "ended_early" },
    ]);
  });
});

describe("a session paused for an hour", () => {
  it("still has its service a second before", async () => {
    const app = await pausedAfter(5);

    await app.pass(3599);

    expect(app.watch.ticker.state).toBe("paused");
  });

  it("loses its service and icon without the app being opened", async () => {
    const app = await pausedAfter(5);

    await app.pass(3600);

    expect(app.watch.ticker).toMatchObject({ state: "stopped", notice: null });
  });
});

it("a session whose service dies while the wearer looks on is interrupted", async () => {
  const app = await launchInSession();
  await app.pass(3);
  app.watch.ticker.stop();

  for (let second = 0; second < 31; second++) {
    await app.pass(1);
    jest.advanceTimersByTime(1000);
  }

  expect(await app.saved("sessions")).toMatchObject([{ state: "interrupted" }]);
});

describe("the service", () => {
  it("is not started by opening the app", async () => {
    expect((await launch()).watch.ticker.state).toBe("stopped");
  });

  it.each([
    ["the plan is completed", (app) => app.pass(1800)],
    ["the wearer ends the session", (app) => app.session.end()],
    [
      "a stall interrupts the session",
      (app) => (app.watch.device.clockMs += 31_000),
    ],
    ["all data is deleted", (app) => app.data.deleteAll()],
  ])("stops when %s", async (_, wayOut) => {
    const app = await launchInSession();

    await wayOut(app);
    await app.pass(1);

    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("stops when a paused session is ended", async () => {
    const app = await pausedAfter(5);

    app.session.end();
    await promisesSettled();

    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("stops only once the last write has settled", async () => {
    const app = await launchInSession();
    await app.pass(1);
    const finishWrite = holdNextWrite(app.watch);

    app.session.end();
    await app.pass(3);
    expect(app.watch.ticker.state).toBe("ticking");

    await finishWrite();
    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("changes its notification's language at once", async () => {
    const app = await launchInSession();

    app.store.set(changeSettingsAtom, { locale: "zh-Hans" });

    expect(app.watch.ticker.notice).toEqual({
      channelName: "监测状态",
      title: "翻个身",
      text: "正在监测姿势",
    });
  });
});
