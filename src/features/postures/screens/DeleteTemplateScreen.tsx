import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function DeleteTemplateScreen({
  navigation,
  route,
}: ScreenProps<"DeleteTemplate">) {
  const { t } = useTranslation();
  const { data } = useServices();
  const { id, number } = route.params;

  return (
    <ConfirmScreen
      icon="delete"
      title={t("postures.deleteTitle", { number })}
      detail={t("common.irreversible")}
      confirmLabel={t("common.delete")}
      onConfirm={() => {
        data.deleteTemplate(id);
        navigation.goBack();
      }}
      onCancel={navigation.goBack}
    />
  );
}
