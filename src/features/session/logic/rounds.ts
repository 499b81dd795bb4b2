import type { Session } from "../../../models/Session";
import { currentRound } from "../../../models/sessionStats";
import type { Judgement } from "./timer";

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
