import { changeSettingsAtom } from "../../src/atoms/settingsAtoms";
import { makeEvent, makeSession } from "../support/builders";
import {
  holdNextWrite,
  launch,
  launchInSession,
  promisesSettled,
  watchWith,
} from "../support/launch";

describe("Delete all data", () => {
  it("removes every key", async () => {
    const app = await launch(
      watchWith({ sessions: [makeSession()], events: [makeEvent()] }),
    );

    app.data.deleteAll();
    await promisesSettled();

    expect(app.watch.storage.snapshot()).toEqual({});
  });

  it("leaves a live session nothing more to write", async () => {
    const app = await launchInSession();
    await app.pass(14);

    app.data.deleteAll();
    app.watch.passSecond();
    await app.pass(60);

    expect(app.watch.storage.snapshot()).toEqual({});
  });

  it("cancels a waiting notification", async () => {
    const app = await launchInSession();
    app.watch.device.leaveApp();
    await app.pass(11);

    app.data.deleteAll();

    expect(app.watch.notifier.showing).toBeNull();
  });

  it("is not undone by a write that is under way, or by one behind it", async () => {
    const app = await launchInSession();
    await app.pass(1);
    const finishWrite = holdNextWrite(app.watch);
    await app.pass(30);

    app.data.deleteAll();
    await finishWrite();

    expect(app.watch.storage.snapshot()).toEqual({});
  });

  it("is not undone by the retry of a failed write", async () => {
    const app = await launchInSession();
    app.watch.storage.failsToWrite = true;
    await app.pass(15);
    app.watch.storage.failsToWrite = false;

    app.data.deleteAll();
    await promisesSettled();

    expect(app.watch.storage.snapshot()).toEqual({});
  });

  it("is not undone by a session that was still starting", async () => {
    const app = await launch();
    const starting = app.session.start();

    app.data.deleteAll();
    await starting;
    await app.pass(20);

    expect(app.watch.storage.snapshot()).toEqual({});
  });

  it("that fails is finished by the next write", async () => {
    const app = await launch();
    app.watch.storage.failsToWrite = true;
    app.data.deleteAll();
    await promisesSettled();

    app.watch.storage.failsToWrite = false;
    app.store.set(changeSettingsAtom, { disclaimerAccepted: true });

    expect(await app.saved("templates")).toEqual([]);
  });

  it("after a failed read lets the app save again", async () => {
    const watch = watchWith();
    watch.storage.failsToRead = true;
    const app = await launch(watch);

    app.data.deleteAll();
    app.store.set(changeSettingsAtom, { rounds: 5 });

    expect(await app.saved("settings")).toMatchObject([{ rounds: 5 }]);
  });
});
