import { useTranslation } from "react-i18next";

import type { PostureTemplate } from "../../../models/PostureTemplate";
import { slotKey } from "../../../models/Slot";
import { Card } from "../../../ui/Card";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { TextLine } from "../../../ui/TextLine";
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
      <TextLine
        accessible
        aria-label={`${t("diagnostics.threshold")} ${threshold}`}
        gap={spacing.sm}
      >
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t("diagnostics.threshold")}
        </Text>
        <Text variant="titleLarge" color="primary">
          {threshold}
        </Text>
      </TextLine>
      <ThresholdGauge threshold={template.matchThreshold} />
      <TextLine gap={spacing.sm}>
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
      </TextLine>
    </Card>
  );
}
