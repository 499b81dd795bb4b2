import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Rect } from "react-native-svg";

import { formatDate } from "../../../ui/dateFormats";
import { useDurationFormat } from "../../../ui/durations";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";
import { fullScaleOf } from "../logic/chartScale";
import type { Night } from "../logic/nights";

const BAR = { width: 12, tallest: 40, empty: 3 };

interface Props {
  nights: Night[];
}

export function NightsChart({ nights }: Props) {
  const { t, i18n } = useTranslation();
  const duration = useDurationFormat();
  const fullScale = fullScaleOf(nights.map(({ matchedSec }) => matchedSec));

  return (
    <View style={styles.chart}>
      {nights.map(({ began, matchedSec }, index) => {
        const isLatest = index === nights.length - 1;
        const value =
          matchedSec === null ? t("history.noData") : duration(matchedSec);
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${formatDate(began, "weekday", i18n.language)}: ${value}`}
            style={styles.night}
          >
            <Svg width={BAR.width} height={BAR.tallest}>
              {matchedSec === null ? (
                <Circle
                  cx={BAR.width / 2}
                  cy={BAR.tallest - 2}
                  r={2}
                  fill={colors.onSurfaceDisabled}
                />
              ) : (
                <Bar fill={matchedSec / fullScale} isLatest={isLatest} />
              )}
            </Svg>
            <Text
              variant="bodySmall"
              color={isLatest ? "onSurface" : "onSurfaceVariant"}
            >
              {formatDate(began, "initial", i18n.language)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function Bar({ fill, isLatest }: { fill: number; isLatest: boolean }) {
  const height = BAR.empty + (BAR.tallest - BAR.empty) * fill;
  return (
    <Rect
      y={BAR.tallest - height}
      width={BAR.width}
      height={height}
      rx={Math.min(4, height / 2)}
      fill={colors.tertiary}
      opacity={isLatest ? 1 : 0.6}
    />
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", justifyContent: "center" },
  night: { width: 19, alignItems: "center", gap: 2 },
});
