import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function EndSessionScreen({ navigation }: ScreenProps<"EndSession">) {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <ConfirmScreen
      icon="stopCircle"
      title={t("session.endTitle")}
      detail={t("session.endDetail")}
      confirmLabel={t("session.end")}
      onConfirm={session.end}
      onCancel={navigation.goBack}
    />
  );
}
