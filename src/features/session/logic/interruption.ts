import {
  MAX_PAUSE_SEC,
  type PastSession,
  type Session,
} from "../../../models/Session";
import { closeRecord, type LiveSession } from "./liveSession";

const MAX_STALL_MS = 30_000;

/** Closes a session that stalled, or stood paused, for too long. */
export function closeIfStale(
  live: LiveSession,
  now: number,
): PastSession | null {
  return closeIfIdle(live.record, now - live.lastActive);
}

/**
 * Closes a session whose process died. The monotonic clock may have restarted
 * since, so here the wall clock tells how long it stood paused.
 */
export function closeOrphan(record: Session, wallTimeMs: number): PastSession {
  const idleMs = wallTimeMs - Date.parse(record.lastActiveAt);
  return closeIfIdle(record, idleMs) ?? closeRecord(record, "interrupted");
}

/** How long until a session is stale, if no tick or command comes first. */
export function msUntilStale(live: LiveSession, now: number): number {
  return live.lastActive + longestIdleMs(live.record) + 1 - now;
}

function longestIdleMs({ state }: Session): number {
  return state === "paused" ? MAX_PAUSE_SEC * 1000 : MAX_STALL_MS;
}

function closeIfIdle(record: Session, idleMs: number) {
  if (idleMs <= longestIdleMs(record)) {
    return null;
  }
  return record.state === "paused"
    ? closeRecord({ ...record, pausedTooLong: true }, "ended_early")
    : closeRecord(record, "interrupted");
}
