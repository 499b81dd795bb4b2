import type { RoundStat, Session } from "../../../models/Session";
import type { Judgement } from "./timer";

/** The round that the next second belongs to. It starts as the last one ends. */
export function currentRound({ rounds, roundTargetSec }: Session): RoundStat {
  const last = rounds.at(-1);
  return last && last.elapsedSec < roundTargetSec
    ? last
    : { index: rounds.length, elapsedSec: 0, matchedSec: 0, reminders: 0 };
}

export function addSecond(
  session: Session,
  { counted, remindOf }: Judgement,
): Session {
  const { index, elapsedSec, matchedSec, reminders } = currentRound(session);
  const round = {
    index,
    elapsedSec: elapsedSec + 1,
    matchedSec: counted ? matchedSec + 1 : matchedSec,
    reminders: remindOf ? reminders + 1 : reminders,
  };
  return { ...session, rounds: [...session.rounds.slice(0, index), round] };
}

export function roundsCompleted({ rounds, roundTargetSec }: Session): number {
  return rounds.filter((round) => round.elapsedSec === roundTargetSec).length;
}

export function totalOf(
  { rounds }: Session,
  stat: Exclude<keyof RoundStat, "index">,
): number {
  return rounds.reduce((sum, round) => sum + round[stat], 0);
}

export function secondsLeft(session: Session): number {
  return (
    session.plannedRounds * session.roundTargetSec -
    totalOf(session, "elapsedSec")
  );
}
