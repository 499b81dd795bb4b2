import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { ROUND_TARGET_SEC } from "../../../models/Session";
import { ROUND_CHOICES } from "../../../models/Settings";
import { useDurationFormat } from "../../../ui/durations";
import { ChoiceScreen } from "../components/ChoiceScreen";

export function RoundsScreen() {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  const settings = useAtomValue(settingsAtom);
  const choices = ROUND_CHOICES.map((rounds) => ({
    title: t("common.rounds", { count: rounds }),
    detail: duration(rounds * ROUND_TARGET_SEC),
    change: { rounds },
    chosen: rounds === settings.rounds,
  }));
  return <ChoiceScreen title={t("settings.rounds")} choices={choices} />;
}
