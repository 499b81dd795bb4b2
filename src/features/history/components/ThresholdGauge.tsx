import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  MAX_MATCH_THRESHOLD,
  MIN_MATCH_THRESHOLD,
} from "../../../models/PostureTemplate";
import { Text } from "../../../ui/Text";
import { colors } from "../../../ui/theme";

const STEP = 0.01;

/** How many cells a threshold lights. The loosest lights one. */
const cellsAt = (threshold: number) =>
  Math.round((threshold - MIN_MATCH_THRESHOLD) / STEP) + 1;

interface Props {
  threshold: number;
}

export function ThresholdGauge({ threshold }: Props) {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.row}>
        {Array.from({ length: cellsAt(MAX_MATCH_THRESHOLD) }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index < cellsAt(threshold) && styles.lit]}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("diagnostics.looser")}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("diagnostics.stricter")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: 2 },
  row: { flexDirection: "row", justifyContent: "space-between", gap: 2 },
  cell: {
    flex: 1,
    height: 6,
    borderRadius: 2,
    backgroundColor: colors.primaryContainer,
  },
  lit: { backgroundColor: colors.primary },
});
