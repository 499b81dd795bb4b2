import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { ROUND_MINUTES } from "../../../models/Session";
import { styleInEffect } from "../../../models/Settings";
import type { ScreenProps } from "../../../navigation/types";
import { ListScreen } from "../../../ui/ListScreen";
import { Note } from "../../../ui/Note";
import { Row } from "../../../ui/Row";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { TestAlert } from "../components/TestAlert";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  const { thresholdSec, rounds, alertStyle, locale } =
    useAtomValue(settingsAtom);
  const canNotify = useAskForAccess("notifications") !== "denied";

  return (
    <ListScreen title={t("settings.title")}>
      <Row
        icon="timer"
        title={t("settings.threshold")}
        detail={t(`settings.thresholds.${thresholdSec}`)}
        onPress={() => navigation.navigate("Threshold")}
      />
      <Row
        icon="repeat"
        title={t("settings.rounds")}
        detail={`${t("common.rounds", { count: rounds })} · ${t("settings.minutes", { value: rounds * ROUND_MINUTES })}`}
        onPress={() => navigation.navigate("Rounds")}
      />
      <Row
        icon="vibrate"
        title={t("settings.alertStyle")}
        detail={t(
          `settings.alertStyles.${styleInEffect(alertStyle, canNotify)}`,
        )}
        onPress={() => navigation.navigate("AlertStyle")}
      />
      {!canNotify && <Note icon="bellOff">{t("access.notificationsOff")}</Note>}
      <TestAlert />
      <Row
        icon="language"
        title={t("settings.language")}
        detail={t(`settings.locales.${locale}`)}
        onPress={() => navigation.navigate("Language")}
      />
      <Row
        icon="reset"
        title={t("settings.reset")}
        onPress={() => navigation.navigate("ResetModel")}
      />
      <Row
        destructive
        icon="delete"
        title={t("data.deleteAll")}
        onPress={() => navigation.navigate("DeleteAll")}
      />
    </ListScreen>
  );
}
