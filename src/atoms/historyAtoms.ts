import { atom } from "jotai";

import { eventsOfSessions, MAX_SESSIONS } from "../core/storage/retention";
import type { ReminderEvent } from "../models/ReminderEvent";
import type { PastSession, Session } from "../models/Session";
import { someUnreadableAtom } from "./storageStatusAtoms";

/** In the order they began, whatever the wall clock said. */
export const pastSessionsAtom = atom<PastSession[]>([]);

/** The live session as a new process would find it: some seconds behind. */
export const checkpointAtom = atom<Session | null>(null);

export const eventsAtom = atom<ReminderEvent[]>([]);

export const hasLiveSessionAtom = atom((get) => get(checkpointAtom) !== null);

export const firstCheckpointAtom = atom(null, (get, set, session: Session) => {
  set(checkpointAtom, session);
  if (get(pastSessionsAtom).length >= MAX_SESSIONS) {
    const kept = get(pastSessionsAtom).slice(1 - MAX_SESSIONS);
    set(pastSessionsAtom, kept);
    set(eventsAtom, eventsOfSessions(get(eventsAtom), kept));
  }
});

export const moveToHistoryAtom = atom(
  null,
  (get, set, session: PastSession) => {
    set(checkpointAtom, null);
    set(pastSessionsAtom, [...get(pastSessionsAtom), session]);
  },
);

export const markSummarySeenAtom = atom(null, (get, set, sessionId: string) => {
  set(
    pastSessionsAtom,
    get(pastSessionsAtom).map((session) =>
      session.id === sessionId ? { ...session, summarySeen: true } : session,
    ),
  );
});

export const clearHistoryAtom = atom(null, (get, set) => {
  const liveId = get(checkpointAtom)?.id;
  set(pastSessionsAtom, []);
  set(
    eventsAtom,
    get(eventsAtom).filter(({ sessionId }) => sessionId === liveId),
  );
  set(someUnreadableAtom, false);
});
