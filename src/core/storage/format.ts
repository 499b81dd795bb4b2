import * as v from "valibot";

import { FROM_FORMAT_1 } from "./migrations";

const FORMAT_VERSION = 2;

export const ENTITY_KEYS = {
  settings: "sidelong.settings",
  templates: "sidelong.templates",
  sessions: "sidelong.sessions",
  events: "sidelong.events",
};

export type Entity = keyof typeof ENTITY_KEYS;
export const ENTITIES = Object.keys(ENTITY_KEYS) as Entity[];

const newerFormat = v.object({
  version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});
const knownFormat = v.object({
  version: v.picklist([1, FORMAT_VERSION]),
  records: v.array(v.unknown()),
});

export function encodeRecords(records: unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}

/**
 * The records under a key that fit the schema. Throws on a later release's
 * format: that data is sound, and must not be dropped and written over.
 */
export function decodeRecords<T>(
  entity: Entity,
  text: string | null,
  schema: v.GenericSchema<unknown, T>,
): { records: T[]; someUnreadable: boolean } {
  if (text === null) {
    return { records: [], someUnreadable: false };
  }
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson()), text).output;
  if (v.is(knownFormat, stored)) {
    const records = stored.records.flatMap((record) => {
      const current =
        stored.version === 1 ? FROM_FORMAT_1[entity](Object(record)) : record;
      const result = v.safeParse(schema, current);
      return result.success ? [result.output] : [];
    });
    return { records, someUnreadable: records.length < stored.records.length };
  }
  if (v.is(newerFormat, stored)) {
    throw new Error(`Format ${stored.version} needs a later release.`);
  }
  return { records: [], someUnreadable: true };
}
