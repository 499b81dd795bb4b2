import { sampleStores } from "../../dev/sampleData";
import { FakeWatch } from "../../dev/watch.fake";
import { WRISTS } from "../../dev/wrists";
import {
  changeSettingsAtom,
  settingsAtom,
} from "../../src/atoms/settingsAtoms";
import { writeFailureAtom } from "../../src/atoms/storageStatusAtoms";
import { deleteTemplateAtom } from "../../src/atoms/templateAtoms";
import {
  holdNextWrite,
  launch,
  launchInSession,
  never,
  promisesSettled,
  watchWith,
} from "../support/launch";

describe("a failed write", () => {
  async function failedToSaveSixRounds() {
    const app = await launch();
    app.watch.storage.failsToWrite = true;
    app.store.set(changeSettingsAtom, { rounds: 6 });
    await promisesSettled();
    app.watch.storage.failsToWrite = false;
    return app;
  }

  it("keeps the state in memory", async () => {
    expect((await failedToSaveSixRounds()).store.get(settingsAtom).rounds).toBe(
      6,
    );
  });

  it("is made good by the next write, even to another key", async () => {
    const app = await failedToSaveSixRounds();

    app.store.set(deleteTemplateAtom, "template-1");

    expect(await app.saved("settings")).toMatchObject([{ rounds: 6 }]);
  });

  it("is tried again when the wearer returns", async () => {
    const app = await failedToSaveSixRounds();

    app.watch.device.returnToApp();

    expect(await app.saved("settings")).toMatchObject([{ rounds: 6 }]);
  });

  it("is tried again when the wearer leaves", async () => {
    const app = await failedToSaveSixRounds();

    app.watch.device.leaveApp();

    expect(await app.saved("settings")).toMatchObject([{ rounds: 6 }]);
  });

  it("is tried again after 5 s, then ever less often, down to once a minute", async () => {
    const app = await launch();
    const triedAt = [];
    app.watch.storage.beforeChange = () => triedAt.push(Date.now() / 1000);
    app.watch.storage.failsToWrite = true;

    app.store.set(changeSettingsAtom, { rounds: 6 });
    await jest.advanceTimersByTimeAsync(450_000);

    const waits = triedAt
      .slice(1)
      .map((at, index) => Math.round(at - triedAt[index]));
    expect(waits).toEqual([5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 60]);
  });

  it("is tried again before the service stops", async () => {
    const app = await failedToSaveSixRounds();
    await app.training.start({ side: "left", hand: "left" });

    app.training.discard();

    expect(await app.saved("settings")).toMatchObject([{ rounds: 6 }]);
  });

  it("does not stop a session from reminding", async () => {
    const app = await launchInSession();
    app.watch.storage.failsToWrite = true;

    await app.pass(36);

    expect(app.watch.haptics.pulses).toBe(2);
  });
});

it("a slow write does not land on top of a later one", async () => {
  const app = await launch();
  const finishSlowWrite = holdNextWrite(app.watch);
  app.store.set(changeSettingsAtom, { rounds: 1 });
  await promisesSettled();

  app.store.set(changeSettingsAtom, { rounds: 2 });
  await promisesSettled();
  await finishSlowWrite();

  expect(await app.saved("settings")).toMatchObject([{ rounds: 2 }]);
});

describe("a write that does not answer", () => {
  async function stuckOnOneRound() {
    const app = await launch();
    const landLate = holdNextWrite(app.watch);
    app.store.set(changeSettingsAtom, { rounds: 1 });
    await jest.advanceTimersByTimeAsync(5000);
    return { app, landLate };
  }

  it("keeps the sensors on for 5 s after End, and no longer", async () => {
    const app = await launchInSession();
    await app.pass(1);
    app.watch.storage.beforeChange = never;

    app.session.end();
    await app.pass(4);
    expect(app.watch.ticker.state).toBe("ticking");

    await app.pass(1);
    expect(app.watch.ticker.state).toBe("stopped");
  });

  it("counts as failed", async () => {
    const { app } = await stuckOnOneRound();

    expect(app.store.get(writeFailureAtom)).toEqual({ tries: 1, of: "save" });
  });

  it("is given 20 s on its retry", async () => {
    const { app } = await stuckOnOneRound();
    app.watch.storage.beforeChange = never;

    await jest.advanceTimersByTimeAsync(5000 + 20_000);

    expect(app.store.get(writeFailureAtom).tries).toBe(2);
  });

  it("holds up no later write", async () => {
    const { app } = await stuckOnOneRound();

    app.store.set(changeSettingsAtom, { rounds: 2 });

    expect(await app.saved("settings")).toMatchObject([{ rounds: 2 }]);
  });

  it("undoes no later write by landing after all", async () => {
    const { app, landLate } = await stuckOnOneRound();
    app.store.set(changeSettingsAtom, { rounds: 2 });
    await promisesSettled();

    await landLate();

    expect(await app.saved("settings")).toMatchObject([{ rounds: 2 }]);
  });

  it("brings nothing back by landing after Delete all data", async () => {
    const { app, landLate } = await stuckOnOneRound();
    app.data.deleteAll();
    await promisesSettled();

    await landLate();

    expect(app.watch.storage.snapshot()).toEqual({});
  });
});

it.each([
  ["a reminder and its count", (app) => app.pass(1)],
  [
    "an answer and its tuning",
    (app) => app.reminders.answer(app.waiting().id, "false"),
  ],
  ["Reset model", (app) => app.data.resetModel()],
  ["Clear history", (app) => app.data.clearHistory()],
  ["Delete all data", (app) => app.data.deleteAll()],
])("one atomic write holds %s", async (_, change) => {
  const app = await launchInSession();
  await app.pass(35);
  app.watch.storage.writes = 0;

  await change(app);
  await promisesSettled();

  expect(app.watch.storage.writes).toBe(1);
});

it("storage that takes 19 s a write is written to twice, not for ever", async () => {
  const app = await launch();
  app.watch.storage.beforeChange = () =>
    new Promise((resolve) => setTimeout(resolve, 19_000));

  app.store.set(changeSettingsAtom, { rounds: 1 });
  await jest.advanceTimersByTimeAsync(600_000);

  expect(app.watch.storage.writes).toBe(2);
});

it("opening the app writes nothing", async () => {
  expect((await launch()).watch.storage.writes).toBe(0);
});

it("a session makes four routine writes a minute", async () => {
  const app = await launchInSession();
  app.watch.motion.hold(WRISTS.other);
  await app.pass(1);
  app.watch.storage.writes = 0;

  await app.pass(12 * 60);

  expect(app.watch.storage.writes).toBe(12 * 4);
});

it("no key exceeds 1 MB when a worst-case session follows 100 others", async () => {
  const app = await launch(new FakeWatch(sampleStores.fullest()));
  app.store.set(changeSettingsAtom, { thresholdSec: 10, rounds: 6 });

  await app.session.start();
  await app.pass(3600);

  const sizes = [...app.watch.storage.items.values()].map((text) =>
    Buffer.byteLength(text),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

it("no write ever holds a raw sample or window", async () => {
  const app = await launch(watchWith({ templates: [] }));
  const written = [];
  app.watch.storage.afterChange = () =>
    written.push(...app.watch.storage.items.values());

  await app.training.start({ side: "left", hand: "left" });
  await app.pass(11);
  app.training.save();
  await app.session.start();
  await app.pass(60);

  expect(written.join()).toMatch(/"templateId"/);
  expect(written.join()).not.toMatch(
    /"(t|x|gravity|accelVariance|rotationRate|windows|samples)"/,
  );
});
