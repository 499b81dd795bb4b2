import { setImmediate as promisesSettled } from "node:timers/promises";

import { storedAs } from "../../dev/sampleData";
import { FakeWatch } from "../../dev/watch.fake";
import { WRISTS } from "../../dev/wrists";
import { startRuntime } from "../../src/app/startRuntime";
import { waitingReminderAtom } from "../../src/atoms/reminderAtoms";
import { ENTITY_KEYS } from "../../src/core/storage/format";
import { liveSessionAtom } from "../../src/features/session/atoms";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import { makeTemplate } from "./builders";

export { promisesSettled };

// An earlier test's app must not run on in a later one.
afterEach(() => jest.clearAllTimers());

/** A template of the pose that the fake wrist holds unless told otherwise. */
export const heldTemplate = (overrides = {}) =>
  makeTemplate({ gravityMean: WRISTS["left/left"].gravity, ...overrides });

/** A watch whose wearer has accepted the notice, trained one pose and chosen 10 s. */
export function watchWith({
  settings = {},
  templates = [heldTemplate()],
  ...history
} = {}) {
  const chosen = {
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    thresholdSec: 10,
    ...settings,
  };
  return new FakeWatch(storedAs({ settings: [chosen], templates, ...history }));
}

/** Starts the app's services, with no React tree. */
export async function launch(watch = watchWith()) {
  const runtime = startRuntime(watch);
  await promisesSettled();

  return {
    ...runtime,
    live: () => runtime.store.get(liveSessionAtom),
    waiting: () => runtime.store.get(waitingReminderAtom),

    /** The records in storage, once pending writes have had their turn. */
    async saved(entity) {
      await promisesSettled();
      return (
        JSON.parse(watch.storage.items.get(ENTITY_KEYS[entity]) ?? "{}")
          .records ?? []
      );
    },

    async pass(seconds) {
      await promisesSettled();
      for (let second = 0; second < seconds; second++) {
        jest.setSystemTime(Date.now() + 1000);
        watch.passSecond();
        await promisesSettled();
      }
    },

    /** What the next process finds if this one is killed now. */
    killed() {
      const next = new FakeWatch(watch.storage.snapshot());
      next.notifier.showing = watch.notifier.showing;
      return next;
    },
  };
}

export async function launchInSession(watch = watchWith()) {
  const app = await launch(watch);
  await app.session.start();
  return app;
}

/** Makes the next write wait until the returned function is called. */
export function holdNextWrite({ storage }) {
  let release;
  const gates = [new Promise((resolve) => (release = resolve))];
  storage.beforeChange = () => gates.pop();
  return async () => {
    release();
    await promisesSettled();
  };
}

/** A call that is never answered. */
export const never = () => new Promise(() => {});
