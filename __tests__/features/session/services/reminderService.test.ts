import { WRISTS } from "../../../../dev/wrists";
import { deleteTemplateAtom } from "../../../../src/atoms/templateAtoms";
import { makeTemplate } from "../../../support/builders";
import {
  heldTemplate,
  launch,
  launchInSession,
  promisesSettled,
  watchWith,
} from "../../../support/launch";

/** A session with the screen off that has just reminded. */
async function reminded(watch = watchWith()) {
  const app = await launchInSession(watch);
  watch.device.leaveApp();
  await app.pass(11);
  return { app, id: app.waiting().id };
}

describe("an answer", () => {
  it("marks the reminder's event", async () => {
    const { app, id } = await reminded();

    app.watch.notifier.answer(id, "accurate");

    expect(await app.saved("events")).toMatchObject([
      { id, feedback: "accurate" },
    ]);
  });

  it("tunes the template that matched, and no other", async () => {
    const other = makeTemplate({
      id: "other",
      gravityMean: WRISTS.other.gravity,
    });
    const { app, id } = await reminded(
      watchWith({ templates: [other, heldTemplate()] }),
    );

    app.reminders.answer(id, "false");

    expect(await app.saved("templates")).toMatchObject([
      { matchThreshold: 0.93 },
      { matchThreshold: 0.94 },
    ]);
  });

  it("counts once when both the overlay and the notification give one", async () => {
    const { app, id } = await reminded();

    app.reminders.answer(id, "false");
    app.watch.notifier.answer(id, "accurate");

    expect(await app.saved("templates")).toMatchObject([
      { falseCount: 1, accurateCount: 0 },
    ]);
  });

  it("does not count after Dismiss", async () => {
    const { app, id } = await reminded();

    app.reminders.answer(id, "dismiss");
    app.watch.notifier.answer(id, "false");

    expect(await app.saved("events")).toMatchObject([{ feedback: "none" }]);
  });

  it("of Dismiss changes no template", async () => {
    const { app, id } = await reminded();

    app.reminders.answer(id, "dismiss");

    expect(await app.saved("templates")).toEqual([heldTemplate()]);
  });

  it("on the overlay closes the notification", async () => {
    const { app, id } = await reminded();

    app.reminders.answer(id, "accurate");

    expect(app.watch.notifier.showing).toBeNull();
  });

  it("on the notification closes the overlay", async () => {
    const { app, id } = await reminded();

    app.watch.notifier.answer(id, "accurate");

    expect(app.waiting()).toBeNull();
  });

  it("to an older reminder leaves the newer one waiting", async () => {
    const { app, id } = await reminded();
    await app.pass(25);

    app.watch.notifier.answer(id, "accurate");

    expect(app.waiting()).not.toBeNull();
  });

  it("marks the event alone when its template was deleted", async () => {
    const { app, id } = await reminded();
    app.store.set(deleteTemplateAtom, "template-1");

    app.reminders.answer(id, "false");

    expect(await app.saved("events")).toMatchObject([{ feedback: "false" }]);
    expect(await app.saved("templates")).toEqual([]);
  });
});

describe("a notification's answer on a cold start", () => {
  /** The answer comes before the stored data has been read. */
  async function coldStart(watch, id) {
    const launching = launch(watch);
    watch.notifier.answer(id, "false");
    return launching;
  }

  it("counts", async () => {
    const { app, id } = await reminded();

    const next = await coldStart(app.killed(), id);

    expect(await next.saved("templates")).toMatchObject([
      { matchThreshold: 0.94 },
    ]);
  });

  it("does not count again when Android redelivers it to a later process", async () => {
    const { app, id } = await reminded();
    const second = await coldStart(app.killed(), id);

    const third = await coldStart(second.killed(), id);

    expect(await third.saved("templates")).toMatchObject([{ falseCount: 1 }]);
  });

  it("does not count again after Reset model", async () => {
    const { app, id } = await reminded();
    app.watch.notifier.answer(id, "false");
    app.data.resetModel();
    await promisesSettled();

    const next = await coldStart(app.killed(), id);

    expect(await next.saved("templates")).toEqual([heldTemplate()]);
  });

  it("closes the notification", async () => {
    const { app, id } = await reminded();

    const next = await coldStart(app.killed(), id);

    expect(next.watch.notifier.showing).toBeNull();
  });

  it("waits out a failed read", async () => {
    const { app, id } = await reminded();
    const watch = app.killed();
    watch.storage.failsToRead = true;
    const next = await coldStart(watch, id);

    watch.storage.failsToRead = false;
    await next.data.retryLoad();

    expect(await next.saved("templates")).toMatchObject([{ falseCount: 1 }]);
  });

  it("writes nothing if it names no known reminder", async () => {
    const app = await coldStart(watchWith(), "unknown");

    expect(app.watch.storage.writes).toBe(0);
  });
});

describe("an unanswered reminder", () => {
  it("gives way to a newer one", async () => {
    const { app } = await reminded();

    await app.pass(25);

    expect(await app.saved("events")).toMatchObject([
      { feedback: "none" },
      { id: app.waiting().id },
    ]);
  });

  it("takes its notification with it when the newer one shows none", async () => {
    const { app } = await reminded();

    app.watch.device.returnToApp();
    await app.pass(25);

    expect(app.watch.notifier.showing).toBeNull();
  });

  it("waits for five minutes and no longer", async () => {
    const { app, id } = await reminded();
    app.watch.motion.hold(WRISTS.other);

    await app.pass(299);
    expect(app.waiting()).toMatchObject({ id });

    await app.pass(1);
    expect(app.waiting()).toBeNull();
  });

  it("is gone when the app is opened five minutes after the ticks stopped", async () => {
    const { app } = await reminded();
    app.session.pause();
    await app.pass(300);

    app.watch.device.returnToApp();

    expect(app.waiting()).toBeNull();
  });

  it("has a notification that the system removes after five minutes", async () => {
    const { app } = await reminded();

    expect(app.watch.notifier.showing.lifetimeMs).toBe(300_000);
  });
});
