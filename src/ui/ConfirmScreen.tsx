import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { MessageScreen } from "./MessageScreen";

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmScreen({
  confirmLabel,
  onConfirm,
  onCancel,
  ...message
}: Props) {
  const { t } = useTranslation();

  return (
    <MessageScreen {...message} iconColor="error">
      <Button label={confirmLabel} tone="destructive" onPress={onConfirm} />
      <Button
        label={t("common.cancel")}
        tone="neutral"
        shape="edge"
        onPress={onCancel}
      />
    </MessageScreen>
  );
}
