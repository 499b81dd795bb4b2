import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { THRESHOLD_CHOICES } from "../../../models/Settings";
import { useDurationFormat } from "../../../ui/durations";
import { ChoiceScreen } from "../components/ChoiceScreen";

export function ThresholdScreen() {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  const settings = useAtomValue(settingsAtom);
  const choices = THRESHOLD_CHOICES.map((thresholdSec) => ({
    title: duration(thresholdSec),
    change: { thresholdSec },
    chosen: thresholdSec === settings.thresholdSec,
  }));
  return <ChoiceScreen title={t("settings.threshold")} choices={choices} />;
}
