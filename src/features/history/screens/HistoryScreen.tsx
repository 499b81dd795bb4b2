import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { pastSessionsAtom } from "../../../atoms/historyAtoms";
import { someUnreadableAtom } from "../../../atoms/storageStatusAtoms";
import { templatesAtom } from "../../../atoms/templateAtoms";
import type { ScreenProps } from "../../../navigation/types";
import { Caption } from "../../../ui/Caption";
import { ListScreen } from "../../../ui/ListScreen";
import { MessageScreen } from "../../../ui/MessageScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";
import { SessionList } from "../components/SessionList";

export function HistoryScreen({ navigation }: ScreenProps<"History">) {
  const { t } = useTranslation();
  const sessions = useAtomValue(pastSessionsAtom);
  const templates = useAtomValue(templatesAtom);
  const someUnreadable = useAtomValue(someUnreadableAtom);
  const hasSessions = sessions.length > 0;

  if (!hasSessions && templates.length === 0 && !someUnreadable) {
    return (
      <MessageScreen
        icon="night"
        title={t("history.empty")}
        detail={t("history.emptyHint")}
      />
    );
  }

  const feedback = t("diagnostics.feedback", {
    accurate: templates.reduce(
      (sum, { accurateCount }) => sum + accurateCount,
      0,
    ),
    falseAlarms: templates.reduce((sum, { falseCount }) => sum + falseCount, 0),
  });

  return (
    <ListScreen title={t("history.title")}>
      {someUnreadable && <Note icon="alert">{t("history.unreadable")}</Note>}
      {!hasSessions && <Caption>{t("history.empty")}</Caption>}
      <Row
        icon="tune"
        title={t("diagnostics.title")}
        detail={feedback}
        onPress={() => navigation.navigate("Diagnostics")}
      />
      <SessionList
        sessions={sessions}
        onOpen={(sessionId) =>
          navigation.navigate("SessionDetail", { sessionId })
        }
      />
      {hasSessions && (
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
