import { type Atom, atom } from "jotai";
import type { GenericSchema } from "valibot";

import type { Timeouts } from "../core/platform/timeouts";
import type { KeyValueStorage } from "../core/platform/types";
import {
  decodeRecords,
  ENTITIES,
  type Entity,
  ENTITY_KEYS,
} from "../core/storage/format";
import { createWriter } from "../core/storage/writer";
import { postureTemplateSchema } from "../models/PostureTemplate";
import { reminderEventSchema } from "../models/ReminderEvent";
import { isLive, isPast, sessionSchema } from "../models/Session";
import { DEFAULT_SETTINGS, settingsSchema } from "../models/Settings";
import {
  checkpointAtom,
  clearHistoryAtom,
  eventsAtom,
  pastSessionsAtom,
} from "./historyAtoms";
import { settingsAtom } from "./settingsAtoms";
import {
  loadStatusAtom,
  someUnreadableAtom,
  writeFailureAtom,
} from "./storageStatusAtoms";
import type { Store } from "./store";
import { templatesAtom } from "./templateAtoms";

const READ_LIMIT_MS = 10_000;

const RECORD_ATOMS: Record<Entity, Atom<unknown[]>> = {
  settings: atom((get) => [get(settingsAtom)]),
  templates: templatesAtom,
  sessions: atom((get) => {
    const past = get(pastSessionsAtom);
    const checkpoint = get(checkpointAtom);
    return checkpoint ? [...past, checkpoint] : past;
  }),
  events: eventsAtom,
};

export type Persistence = ReturnType<typeof createPersistence>;

/** Fills the four entities' atoms from storage, and saves each change to them. */
export function createPersistence(
  store: Store,
  storage: KeyValueStorage,
  timeouts: Timeouts,
) {
  const writer = createWriter({
    storage,
    timeouts,
    recordsOf: (entity) => store.get(RECORD_ATOMS[entity]),
    afterWrite: (failure) => store.set(writeFailureAtom, failure),
  });
  const isReady = () => store.get(loadStatusAtom) === "ready";

  for (const entity of ENTITIES) {
    store.sub(RECORD_ATOMS[entity], () => {
      // A store that was not read is not an empty one: never write over it.
      if (isReady()) {
        writer.changed(entity);
      }
    });
  }

  async function read<T>(entity: Entity, schema: GenericSchema<unknown, T>) {
    return decodeRecords(
      entity,
      await storage.getItem(ENTITY_KEYS[entity]),
      schema,
    );
  }

  /** Reads all keys or none, and resolves to whether the data is open. */
  async function load() {
    const reading = Promise.all([
      read("settings", settingsSchema),
      read("templates", postureTemplateSchema),
      read("sessions", sessionSchema),
      read("events", reminderEventSchema),
    ]);
    const entities = await timeouts
      .limit(reading, READ_LIMIT_MS)
      .catch(() => null);
    // Another Retry, or Delete all data, came first.
    if (isReady()) {
      return true;
    }
    if (!entities) {
      store.set(loadStatusAtom, "failed");
      return false;
    }
    const [settings, templates, sessions, events] = entities;
    store.set(settingsAtom, settings.records[0] ?? DEFAULT_SETTINGS);
    store.set(templatesAtom, templates.records);
    store.set(pastSessionsAtom, sessions.records.filter(isPast));
    store.set(checkpointAtom, sessions.records.find(isLive) ?? null);
    store.set(eventsAtom, events.records);
    store.set(
      someUnreadableAtom,
      entities.some((entity) => entity.someUnreadable),
    );
    store.set(loadStatusAtom, "ready");
    return true;
  }

  function wipe() {
    store.set(settingsAtom, DEFAULT_SETTINGS);
    store.set(templatesAtom, []);
    store.set(checkpointAtom, null);
    store.set(clearHistoryAtom);
    store.set(loadStatusAtom, "ready");
    writer.wipe();
  }

  return { load, wipe, flush: writer.flush, erased: writer.erased };
}
