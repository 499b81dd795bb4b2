import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { ALERT_STYLES, styleInEffect } from "../../../models/Settings";
import { AccessOff, OpenSystemSettings } from "../../../ui/AccessOff";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { ChoiceScreen } from "../components/ChoiceScreen";

export function AlertStyleScreen() {
  const { t } = useTranslation();
  const canNotify = useAskForAccess("notifications") !== "denied";
  const inEffect = styleInEffect(
    useAtomValue(settingsAtom).alertStyle,
    canNotify,
  );
  const choices = ALERT_STYLES.map((alertStyle) => ({
    title: t(`settings.alertStyles.${alertStyle}`),
    change: { alertStyle },
    chosen: alertStyle === inEffect,
    disabled: !canNotify && alertStyle !== inEffect,
  }));

  return (
    <ChoiceScreen title={t("settings.alertStyle")} choices={choices}>
      {!canNotify && <AccessOff kind="notifications" />}
      {!canNotify && <OpenSystemSettings />}
    </ChoiceScreen>
  );
}
