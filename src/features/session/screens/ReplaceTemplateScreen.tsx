import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import type { ScreenProps } from "../../../navigation/types";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";

export function ReplaceTemplateScreen({
  navigation,
  route,
}: ScreenProps<"ReplaceTemplate">) {
  const { t } = useTranslation();
  const { learning } = useServices();
  const { slot, pose, id, number } = route.params;

  return (
    <ConfirmScreen
      icon="repeat"
      title={t("missed.replaceTitle", { number })}
      detail={t("missed.replaceDetail")}
      confirmLabel={t("missed.replace")}
      onConfirm={() => {
        learning.addMissedPose(slot, pose, id);
        // Past the question that led here.
        navigation.pop(2);
      }}
      onCancel={navigation.goBack}
    />
  );
}
