import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { resetModelAtom } from "../../../atoms/feedbackAtoms";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function ResetModelScreen({ navigation }: ScreenProps<"ResetModel">) {
  const { t } = useTranslation();
  const resetModel = useSetAtom(resetModelAtom);
  return (
    <ConfirmScreen
      icon="reset"
      title={t("settings.resetTitle")}
      detail={t("settings.resetDetail")}
      confirmLabel={t("settings.resetConfirm")}
      onConfirm={() => {
        resetModel();
        navigation.goBack();
      }}
      onCancel={navigation.goBack}
    />
  );
}
