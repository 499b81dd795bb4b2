// Hermes has no Intl.PluralRules, and i18next then gives Chinese English plurals.
import "intl-pluralrules";

import { createInstance, type i18n as Translator } from "i18next";

import type { Language, Settings } from "../../models/Settings";
import en from "./locales/en.json";
import zhHans from "./locales/zh-Hans.json";
import { wholeWords } from "./wholeWords";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createTranslator(language: Language): Translator {
  const translator = createInstance().use(wholeWords);
  translator.init({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: en }, "zh-Hans": { translation: zhHans } },
    postProcess: wholeWords.name,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}

export function languageFor(
  locale: Settings["locale"],
  systemLanguages: string[],
): Language {
  if (locale !== "system") {
    return locale;
  }
  const known = systemLanguages.find((code) => code === "en" || code === "zh");
  return known === "zh" ? "zh-Hans" : "en";
}
