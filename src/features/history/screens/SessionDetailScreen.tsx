import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { eventsAtom, pastSessionsAtom } from "../../../atoms/historyAtoms";
import {
  feedbackCount,
  gapsOf,
  perPlannedRound,
  roundsCompleted,
  totalOf,
} from "../../../models/sessionStats";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { useDurationFormat } from "../../../ui/durations";
import { ListScreen } from "../../../ui/ListScreen";
import { Stat } from "../../../ui/Stat";
import { RoundBar } from "../components/RoundBar";
import { fullScaleOf } from "../logic/chartScale";

export function SessionDetailScreen({ route }: ScreenProps<"SessionDetail">) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const duration = useDurationFormat();
  const events = useAtomValue(eventsAtom);
  const session = useAtomValue(pastSessionsAtom).find(
    ({ id }) => id === route.params.sessionId,
  );
  if (!session) {
    return null;
  }
  const rounds = perPlannedRound(session, "matchedSec");

  return (
    <ListScreen title={dayAndTime(session.startedAt)}>
      <Caption>{t("history.chart")}</Caption>
      {rounds.map((matchedSec, index) => (
        <RoundBar
          key={index}
          round={index + 1}
          matchedSec={matchedSec}
          fullScaleSec={fullScaleOf(rounds)}
        />
      ))}
      <Stat
        label={t("stats.matched")}
        value={duration(totalOf(session, "matchedSec"))}
        color="tertiary"
      />
      <Stat
        label={t("stats.length")}
        value={duration(totalOf(session, "elapsedSec"))}
      />
      {gapsOf(session).map((gap) => (
        <Stat
          key={gap}
          label={t(`gaps.${gap}`)}
          value={duration(session[gap])}
          color="primary"
        />
      ))}
      <Stat
        label={t("stats.rounds")}
        value={`${roundsCompleted(session)}/${session.plannedRounds}`}
      />
      <Stat
        label={t("stats.threshold")}
        value={duration(session.thresholdSec)}
      />
      <Stat
        label={t("stats.reminders")}
        value={totalOf(session, "reminders")}
      />
      <Stat
        label={t("stats.accurate")}
        value={feedbackCount(session, events, "accurate")}
        color="success"
      />
      <Stat
        label={t("stats.false")}
        value={feedbackCount(session, events, "false")}
        color="error"
      />
      <Caption>{t(`history.outcome.${session.state}`)}</Caption>
    </ListScreen>
  );
}
