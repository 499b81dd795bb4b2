import type { ReminderEvent } from "../../models/ReminderEvent";
import type { Session } from "../../models/Session";

export const MAX_SESSIONS = 100;

/** Android cannot read back a value over about 2 MB; these stay under 1 MB. */
export const MAX_EVENTS = 4000;

/** Adds an event. At the limit the oldest goes, an unanswered one first. */
export function withEvent(
  events: ReminderEvent[],
  added: ReminderEvent,
): ReminderEvent[] {
  const kept = events.slice();
  while (kept.length >= MAX_EVENTS) {
    const unanswered = kept.findIndex(({ feedback }) => feedback === "none");
    kept.splice(unanswered === -1 ? 0 : unanswered, 1);
  }
  return kept.concat(added);
}

export function eventsOfSessions(
  events: ReminderEvent[],
  sessions: Session[],
): ReminderEvent[] {
  const ids = new Set(sessions.map(({ id }) => id));
  return events.filter(({ sessionId }) => ids.has(sessionId));
}
