import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { ROUND_MINUTES } from "../../../models/Session";
import { ROUND_CHOICES } from "../../../models/Settings";
import { ListScreen } from "../../../ui/ListScreen";
import { Choice } from "../components/Choice";

export function RoundsScreen() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  return (
    <ListScreen title={t("settings.rounds")}>
      {ROUND_CHOICES.map((rounds) => (
        <Choice
          key={rounds}
          title={t("common.rounds", { count: rounds })}
          detail={t("settings.minutes", { value: rounds * ROUND_MINUTES })}
          change={{ rounds }}
          chosen={rounds === settings.rounds}
        />
      ))}
    </ListScreen>
  );
}
