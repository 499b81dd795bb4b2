import { atom } from "jotai";

import { languageFor } from "../core/i18n/translator";
import { DEFAULT_SETTINGS, type Settings } from "../models/Settings";

export const settingsAtom = atom(DEFAULT_SETTINGS);

export const changeSettingsAtom = atom(
  null,
  (get, set, change: Partial<Settings>) => {
    set(settingsAtom, { ...get(settingsAtom), ...change });
  },
);

export const systemLanguagesAtom = atom<string[]>([]);

export const languageAtom = atom((get) =>
  languageFor(get(settingsAtom).locale, get(systemLanguagesAtom)),
);
