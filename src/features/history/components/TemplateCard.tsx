import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PostureTemplate } from "../../../models/PostureTemplate";
import { slotKey } from "../../../models/Slot";
import { Card } from "../../../ui/Card";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { ThresholdGauge } from "./ThresholdGauge";

interface Props {
  template: PostureTemplate;
  number: number;
}

export function TemplateCard({ template, number }: Props) {
  const { t } = useTranslation();
  // Two decimals, or three where the third counts: 0.90, 0.925.
  const threshold = template.matchThreshold.toFixed(3).replace(/0$/, "");

  return (
    <Card>
      <Text role="heading" variant="labelMedium" centered>
        {`${t(`slots.${slotKey(template)}`)}\u00a0·\u00a0${number}`}
      </Text>
      <View
        accessible
        aria-label={`${t("diagnostics.threshold")} ${threshold}`}
        style={styles.line}
      >
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("diagnostics.threshold")}
        </Text>
        <Text variant="titleLarge" color="primary">
          {threshold}
        </Text>
      </View>
      <ThresholdGauge threshold={template.matchThreshold} />
      <View style={styles.line}>
        <Text
          variant="bodySmall"
          color="success"
          aria-label={`${t("stats.accurate")} ${template.accurateCount}`}
        >
          {t("diagnostics.accurate", { value: template.accurateCount })}
        </Text>
        <Text
          variant="bodySmall"
          color="error"
          aria-label={`${t("stats.false")} ${template.falseCount}`}
        >
          {t("diagnostics.false", { value: template.falseCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
});
