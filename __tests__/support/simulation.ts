import fc from "fast-check";

import { packSamples } from "../../dev/monitorModule.fake";
import { startRuntime } from "../../src/app/startRuntime";
import {
  checkpointAtom,
  eventsAtom,
  pastSessionsAtom,
} from "../../src/atoms/historyAtoms";
import { waitingReminderAtom } from "../../src/atoms/reminderAtoms";
import { writeFailureAtom } from "../../src/atoms/storageStatusAtoms";
import { templatesAtom } from "../../src/atoms/templateAtoms";
import { answerUrl } from "../../src/core/platform/wear/answerLinks";
import { VIBRATIONS } from "../../src/core/platform/wear/vibrations";
import { ENTITY_KEYS } from "../../src/core/storage/format";
import { ANSWERS } from "../../src/models/ReminderEvent";
import { makeSample, numbered } from "./builders";
import { never, promisesSettled, watchWith } from "./launch";
import { wearWatch } from "./wearWatch";

const SLOT = { side: "right", hand: "left" };
const ignore = () => {};

/** What each faulty part can do with a call. */
const FAULTS = ["works", "works", "fails", "hangs"];

/**
 * The real services and Wear adapters over faulty native modules. Storage, the
 * clock and the faults outlive each process.
 */
class Simulation {
  fakes = watchWith({ settings: { rounds: 1, alertStyle: "notification" } });
  faults = { storage: "works", service: "works", notification: "works" };
  hungCalls = [];
  wrist = { x: 8, z: 6 };
  reminders = new Set();
  buzzes = 0;
  /** The ids of records that the app has reported as saved, and as erased. */
  saved = new Set();
  erased = new Set();
  erasing = [];

  async startProcess() {
    const through = async (part) => {
      if (this.faults[part] === "fails") {
        throw new Error(`The ${part} failed.`);
      }
      if (this.faults[part] === "hangs") {
        await new Promise((resolve) => this.hungCalls.push(resolve));
      }
    };
    const alerts = {
      pulse: (vibration) =>
        (this.buzzes += vibration === VIBRATIONS.reminder ? 1 : 0),
      // One that hangs is cancelled, and so never buzzes.
      show: async ({ vibrate }) => {
        await (this.faults.notification === "hangs"
          ? never()
          : through("notification"));
        this.buzzes += vibrate ? 1 : 0;
      },
    };
    this.wear = wearWatch({ alerts, fakes: this.fakes });
    this.fakes.storage.beforeChange = () => through("storage");
    this.monitor.beforeStart = () => through("service");
    this.app = startRuntime(this.wear.watch);
    this.app.store.sub(waitingReminderAtom, () => this.noteReminder());
    await promisesSettled();
  }

  get monitor() {
    return this.wear.modules.monitor;
  }

  get = (source) => this.app.store.get(source);

  stored = (entity) =>
    JSON.parse(this.fakes.storage.items.get(ENTITY_KEYS[entity]) ?? "{}")
      .records ?? [];

  /** The ids of all the records that the app shows. */
  shown = () =>
    [templatesAtom, pastSessionsAtom, checkpointAtom, eventsAtom]
      .flatMap((source) => this.get(source) ?? [])
      .map(({ id }) => id);

  noteReminder() {
    const waiting = this.get(waitingReminderAtom);
    if (waiting) {
      this.reminders.add(waiting.id);
    }
  }

  /** With no write under way or failed, what the app shows is a promise. */
  notePromises() {
    if (this.hungCalls.length === 0 && !this.get(writeFailureAtom)) {
      this.shown().forEach((id) => this.saved.add(id));
      this.erasing.splice(0).forEach((id) => this.erased.add(id));
    }
  }

  erase(action) {
    const before = this.shown();
    action();
    const gone = before.filter((id) => !this.shown().includes(id));
    gone.forEach((id) => this.saved.delete(id));
    this.erasing.push(...gone);
  }

  async pass(seconds) {
    const { device } = this.fakes;
    for (let second = 0; second < seconds; second++) {
      const samples = numbered(10, (index) =>
        makeSample(device.now() + index * 100, this.wrist),
      );
      device.clockMs += 1000;
      this.monitor.emitSecond({
        now: device.now(),
        resumed: device.inFront,
        interactive: device.inFront,
        samples: packSamples(samples),
      });
      if (device.inFront) {
        jest.advanceTimersByTime(1000);
      }
      await promisesSettled();
    }
  }

  bringToFront(inFront) {
    this.fakes.device.inFront = inFront;
    this.wear.emit("change", inFront ? "active" : "background");
  }

  /** Gives whatever is under way the time to finish or time out. */
  async settle() {
    this.wrist = { z: 0 };
    this.bringToFront(true);
    await this.pass(25);
  }

  /** Storage works again, and the calls that hung land in the worst order. */
  recover() {
    this.faults.storage = "works";
    this.hungCalls
      .splice(0)
      .reverse()
      .forEach((answer) => answer());
  }

  async kill() {
    this.hungCalls = [];
    this.erasing = [];
    jest.clearAllTimers();
    await this.startProcess();
  }
}

/** Each command, with the values that it can be given. */
const COMMANDS = {
  pass: [
    (sim, seconds) => sim.pass(seconds),
    [1, 4, 12, 12, 12, 12, 30, 30, 30, 70],
  ],
  session: [
    (sim, command) => {
      sim.app.session[command]()?.catch(ignore);
    },
    ["start", "start", "start", "start", "pause", "resume", "end"],
  ],
  capture: [
    (sim) => {
      sim.app.training.start(SLOT).catch(ignore);
    },
    [null],
  ],
  training: [
    (sim, command) => sim.app.training[command](),
    ["save", "discard"],
  ],
  answer: [
    (sim, given) =>
      sim.wear.emit("url", {
        url: answerUrl([...sim.reminders].at(-1), given),
      }),
    ANSWERS,
  ],
  erase: [
    (sim, command) => sim.erase(() => sim.app.data[command]("template-1")),
    ["clearHistory", "deleteAll", "deleteTemplate", "resetModel"],
  ],
  wrist: [
    (sim, wrist) => (sim.wrist = wrist),
    [{ x: 8, z: 6 }, { x: 8, z: 6 }, { z: -9.8 }, { z: 0 }],
  ],
  inFront: [(sim, inFront) => sim.bringToFront(inFront), [true, false]],
  storage: [(sim, fault) => (sim.faults.storage = fault), FAULTS],
  service: [(sim, fault) => (sim.faults.service = fault), FAULTS],
  notification: [(sim, fault) => (sim.faults.notification = fault), FAULTS],
  recover: [(sim) => sim.recover(), [null, null]],
  kill: [(sim) => sim.kill(), [null, null]],
};

const STEPS = Object.entries(COMMANDS).flatMap(([name, [, values]]) =>
  values.map((value) => [name, value]),
);

/** Plays seeded random nights, with `afterEachStep` and `atRest` as their checks. */
export function forAnyNight({
  afterEachStep = ignore,
  atRest = ignore,
  without = "",
}) {
  const step = fc.constantFrom(...STEPS.filter(([name]) => name !== without));
  const holds = fc.asyncProperty(
    fc.array(step, { maxLength: 80, size: "max" }),
    async (steps) => {
      jest.clearAllTimers();
      const sim = new Simulation();
      await sim.startProcess();
      for (const [name, value] of steps) {
        const [run] = COMMANDS[name];
        await run(sim, value);
        await promisesSettled();
        afterEachStep(sim);
        sim.notePromises();
      }
      await sim.settle();
      atRest(sim);
    },
  );
  return fc.assert(holds, {
    seed: 1,
  });
}
