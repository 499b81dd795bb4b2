import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function ClearHistoryScreen({
  navigation,
}: ScreenProps<"ClearHistory">) {
  const { t } = useTranslation();
  const { data } = useServices();
  return (
    <ConfirmScreen
      icon="delete"
      title={t("history.clearTitle")}
      detail={t("history.clearDetail")}
      confirmLabel={t("history.clearConfirm")}
      onConfirm={() => {
        data.clearHistory();
        navigation.goBack();
      }}
      onCancel={navigation.goBack}
    />
  );
}
