import { type Atom, atom } from "jotai";
import type { GenericSchema } from "valibot";

import type { KeyValueStorage } from "../core/platform/types";
import { decodeRecords, ENTITY_KEYS } from "../core/storage/format";
import { createWriter } from "../core/storage/writer";
import { postureTemplateSchema } from "../models/PostureTemplate";
import { reminderEventSchema } from "../models/ReminderEvent";
import { isLive, isPast, sessionSchema } from "../models/Session";
import { DEFAULT_SETTINGS, settingsSchema } from "../models/Settings";
import { checkpointAtom, eventsAtom, pastSessionsAtom } from "./historyAtoms";
import { settingsAtom } from "./settingsAtoms";
import { failedSavesAtom, someUnreadableAtom } from "./storageStatusAtoms";
import type { Store } from "./store";
import { templatesAtom } from "./templateAtoms";

const settingsAsListAtom = atom((get) => [get(settingsAtom)]);
const sessionsAtom = atom((get) => {
  const past = get(pastSessionsAtom);
  const checkpoint = get(checkpointAtom);
  return checkpoint ? [...past, checkpoint] : past;
});

export type Persistence = ReturnType<typeof createPersistence>;

/** Fills the four entities' atoms from storage, and saves each change to them. */
export function createPersistence(store: Store, storage: KeyValueStorage) {
  const writer = createWriter(storage, (allSaved) =>
    store.set(failedSavesAtom, (failures) => (allSaved ? 0 : failures + 1)),
  );
  // A store that was not read is not an empty one: never write over it.
  let mayWrite = false;

  saveOnChange(ENTITY_KEYS.settings, settingsAsListAtom);
  saveOnChange(ENTITY_KEYS.templates, templatesAtom);
  saveOnChange(ENTITY_KEYS.sessions, sessionsAtom);
  saveOnChange(ENTITY_KEYS.events, eventsAtom);

  function saveOnChange(key: string, recordsAtom: Atom<unknown[]>) {
    store.sub(recordsAtom, () => {
      if (mayWrite) {
        writer.save(key, store.get(recordsAtom));
      }
    });
  }

  async function read<T>(key: string, schema: GenericSchema<unknown, T>) {
    return decodeRecords(await storage.getItem(key), schema);
  }

  /** Rejects, having changed nothing, if any key cannot be read. */
  async function load() {
    const entities = await Promise.all([
      read(ENTITY_KEYS.settings, settingsSchema),
      read(ENTITY_KEYS.templates, postureTemplateSchema),
      read(ENTITY_KEYS.sessions, sessionSchema),
      read(ENTITY_KEYS.events, reminderEventSchema),
    ]);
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
    mayWrite = true;
  }

  function wipe() {
    store.set(settingsAtom, DEFAULT_SETTINGS);
    store.set(templatesAtom, []);
    store.set(pastSessionsAtom, []);
    store.set(checkpointAtom, null);
    store.set(eventsAtom, []);
    store.set(someUnreadableAtom, false);
    // Each removal replaces whatever still waits to be written to its key.
    Object.values(ENTITY_KEYS).forEach(writer.remove);
    mayWrite = true;
  }

  return {
    load,
    wipe,
    retryFailedWrites: writer.retry,
    settled: writer.settled,
  };
}
