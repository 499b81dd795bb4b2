import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "../../../atoms/servicesAtom";
import { Caption } from "../../../ui/Caption";
import { ListScreen } from "../../../ui/ListScreen";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

const SECTIONS = ["privacy", "medical", "limits", "credits"] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListScreen title={t("about.title")}>
      <Caption>{t("about.version", { version: device.appVersion() })}</Caption>
      {SECTIONS.map((section) => [
        <Text
          key={section}
          role="heading"
          variant="titleSmall"
          color="primary"
          centered
          style={styles.heading}
        >
          {t(`about.${section}.heading`)}
        </Text>,
        // A whole paragraph is too tall to shrink clear of the bezel.
        ...t(`about.${section}.text`)
          .split("\n")
          .map((sentence) => (
            <Text
              key={sentence}
              variant="bodyMedium"
              centered
              style={styles.sentence}
            >
              {sentence}
            </Text>
          )),
      ])}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  sentence: { paddingHorizontal: spacing.sm },
});
