import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { PostureTemplate } from "../../../models/PostureTemplate";
import { slotKey } from "../../../models/Slot";
import { Card } from "../../../ui/Card";
import { Stat } from "../../../ui/Stat";
import { Text } from "../../../ui/Text";
import { ThresholdScale } from "./ThresholdScale";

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
      <View accessible role="heading">
        <Text variant="titleSmall">{t(`slots.${slotKey(template)}`)}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("postures.template", { number })}
        </Text>
      </View>
      <Stat label={t("diagnostics.threshold")} value={threshold} />
      <ThresholdScale threshold={template.matchThreshold} />
      <Stat
        label={t("stats.accurate")}
        value={template.accurateCount}
        color="success"
      />
      <Stat
        label={t("stats.false")}
        value={template.falseCount}
        color="error"
      />
    </Card>
  );
}
