import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { changeSettingsAtom } from "../../../atoms/settingsAtoms";
import { Button } from "../../../ui/Button";
import { Icon } from "../../../ui/Icon";
import { ListScreen } from "../../../ui/ListScreen";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { UnsavedNote } from "../../../ui/UnsavedNote";

const POINTS = [
  { icon: "medical", text: "notice.notMedical" },
  { icon: "watch", text: "notice.wristOnly" },
  { icon: "bellAlert", text: "notice.falseAlerts" },
  { icon: "lock", text: "notice.staysOnWatch" },
] as const;

export function NoticeScreen() {
  const { t } = useTranslation();
  const changeSettings = useSetAtom(changeSettingsAtom);
  return (
    <ListScreen title={t("notice.title")}>
      {/* Delete all data lands here even when it could not remove a key. */}
      <UnsavedNote />
      {POINTS.map(({ icon, text }) => (
        <View key={text} style={styles.point}>
          <Icon name={icon} size={18} />
          <Text variant="bodyMedium">{t(text)}</Text>
        </View>
      ))}
      <Button
        label={t("notice.accept")}
        onPress={() => changeSettings({ disclaimerAccepted: true })}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  point: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
