import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ThemeProvider, useTheme } from "react-native-paper";

import { settingsAtom } from "../../../atoms/settingsAtoms";
import { LOCALES } from "../../../models/Settings";
import { ListScreen } from "../../../ui/ListScreen";
import { themes } from "../../../ui/theme";
import { Choice } from "../components/Choice";

export function LanguageScreen() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const theme = useTheme();

  return (
    <ListScreen title={t("settings.language")}>
      {LOCALES.map((locale) => (
        // Each language is named in its own script, so it needs its own font.
        <ThemeProvider
          key={locale}
          theme={locale === "system" ? theme : { ...theme, ...themes[locale] }}
        >
          <Choice
            title={t(`settings.locales.${locale}`)}
            change={{ locale }}
            chosen={locale === settings.locale}
          />
        </ThemeProvider>
      ))}
    </ListScreen>
  );
}
