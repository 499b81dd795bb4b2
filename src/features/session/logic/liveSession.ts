import {
  type PastSession,
  ROUND_TARGET_SEC,
  type Session,
} from "../../../models/Session";
import type { Settings } from "../../../models/Settings";
import { disarm, FRESH_TIMER, type Timer } from "./timer";

/** One instant on both clocks. Rules use `now`; `at` only labels records. */
export interface Moment {
  /** Monotonic time, in ms. */
  now: number;
  /** Wall time, as an ISO string. */
  at: string;
}

/** The stored record, and what only a living process knows beside it. */
export interface LiveSession {
  record: Session;
  timer: Timer;
  /** Monotonic time up to which elapsed seconds are counted. */
  countedTo: number;
  /** Monotonic time of the last tick, start, pause or resume. */
  lastActive: number;
}

export function beginSession(
  id: string,
  settings: Settings,
  { now, at }: Moment,
): LiveSession {
  return {
    record: {
      id,
      startedAt: at,
      endedAt: null,
      lastActiveAt: at,
      plannedRounds: settings.rounds,
      roundTargetSec: ROUND_TARGET_SEC,
      thresholdSec: settings.thresholdSec,
      state: "running",
      rounds: [],
      summarySeen: false,
    },
    timer: FRESH_TIMER,
    countedTo: now,
    lastActive: now,
  };
}

export function markActive(
  live: LiveSession,
  { now, at }: Moment,
): LiveSession {
  return {
    ...live,
    record: { ...live.record, lastActiveAt: at },
    lastActive: now,
  };
}

export function pauseSession(live: LiveSession, moment: Moment): LiveSession {
  return markActive(
    { ...live, record: { ...live.record, state: "paused" } },
    moment,
  );
}

export function resumeSession(live: LiveSession, moment: Moment): LiveSession {
  const record: Session = { ...live.record, state: "running" };
  return markActive(
    { ...live, record, timer: disarm(live.timer), countedTo: moment.now },
    moment,
  );
}

export function endEarly(live: LiveSession, moment: Moment): PastSession {
  return closeRecord(markActive(live, moment).record, "ended_early");
}

/** Ends a session at its last known moment. */
export function closeRecord(
  record: Session,
  state: PastSession["state"],
): PastSession {
  return { ...record, state, endedAt: record.lastActiveAt };
}
