import { atom } from "jotai";

import { languageFor } from "../core/i18n/translator";
import { DEFAULT_SETTINGS, type Settings } from "../models/Settings";
import { checkpointAtom } from "./historyAtoms";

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

// A live session keeps the threshold and rounds that it began with.
export const thresholdInEffectAtom = atom(
  (get) => (get(checkpointAtom) ?? get(settingsAtom)).thresholdSec,
);
export const roundsInEffectAtom = atom(
  (get) => get(checkpointAtom)?.plannedRounds ?? get(settingsAtom).rounds,
);
