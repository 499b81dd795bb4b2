import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { writeFailureAtom } from "../atoms/storageStatusAtoms";
import { Note } from "./Note";

/** Stays for as long as storage lags behind what the app shows. */
export function UnsavedNote() {
  const { t } = useTranslation();
  const failure = useAtomValue(writeFailureAtom);
  return failure ? <Note icon="alert">{t("data.unsaved")}</Note> : null;
}
