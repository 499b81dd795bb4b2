import type { ReminderEvent, Verdict } from "./ReminderEvent";
import type { RoundStat, Session } from "./Session";

type Stat = Exclude<keyof RoundStat, "index">;

/** The round that the next second belongs to. It starts as the last one ends. */
export function currentRound({ rounds, roundTargetSec }: Session): RoundStat {
  const last = rounds.at(-1);
  return last && last.elapsedSec < roundTargetSec
    ? last
    : { index: rounds.length, elapsedSec: 0, matchedSec: 0, reminders: 0 };
}

export function roundsCompleted({ rounds, roundTargetSec }: Session): number {
  return rounds.filter((round) => round.elapsedSec === roundTargetSec).length;
}

export function totalOf({ rounds }: Session, stat: Stat): number {
  return rounds.reduce((sum, round) => sum + round[stat], 0);
}

export function secondsLeft(session: Session): number {
  return (
    session.plannedRounds * session.roundTargetSec -
    totalOf(session, "elapsedSec")
  );
}

/** One value a planned round, or null for a round that never ran. */
export function perPlannedRound(
  { rounds, plannedRounds }: Session,
  stat: Stat,
) {
  return Array.from(
    { length: plannedRounds },
    (_, index) => rounds[index]?.[stat] ?? null,
  );
}

export function unsensedSec({ offWristSec, silentSec }: Session): number {
  return offWristSec + silentSec;
}

export function sumOver(
  sessions: Session[],
  valueOf: (session: Session) => number,
): number {
  return sessions.reduce((sum, session) => sum + valueOf(session), 0);
}

/** Whether over half of their time went unsensed, so that their zeros mean nothing. */
export function isMostlyUnsensed(sessions: Session[]): boolean {
  return (
    sumOver(sessions, unsensedSec) >
    sumOver(sessions, (session) => totalOf(session, "elapsedSec")) / 2
  );
}

/** The ways in which a session can be unable to match. */
const GAPS = ["offWristSec", "silentSec", "restedSec"] as const;
export type Gap = (typeof GAPS)[number];

/** Those that are worth a mention: a minute or more. */
export function gapsOf(session: Session) {
  return GAPS.filter((gap) => session[gap] >= 60);
}

export function feedbackCount(
  session: Session,
  events: ReminderEvent[],
  verdict: Verdict,
): number {
  return events.filter(
    ({ sessionId, feedback }) =>
      sessionId === session.id && feedback === verdict,
  ).length;
}
