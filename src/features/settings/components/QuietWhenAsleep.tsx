import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { changeSettingsAtom, settingsAtom } from "../../../atoms/settingsAtoms";
import { Icon } from "../../../ui/Icon";
import { Row } from "../../../ui/Row";

export function QuietWhenAsleep() {
  const { t } = useTranslation();
  const isOn = useAtomValue(settingsAtom).quietWhenAsleep;
  const changeSettings = useSetAtom(changeSettingsAtom);

  return (
    <Row
      role="switch"
      aria-checked={isOn}
      title={t("settings.quiet")}
      detail={isOn ? t("settings.on") : t("settings.off")}
      trailing={
        <Icon
          name={isOn ? "switchOn" : "switchOff"}
          color={isOn ? "primary" : "onSurfaceDisabled"}
          size={36}
        />
      }
      onPress={() => changeSettings({ quietWhenAsleep: !isOn })}
    />
  );
}
