import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import type { Session } from "../../../models/Session";
import { perPlannedRound } from "../../../models/sessionStats";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";

const TALLEST_BAR = 44;
const EMPTY_BAR = 3;

interface Props {
  session: Session;
}

export function RoundsChart({ session }: Props) {
  const { t } = useTranslation();
  const seconds = perPlannedRound(session, "matchedSec");
  const most = Math.max(1, ...seconds);
  const values = seconds.map((count, index) =>
    t("history.chartValue", { round: index + 1, count }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t("history.chartLabel", { values: values.join(" ") })}
      style={styles.chart}
    >
      <Text variant="bodySmall" color="onSurfaceVariant" centered>
        {t("history.chart")}
      </Text>
      <View style={styles.columns}>
        {seconds.map((value, index) => {
          const height = EMPTY_BAR + ((TALLEST_BAR - EMPTY_BAR) * value) / most;
          return (
            <View key={index} style={styles.column}>
              <Text variant="bodySmall">{value}</Text>
              <Svg width={16} height={height}>
                <Rect
                  width={16}
                  height={height}
                  rx={Math.min(4, height / 2)}
                  fill={value > 0 ? colors.tertiary : colors.onSurfaceDisabled}
                />
              </Svg>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {index + 1}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  // Six three-digit labels need the card's padding, and with large text a second line.
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-evenly",
    columnGap: 3,
    marginHorizontal: -spacing.sm,
  },
  column: { minWidth: 23, alignItems: "center", gap: 2 },
});
