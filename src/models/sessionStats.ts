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

/** One value a planned round, with 0 for those that were not reached. */
export function perPlannedRound(
  { rounds, plannedRounds }: Session,
  stat: Stat,
): number[] {
  return Array.from(
    { length: plannedRounds },
    (_, index) => rounds[index]?.[stat] ?? 0,
  );
}
