type StoredRecord = Record<string, unknown>;

/** Brings a format 1 record up to format 2. It is checked afterwards. */
export const FROM_FORMAT_1 = {
  settings: (settings: StoredRecord) => ({
    ...settings,
    quietWhenAsleep: true,
  }),
  templates: (template: StoredRecord) => template,
  sessions: (session: StoredRecord) => ({
    ...session,
    offWristSec: 0,
    silentSec: 0,
    restedSec: 0,
    pausedTooLong: false,
  }),
  events: (event: StoredRecord) => ({
    ...event,
    answered: event.feedback !== "none",
  }),
};
