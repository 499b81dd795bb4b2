import type { PastSession, Session } from "../../../models/Session";
import { closeRecord, type LiveSession } from "./liveSession";

const MAX_STALL_MS = 30_000;
const MAX_PAUSE_MS = 3_600_000;

/** Closes a session that stalled, or stood paused, for too long. */
export function closeIfStale(
  live: LiveSession,
  now: number,
): PastSession | null {
  const state = staleState(live.record, now - live.lastActive);
  return state && closeRecord(live.record, state);
}

/**
 * Closes a session whose process died. The monotonic clock may have restarted
 * since, so here the wall clock tells how long it stood paused.
 */
export function closeOrphan(record: Session, wallTimeMs: number): PastSession {
  const idleMs = wallTimeMs - Date.parse(record.lastActiveAt);
  return closeRecord(record, staleState(record, idleMs) ?? "interrupted");
}

function staleState({ state }: Session, idleMs: number) {
  if (state === "paused") {
    return idleMs > MAX_PAUSE_MS ? "ended_early" : null;
  }
  return idleMs > MAX_STALL_MS ? "interrupted" : null;
}
