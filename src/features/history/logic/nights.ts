import { startOfNight } from "../../../core/calendar";
import type { Session } from "../../../models/Session";
import {
  isMostlyUnsensed,
  sumOver,
  totalOf,
} from "../../../models/sessionStats";

/** A session that was started by a slip is no perfect night. */
const SHORTEST_NIGHT_SEC = 60;

export interface Night {
  began: Date;
  /** Null for a night with no session, or one that went mostly unsensed. */
  matchedSec: number | null;
}

/** Seven nights, oldest first. Before midnight, tonight is one only once it has a session. */
export function weekOfNights(
  sessions: Session[],
  now: Date,
  weeksAgo: number,
): Night[] {
  const dated = sessions.map((session) => ({
    session,
    nightMs: startOfNight(new Date(session.startedAt)).getTime(),
  }));
  const tonightMs = startOfNight(now).getTime();
  const isTonightToCome =
    now.getHours() >= 12 && !dated.some(({ nightMs }) => nightMs === tonightMs);
  const latest = weeksAgo * 7 + (isTonightToCome ? 1 : 0);

  return [6, 5, 4, 3, 2, 1, 0].map((nightsAgo) => {
    const began = startOfNight(now, latest + nightsAgo);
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
  return total("elapsedSec") < SHORTEST_NIGHT_SEC || isMostlyUnsensed(sessions)
    ? null
    : total("matchedSec");
}
