import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function ResetModelScreen({ navigation }: ScreenProps<"ResetModel">) {
  const { t } = useTranslation();
  const { data } = useServices();
  return (
    <ConfirmScreen
      icon="reset"
      title={t("settings.resetTitle")}
      detail={t("settings.resetDetail")}
      confirmLabel={t("settings.resetConfirm")}
      onConfirm={() => {
        data.resetModel();
        navigation.popTo("Settings", { outcome: "modelReset" });
      }}
      onCancel={navigation.goBack}
    />
  );
}
