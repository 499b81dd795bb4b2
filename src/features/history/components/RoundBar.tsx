import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDurationFormat } from "../../../ui/durations";
import { ProgressBar } from "../../../ui/ProgressBar";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { useScreenShape } from "../../../ui/useScreenShape";

interface Props {
  round: number;
  /** Null for a round that never ran. */
  matchedSec: number | null;
  fullScaleSec: number;
}

/** One line of a session's chart. Lying down, six fit at any text size. */
export function RoundBar({ round, matchedSec, fullScaleSec }: Props) {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  const { width } = useScreenShape();
  const hasRun = matchedSec !== null;
  const value = hasRun ? duration(matchedSec) : t("history.notRun");

  return (
    <View
      accessible
      role="img"
      aria-label={`${t("history.round", { round })}: ${value}`}
      style={styles.line}
    >
      <Text variant="bodySmall" color="onSurfaceVariant">
        {round}
      </Text>
      {hasRun && (
        <ProgressBar
          fill={matchedSec / fullScaleSec}
          color="tertiary"
          width={width * 0.3}
          height={6}
        />
      )}
      <Text
        variant="bodySmall"
        color={hasRun ? "onSurface" : "onSurfaceDisabled"}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  value: { marginLeft: "auto" },
});
