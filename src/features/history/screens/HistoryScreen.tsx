import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { clockAtom } from "../../../atoms/clockAtom";
import { pastSessionsAtom } from "../../../atoms/historyAtoms";
import {
  someUnreadableAtom,
  writeFailureAtom,
} from "../../../atoms/storageStatusAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { PastSession } from "../../../models/Session";
import { gapsOf } from "../../../models/sessionStats";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { useGapFormat } from "../../../ui/durations";
import { ListScreen } from "../../../ui/ListScreen";
import { MessageScreen } from "../../../ui/MessageScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";
import { NightsChart } from "../components/NightsChart";
import { SessionRow } from "../components/SessionRow";
import { WeekAverage } from "../components/WeekAverage";
import { averageOf, weekOfNights } from "../logic/nights";

// A short first page opens at once, and keeps "Clear history" within reach.
const FIRST_PAGE = 7;
const NEXT_PAGES = 31;

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation();
  const describeGap = useGapFormat();
  const sessions = useAtomValue(pastSessionsAtom);
  const templates = useAtomValue(templatesAtom);
  const someUnreadable = useAtomValue(someUnreadableAtom);
  const failure = useAtomValue(writeFailureAtom);
  const now = new Date(useAtomValue(clockAtom));
  const [shown, setShown] = useState(FIRST_PAGE);
  const hasSessions = sessions.length > 0;

  if (!hasSessions && templates.length === 0 && !someUnreadable && !failure) {
    return (
      <MessageScreen
        icon="night"
        title={t("history.empty")}
        detail={t("history.emptyHint")}
      />
    );
  }

  const week = weekOfNights(sessions, now, 0);
  const feedback = t("diagnostics.feedback", {
    accurate: templates.reduce(
      (sum, { accurateCount }) => sum + accurateCount,
      0,
    ),
    falseAlarms: templates.reduce((sum, { falseCount }) => sum + falseCount, 0),
  });

  // With its gaps inside, a row could grow too tall for a round screen.
  const itemsOf = (session: PastSession) => [
    <SessionRow
      key={session.id}
      session={session}
      onPress={() =>
        navigation.navigate("SessionDetail", { sessionId: session.id })
      }
    />,
    ...gapsOf(session).map((gap) => (
      <Caption key={`${session.id} ${gap}`} color="primary">
        {describeGap(session, gap)}
      </Caption>
    )),
  ];

  return (
    <ListScreen title={t("history.title")}>
      {someUnreadable && <Note icon="alert">{t("history.unreadable")}</Note>}
      {!hasSessions && <Caption>{t("history.empty")}</Caption>}
      {hasSessions && (
        <WeekAverage
          averageSec={averageOf(week)}
          weekBeforeSec={averageOf(weekOfNights(sessions, now, 1))}
        />
      )}
      {hasSessions && <NightsChart nights={week} />}
      <Row
        icon="tune"
        title={t("diagnostics.title")}
        detail={feedback}
        onPress={() => navigation.navigate("Diagnostics")}
      />
      {sessions.slice(-shown).reverse().flatMap(itemsOf)}
      {sessions.length > shown && (
        <Row
          icon="more"
          title={t("history.showOlder")}
          onPress={() => setShown(shown + NEXT_PAGES)}
        />
      )}
      {(hasSessions || someUnreadable) && (
        <Row
          destructive
          icon="delete"
          title={t("history.clear")}
          onPress={() => navigation.navigate("ClearHistory")}
        />
      )}
    </ListScreen>
  );
}
