import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { changeSettingsAtom } from "../../../atoms/settingsAtoms";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { Figure } from "../../../ui/Figure";
import { ListScreen } from "../../../ui/ListScreen";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";

const POINTS = [
  "notMedical",
  "wristOnly",
  "falseAlerts",
  "staysOnWatch",
] as const;

export function NoticeScreen() {
  const { t } = useTranslation();
  const changeSettings = useSetAtom(changeSettingsAtom);
  return (
    <ListScreen title={t("appName")} crest={<Figure size={48} />}>
      <Text variant="bodyMedium" centered style={styles.purpose}>
        {t("notice.purpose")}
      </Text>
      {POINTS.map((point) => (
        <Caption key={point}>{t(`notice.${point}`)}</Caption>
      ))}
      <Button
        label={t("notice.accept")}
        onPress={() => changeSettings({ disclaimerAccepted: true })}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
