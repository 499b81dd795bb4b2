import type { RoundStat, Session } from "../../../models/Session";
import { currentRound, totalOf } from "../../../models/sessionStats";

/** Runs the round clock on. Each round starts as the last one ends. */
export function addElapsed(session: Session, seconds: number): Session {
  let after = session;
  for (let second = 0; second < seconds; second++) {
    const round = currentRound(after);
    after = withRound(after, { ...round, elapsedSec: round.elapsedSec + 1 });
  }
  return after;
}

/** Counts a matched second in the round that it elapsed in, `lateSec` ago. */
export function addMatched(
  session: Session,
  lateSec: number,
  reminds: boolean,
): Session {
  const second = totalOf(session, "elapsedSec") - lateSec;
  const index = Math.ceil(second / session.roundTargetSec) - 1;
  return {
    ...session,
    rounds: session.rounds.map((round) =>
      round.index === index
        ? {
            ...round,
            matchedSec: round.matchedSec + 1,
            reminders: round.reminders + (reminds ? 1 : 0),
          }
        : round,
    ),
  };
}

function withRound(session: Session, round: RoundStat): Session {
  return {
    ...session,
    rounds: [...session.rounds.slice(0, round.index), round],
  };
}
