import { FakeWatch } from "../../../dev/watch.fake";
import { eventsAtom, pastSessionsAtom } from "../../../src/atoms/historyAtoms";
import {
  changeSettingsAtom,
  settingsAtom,
} from "../../../src/atoms/settingsAtoms";
import { templatesAtom } from "../../../src/atoms/templateAtoms";
import format1 from "../../fixtures/format-1.json";
import format2 from "../../fixtures/format-2.json";
import { times } from "../../support/builders";
import { launch, promisesSettled } from "../../support/launch";

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

const launchOn = (fixture) =>
  launch(new FakeWatch(mapValues(fixture, (value) => JSON.stringify(value))));

const recordsIn = ({ store }) => ({
  "sidelong.settings": [store.get(settingsAtom)],
  "sidelong.templates": store.get(templatesAtom),
  "sidelong.sessions": store.get(pastSessionsAtom),
  "sidelong.events": store.get(eventsAtom),
});

it.each([
  [1, format1],
  [2, format2],
])("data stored in format %i opens whole", async (_, fixture) => {
  expect(recordsIn(await launchOn(fixture))).toMatchObject(
    mapValues(fixture, ({ records }) => records),
  );
});

describe("a wearer who upgrades from format 1", () => {
  it("has Quiet when asleep on", async () => {
    const { store } = await launchOn(format1);

    expect(store.get(settingsAtom).quietWhenAsleep).toBe(true);
  });

  it("has sessions that claim no unsensed time, rest or long pause", async () => {
    const { store } = await launchOn(format1);

    expect(store.get(pastSessionsAtom)).toMatchObject(
      times(3, {
        offWristSec: 0,
        silentSec: 0,
        restedSec: 0,
        pausedTooLong: false,
      }),
    );
  });

  it("has answered the reminders that have feedback", async () => {
    const { store } = await launchOn(format1);

    expect(store.get(eventsAtom).map(({ answered }) => answered)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it("loses nothing while only some keys are in format 2", async () => {
    const app = await launchOn(format1);

    app.store.set(changeSettingsAtom, { rounds: 5 });
    await promisesSettled();

    expect(recordsIn(await launch(app.killed()))).toEqual(recordsIn(app));
  });

  it("loses only the record that is corrupt", async () => {
    const { records } = format1["sidelong.events"];

    const { store } = await launchOn({
      "sidelong.events": { version: 1, records: [null, ...records] },
    });

    expect(store.get(eventsAtom)).toMatchObject(records);
  });
});
