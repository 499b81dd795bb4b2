import { atom } from "jotai";
import { selectAtom } from "jotai/utils";

import { eventsOfSessions, MAX_SESSIONS } from "../core/storage/retention";
import type { ReminderEvent } from "../models/ReminderEvent";
import {
  isLive,
  isPast,
  type PastSession,
  type Session,
} from "../models/Session";
import { shownAtom } from "./shownAtom";
import { someUnreadableAtom } from "./storageStatusAtoms";

/** In the order they began, whatever the wall clock said. A live one is last. */
export const sessionsAtom = atom<Session[]>([]);

export const eventsAtom = atom<ReminderEvent[]>([]);
export const shownEventsAtom = shownAtom(eventsAtom);

export const hasLiveSessionAtom = atom((get) => get(sessionsAtom).some(isLive));
export const shownHasLiveSessionAtom = shownAtom(hasLiveSessionAtom);

/** Stays the same list when only the live session is saved. */
export const shownPastSessionsAtom = shownAtom(
  selectAtom(sessionsAtom, (sessions, before: PastSession[] = []) => {
    const past = sessions.filter(isPast);
    const isSame =
      past.length === before.length &&
      past.every((session, index) => session === before[index]);
    return isSame ? before : past;
  }),
);

export const addSessionAtom = atom(null, (get, set, session: Session) => {
  const sessions = [...get(sessionsAtom), session];
  const kept = sessions.slice(-MAX_SESSIONS);
  set(sessionsAtom, kept);
  if (kept.length < sessions.length) {
    set(eventsAtom, eventsOfSessions(get(eventsAtom), kept));
  }
});

export const changeSessionAtom = atom(
  null,
  (get, set, change: Partial<Session> & Pick<Session, "id">) => {
    set(
      sessionsAtom,
      get(sessionsAtom).map((session) =>
        session.id === change.id ? { ...session, ...change } : session,
      ),
    );
  },
);

export const clearHistoryAtom = atom(null, (get, set) => {
  const live = get(sessionsAtom).filter(isLive);
  set(sessionsAtom, live);
  set(eventsAtom, eventsOfSessions(get(eventsAtom), live));
  set(someUnreadableAtom, false);
});
