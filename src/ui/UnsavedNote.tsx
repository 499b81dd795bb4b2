import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { failedSavesAtom } from "../atoms/storageStatusAtoms";
import { Note } from "./Note";

/** Stays for as long as storage lags behind what the app shows. */
export function UnsavedNote() {
  const { t } = useTranslation();
  const failures = useAtomValue(failedSavesAtom);
  return failures > 0 ? <Note icon="alert">{t("data.unsaved")}</Note> : null;
}
