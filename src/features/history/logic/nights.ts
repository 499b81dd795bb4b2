import { startOfNight } from "../../../core/calendar";
import type { Session } from "../../../models/Session";
import {
  isMostlyUnsensed,
  sumOver,
  totalOf,
} from "../../../models/sessionStats";

export interface Night {
  began: Date;
  /** Null for a night with no session, or one that went mostly unsensed. */
  matchedSec: number | null;
}

/** Seven nights, oldest first. With `weeksAgo` at 0, the last is the one that `now` is in. */
export function weekOfNights(
  sessions: Session[],
  now: Date,
  weeksAgo: number,
): Night[] {
  const dated = sessions.map((session) => ({
    session,
    nightMs: startOfNight(new Date(session.startedAt)).getTime(),
  }));
  return [6, 5, 4, 3, 2, 1, 0].map((nightsAgo) => {
    const began = startOfNight(now, weeksAgo * 7 + nightsAgo);
    const own = dated.filter(({ nightMs }) => nightMs === began.getTime());
    return { began, matchedSec: matchedIn(own.map(({ session }) => session)) };
  });
}

/** Gaps are left out, since they are not zeros. */
export function averageOf(nights: Night[]): number | null {
  const sensed = nights.flatMap(({ matchedSec }) => matchedSec ?? []);
  return sensed.length > 0
    ? sensed.reduce((sum, seconds) => sum + seconds) / sensed.length
    : null;
}

function matchedIn(sessions: Session[]): number | null {
  const total = (stat: "elapsedSec" | "matchedSec") =>
    sumOver(sessions, (session) => totalOf(session, stat));
  return total("elapsedSec") === 0 || isMostlyUnsensed(sessions)
    ? null
    : total("matchedSec");
}
