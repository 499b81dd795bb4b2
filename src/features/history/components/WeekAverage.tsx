import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Caption } from "../../../ui/Caption";
import { roughly, useDurationFormat } from "../../../ui/durations";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

interface Props {
  averageSec: number | null;
  weekBeforeSec: number | null;
}

export function WeekAverage({ averageSec, weekBeforeSec }: Props) {
  const { t } = useTranslation();
  const duration = useDurationFormat();

  return (
    <View accessible>
      {averageSec === null ? (
        <Caption>{t("history.noNights")}</Caption>
      ) : (
        <View style={styles.average}>
          <Text variant="titleLarge" color="tertiary" fixedSize>
            {duration(roughly(averageSec))}
          </Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {t("history.aNight")}
          </Text>
        </View>
      )}
      {weekBeforeSec !== null && (
        <Caption>
          {t("history.weekBefore", { time: duration(roughly(weekBeforeSec)) })}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  average: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.xs,
  },
});
