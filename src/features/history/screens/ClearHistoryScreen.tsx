import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { clearHistoryAtom } from "../../../atoms/historyAtoms";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function ClearHistoryScreen({
  navigation,
}: ScreenProps<"ClearHistory">) {
  const { t } = useTranslation();
  const clearHistory = useSetAtom(clearHistoryAtom);
  return (
    <ConfirmScreen
      icon="delete"
      title={t("history.clearTitle")}
      detail={t("history.clearDetail")}
      confirmLabel={t("history.clearConfirm")}
      onConfirm={() => {
        clearHistory();
        navigation.goBack();
      }}
      onCancel={navigation.goBack}
    />
  );
}
