import { type Backlog, NO_BACKLOG } from "../../../core/motion/backlog";
import type { Vector } from "../../../models/MotionWindow";
import {
  type PastSession,
  ROUND_TARGET_SEC,
  type Session,
} from "../../../models/Session";
import type { Settings } from "../../../models/Settings";
import { type Missed, NOTHING_MISSED } from "./missedPose";
import { AWAKE, type Rest } from "./rest";
import { FRESH_TIMER, type Timer } from "./timer";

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
  backlog: Backlog;
  missed: Missed;
  /** How the wrist lay at each reminder, by the reminder's id. */
  directions: Record<string, Vector>;
  /** The directions that "False alarm" has noted. */
  hushed: Vector[];
  rest: Rest;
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
      offWristSec: 0,
      silentSec: 0,
      restedSec: 0,
      pausedTooLong: false,
      summarySeen: false,
    },
    timer: FRESH_TIMER,
    backlog: NO_BACKLOG,
    missed: NOTHING_MISSED,
    directions: {},
    hushed: [],
    rest: AWAKE,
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

/** Ends a session at its last known moment. */
export function closeRecord(
  record: Session,
  state: PastSession["state"],
): PastSession {
  return { ...record, state, endedAt: record.lastActiveAt };
}
