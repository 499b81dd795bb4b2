import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { LOCALES } from "../../../models/Settings";
import { ChoiceScreen } from "../components/ChoiceScreen";

export function LanguageScreen() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const choices = LOCALES.map((locale) => ({
    title: t(`settings.locales.${locale}`),
    change: { locale },
    chosen: locale === settings.locale,
    script: locale === "system" ? undefined : locale,
  }));
  return <ChoiceScreen title={t("settings.language")} choices={choices} />;
}
