import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { eventsAtom } from "../../../atoms/historyAtoms";
import type { Session } from "../../../models/Session";
import { feedbackCount, totalOf } from "../../../models/sessionStats";
import { Text } from "../../../ui/Text";

interface Props {
  session: Session;
}

export function SummaryCounts({ session }: Props) {
  const { t } = useTranslation();
  const events = useAtomValue(eventsAtom);
  const counts = [
    {
      name: "reminders",
      color: "onSurface",
      value: totalOf(session, "reminders"),
    },
    {
      name: "accurate",
      color: "success",
      value: feedbackCount(session, events, "accurate"),
    },
    {
      name: "false",
      color: "error",
      value: feedbackCount(session, events, "false"),
    },
  ] as const;

  return (
    <View style={styles.counts}>
      {counts.map(({ name, color, value }) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`stats.${name}`)} ${value}`}
        >
          <Text
            variant="titleSmall"
            color={value > 0 ? color : "onSurfaceVariant"}
            centered
          >
            {value}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant" fixedSize>
            {t(`stats.short.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-evenly",
    marginVertical: "auto",
  },
});
