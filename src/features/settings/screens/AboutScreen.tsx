import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import { Caption } from "../../../ui/Caption";
import { Card } from "../../../ui/Card";
import { ListScreen } from "../../../ui/ListScreen";
import { Text } from "../../../ui/Text";

const SECTIONS = ["privacy", "medical", "limits", "credits"] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListScreen title={t("about.title")}>
      <Caption>{t("about.version", { version: device.appVersion() })}</Caption>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Text role="heading" variant="titleSmall" color="primary">
            {t(`about.${section}.heading`)}
          </Text>
          <Text variant="bodyMedium">{t(`about.${section}.text`)}</Text>
        </Card>
      ))}
    </ListScreen>
  );
}
