import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";
import { useData } from "../hooks/useData";

export function DeleteAllScreen({ navigation }: ScreenProps<"DeleteAll">) {
  const { t } = useTranslation();
  const data = useData();
  return (
    <ConfirmScreen
      icon="delete"
      title={t("data.deleteAllTitle")}
      detail={t("common.irreversible")}
      confirmLabel={t("common.delete")}
      onConfirm={data.deleteAll}
      onCancel={navigation.goBack}
    />
  );
}
