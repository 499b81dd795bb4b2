import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { pastSessionsAtom } from "../../../atoms/historyAtoms";
import { roundsCompleted } from "../../../models/sessionStats";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { Card } from "../../../ui/Card";
import { useDayAndTimeFormat } from "../../../ui/dateFormats";
import { ListScreen } from "../../../ui/ListScreen";
import { Stat } from "../../../ui/Stat";
import { SessionStats } from "../../session/components/SessionStats";
import { RoundsChart } from "../components/RoundsChart";

export function SessionDetailScreen({ route }: ScreenProps<"SessionDetail">) {
  const { t } = useTranslation();
  const dayAndTime = useDayAndTimeFormat();
  const session = useAtomValue(pastSessionsAtom).find(
    ({ id }) => id === route.params.sessionId,
  );
  if (!session) {
    return null;
  }

  return (
    <ListScreen title={dayAndTime(session.startedAt)}>
      <Card>
        <RoundsChart session={session} />
      </Card>
      <Card>
        <Stat
          label={t("stats.rounds")}
          value={`${roundsCompleted(session)}/${session.plannedRounds}`}
        />
        <SessionStats session={session} />
      </Card>
      <Caption>{t(`history.outcome.${session.state}`)}</Caption>
    </ListScreen>
  );
}
