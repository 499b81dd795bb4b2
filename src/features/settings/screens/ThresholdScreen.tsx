import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { THRESHOLD_CHOICES } from "../../../models/Settings";
import { ListScreen } from "../../../ui/ListScreen";
import { Choice } from "../components/Choice";

export function ThresholdScreen() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  return (
    <ListScreen title={t("settings.threshold")}>
      {THRESHOLD_CHOICES.map((thresholdSec) => (
        <Choice
          key={thresholdSec}
          title={t(`settings.thresholds.${thresholdSec}`)}
          change={{ thresholdSec }}
          chosen={thresholdSec === settings.thresholdSec}
        />
      ))}
    </ListScreen>
  );
}
