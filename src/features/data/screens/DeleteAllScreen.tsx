import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function DeleteAllScreen({ navigation }: ScreenProps<"DeleteAll">) {
  const { t } = useTranslation();
  const { data } = useServices();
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
