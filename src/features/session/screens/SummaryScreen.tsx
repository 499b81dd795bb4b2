import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  markSummarySeenAtom,
  pastSessionsAtom,
} from "../../../atoms/historyAtoms";
import { useServices } from "../../../atoms/servicesAtom";
import { roundsCompleted } from "../../../models/sessionStats";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { SessionStats } from "../components/SessionStats";

export function SummaryScreen({ navigation, route }: ScreenProps<"Summary">) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const session = useAtomValue(pastSessionsAtom).find(
    ({ id }) => id === sessionId,
  );
  const markSeen = useSetAtom(markSummarySeenAtom);
  const { reminders } = useServices();

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        markSeen(sessionId);
        // A notification can outlive its process; it ends with its session's Summary.
        reminders.withdraw();
      }),
    [markSeen, navigation, reminders, sessionId],
  );

  if (!session) {
    return null;
  }
  const completed = roundsCompleted(session);
  const planned = session.plannedRounds;

  return (
    <ListScreen title={t(`summary.title.${session.state}`)}>
      <View
        accessible
        aria-label={t("summary.roundsLabel", { completed, planned })}
        style={styles.rounds}
      >
        <Text
          variant="displayMedium"
          color="primary"
        >{`${completed}/${planned}`}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("summary.rounds")}
        </Text>
      </View>
      <Card>
        <SessionStats session={session} />
      </Card>
      {session.state === "interrupted" && (
        <Note>{t("summary.interrupted")}</Note>
      )}
      <Button
        label={t("summary.done")}
        onPress={() => navigation.popTo("Home")}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  rounds: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
