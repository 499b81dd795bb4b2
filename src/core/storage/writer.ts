import { oneAtATime } from "../oneAtATime";
import type { Timeouts } from "../platform/timeouts";
import type { KeyValueStorage } from "../platform/types";
import { encodeRecords, ENTITIES, type Entity, ENTITY_KEYS } from "./format";

const WRITE_LIMIT_MS = 5000;
/** Longer, or storage that is only slow would be written to for ever. */
const RETRY_LIMIT_MS = 20_000;
const RETRY_STEP_MS = 5000;
const SLOWEST_RETRY_MS = 60_000;

export interface WriteFailure {
  /** How many writes in a row have failed. */
  tries: number;
  /** "erase" if storage still holds something that the wearer erased. */
  of: "save" | "erase";
}

interface Dependencies {
  storage: KeyValueStorage;
  timeouts: Timeouts;
  /** What an entity's key should hold now. */
  recordsOf(entity: Entity): unknown[];
  afterWrite(failure: WriteFailure | null): void;
}

/**
 * Brings storage up to date, one atomic write at a time. All that changed in
 * one turn goes in one write, and a write that fails is tried until it works.
 */
export function createWriter({
  storage,
  timeouts,
  recordsOf,
  afterWrite,
}: Dependencies) {
  const unsaved = new Set<Entity>();
  let isErasing = false;
  let isWiped = false;
  let failedTries = 0;
  let successes = 0;
  const flush = oneAtATime(writeUnsaved);
  const retry = timeouts.create(flush);

  function changed(entity: Entity) {
    isWiped = false;
    queue([entity]);
  }

  function erased(entities: Entity[]) {
    isErasing = true;
    queue(entities);
  }

  function wipe() {
    isWiped = true;
    erased(ENTITIES);
  }

  function queue(entities: Entity[]) {
    entities.forEach((entity) => unsaved.add(entity));
    flush();
  }

  /** Resolves to whether storage took it. */
  async function writeUnsaved() {
    if (unsaved.size === 0) {
      return true;
    }
    const entities = [...unsaved];
    const wasErasing = isErasing;
    unsaved.clear();
    isErasing = false;

    const written = write(entities);
    try {
      await timeouts.limit(
        written,
        failedTries === 0 ? WRITE_LIMIT_MS : RETRY_LIMIT_MS,
      );
      failedTries = 0;
      successes += 1;
      afterWrite(null);
      return true;
    } catch {
      entities.forEach((entity) => unsaved.add(entity));
      isErasing ||= wasErasing;
      failedTries += 1;
      afterWrite({ tries: failedTries, of: isErasing ? "erase" : "save" });
      retry.start(Math.min(failedTries * RETRY_STEP_MS, SLOWEST_RETRY_MS));
      repairIfItLandsLate(written, entities);
      return false;
    }
  }

  /** A write that was only slow may yet land on top of a newer one. */
  async function repairIfItLandsLate(
    written: Promise<void>,
    entities: Entity[],
  ) {
    const successesBefore = successes;
    const [{ status }] = await Promise.allSettled([written]);
    if (status === "fulfilled" && successes > successesBefore) {
      queue(entities);
    }
  }

  function write(entities: Entity[]) {
    return isWiped
      ? storage.removeMany(Object.values(ENTITY_KEYS))
      : storage.setMany(
          Object.fromEntries(
            entities.map((entity) => [
              ENTITY_KEYS[entity],
              encodeRecords(recordsOf(entity)),
            ]),
          ),
        );
  }

  return { changed, erased, wipe, flush };
}
