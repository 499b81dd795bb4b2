import { sampleStores } from "../../dev/sampleData";
import { FakeWatch } from "../../dev/watch.fake";
import { WRISTS } from "../../dev/wrists";
import {
  changeSettingsAtom,
  settingsAtom,
} from "../../src/atoms/settingsAtoms";
import { deleteTemplateAtom } from "../../src/atoms/templateAtoms";
import {
  holdNextWrite,
  launch,
  launchInSession,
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
