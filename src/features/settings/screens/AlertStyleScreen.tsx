import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { ALERT_STYLES, styleInEffect } from "../../../models/Settings";
import { AccessOff } from "../../../ui/AccessOff";
import { ListScreen } from "../../../ui/ListScreen";
import { useAskForAccess } from "../../../ui/useAskForAccess";
import { Choice } from "../components/Choice";

export function AlertStyleScreen() {
  const { t } = useTranslation();
  const canNotify = useAskForAccess("notifications") !== "denied";
  const inEffect = styleInEffect(
    useAtomValue(settingsAtom).alertStyle,
    canNotify,
  );

  return (
    <ListScreen title={t("settings.alertStyle")}>
      {!canNotify && <AccessOff kind="notifications" />}
      {ALERT_STYLES.map((alertStyle) => (
        <Choice
          key={alertStyle}
          title={t(`settings.alertStyles.${alertStyle}`)}
          change={{ alertStyle }}
          chosen={alertStyle === inEffect}
          disabled={!canNotify && alertStyle !== inEffect}
        />
      ))}
    </ListScreen>
  );
}
