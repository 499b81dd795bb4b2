import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { shownFailedSavesAtom } from "../atoms/storageStatusAtoms";
import { Note } from "./Note";

/** Stays for as long as storage lags behind what the app shows. */
export function UnsavedNote() {
  const { t } = useTranslation();
  const failures = useAtomValue(shownFailedSavesAtom);
  return failures > 0 ? <Note icon="alert">{t("data.unsaved")}</Note> : null;
}
