import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/servicesAtom";
import { canDeleteTemplateAtom } from "../../../atoms/templateAtoms";
import type { ScreenProps } from "../../../navigation/types";
import { Button } from "../../../ui/Button";
import { ConfirmScreen } from "../../../ui/ConfirmScreen";
import { MessageScreen } from "../../../ui/MessageScreen";

export function DeleteTemplateScreen({
  navigation,
  route,
}: ScreenProps<"DeleteTemplate">) {
  const { t } = useTranslation();
  const { data } = useServices();
  const { slot, id, number } = route.params;
  const canDelete = useAtomValue(canDeleteTemplateAtom);

  if (!canDelete) {
    return (
      <MessageScreen
        icon="info"
        title={t("postures.lastTemplate")}
        detail={t("postures.lastTemplateHelp")}
      >
        <Button
          label={t("common.back")}
          shape="edge"
          onPress={navigation.goBack}
        />
      </MessageScreen>
    );
  }
  return (
    <ConfirmScreen
      icon="delete"
      title={t("postures.deleteTitle", { number })}
      detail={t("common.irreversible")}
      confirmLabel={t("common.delete")}
      onConfirm={() => {
        data.deleteTemplate(id);
        navigation.popTo(
          "Slot",
          { slot, outcome: { deleted: number } },
          { merge: true },
        );
      }}
      onCancel={navigation.goBack}
    />
  );
}
