import { useTranslation } from "react-i18next";

import type { PastSession } from "../../../models/Session";
import { totalOf } from "../../../models/sessionStats";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { useDurationFormat } from "../../../ui/durations";
import { Row } from "../../../ui/Row";

const OUTCOME_COLORS = {
  completed: "success",
  ended_early: "primary",
  interrupted: "error",
} as const;

interface Props {
  session: PastSession;
  onPress: () => void;
}

export function SessionRow({ session, onPress }: Props) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const duration = useDurationFormat();

  return (
    <Row
      title={dayAndTime(session.startedAt)}
      detail={t(`history.outcome.${session.state}`)}
      detailColor={OUTCOME_COLORS[session.state]}
      footnote={t("summary.matchedFor", {
        time: duration(totalOf(session, "matchedSec")),
      })}
      onPress={onPress}
    />
  );
}
