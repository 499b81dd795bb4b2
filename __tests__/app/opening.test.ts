import { FakeWatch } from "../../dev/watch.fake";
import { eventsAtom, pastSessionsAtom } from "../../src/atoms/historyAtoms";
import {
  changeSettingsAtom,
  settingsAtom,
} from "../../src/atoms/settingsAtoms";
import {
  loadStatusAtom,
  someUnreadableAtom,
} from "../../src/atoms/storageStatusAtoms";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import { DEFAULT_SETTINGS } from "../../src/models/Settings";
import {
  makeEvent,
  makeRound,
  makeSession,
  makeTemplate,
} from "../support/builders";
import {
  heldTemplate,
  launch,
  promisesSettled,
  watchWith,
} from "../support/launch";

const LISTS = {
  templates: { atom: templatesAtom, make: makeTemplate },
  sessions: { atom: pastSessionsAtom, make: makeSession },
  events: { atom: eventsAtom, make: makeEvent },
};

it("a round of all zeros is no corrupt record", async () => {
  const rounds = [makeRound({ elapsedSec: 0, matchedSec: 0, reminders: 0 })];

  const { store } = await launch(
    watchWith({ sessions: [makeSession({ rounds })] }),
  );

  expect(store.get(pastSessionsAtom)).toMatchObject([{ rounds }]);
});

it("a first launch reports nothing unreadable", async () => {
  expect((await launch(new FakeWatch())).store.get(someUnreadableAtom)).toBe(
    false,
  );
});

describe("one corrupt record", () => {
  it.each([
    ["templates", { side: "back" }],
    ["templates", { matchThreshold: 0.981 }],
    ["templates", { matchThreshold: 0.849 }],
    ["templates", { gravityMean: [0, 0, 0] }],
    ["templates", { gravityMean: [0, 1] }],
    ["templates", { gravityMean: [null, 0, 1] }],
    ["templates", { falseCount: -1 }],
    ["sessions", { state: "asleep" }],
    ["sessions", { plannedRounds: 7 }],
    ["sessions", { startedAt: "yesterday" }],
    ["sessions", { startedAt: "2027-01-05T12:00:00+08" }],
    ["sessions", { rounds: [makeRound({ matchedSec: -5 })] }],
    ["events", { feedback: "maybe" }],
    ["events", { sessionId: "" }],
  ])("among %s, with %j, costs that record alone", async (entity, fault) => {
    const { atom, make } = LISTS[entity];
    const [first, last] = [make({ id: "first" }), make({ id: "last" })];

    const { store } = await launch(
      watchWith({ [entity]: [first, make(fault), last] }),
    );

    expect(store.get(atom)).toEqual([first, last]);
  });

  it.each([{ thresholdSec: 45 }, { rounds: 0 }, { locale: "fr" }])(
    "of settings, with %j, gives the defaults",
    async (settings) => {
      const { store } = await launch(watchWith({ settings }));

      expect(store.get(settingsAtom)).toEqual(DEFAULT_SETTINGS);
    },
  );
});

describe.each([
  '{"version":1,"rec',
  "",
  "null",
  "[]",
  '{"version":1,"records":7}',
])("a key that holds %j", (text) => {
  async function opened() {
    const watch = watchWith();
    watch.storage.items.set("sidelong.sessions", text);
    return (await launch(watch)).store;
  }

  it("costs no other key", async () => {
    expect((await opened()).get(templatesAtom)).toEqual([heldTemplate()]);
  });

  it("is reported as unreadable", async () => {
    expect((await opened()).get(someUnreadableAtom)).toBe(true);
  });
});

describe("a failed read", () => {
  function failingWatch() {
    const watch = watchWith();
    watch.storage.failsToRead = true;
    return watch;
  }

  it("is never followed by a write", async () => {
    const app = await launch(failingWatch());

    app.store.set(changeSettingsAtom, { disclaimerAccepted: true });
    await promisesSettled();

    expect(app.watch.storage.writes).toBe(0);
  });

  it("loses nothing once Retry works", async () => {
    const app = await launch(failingWatch());

    app.watch.storage.failsToRead = false;
    await app.data.retryLoad();

    expect(app.store.get(templatesAtom)).toEqual([heldTemplate()]);
  });

  it("is also what a later release's format counts as", async () => {
    const app = await launch(
      new FakeWatch({ "sidelong.events": '{"version":3,"rows":[]}' }),
    );

    expect(app.store.get(loadStatusAtom)).toBe("failed");
  });
});
