import { useTranslation } from "react-i18next";

import { useHoldBackReminder } from "../atoms/reminderAtoms";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import type { IconName } from "./Icon";
import { MessageScreen } from "./MessageScreen";
import { Sweep } from "./Sweep";
import { useHasWaited } from "./useHasWaited";

/** The red button can open under a finger that is still tapping. */
const WAIT_MS = 1000;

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
  const canConfirm = useHasWaited(WAIT_MS);
  useHoldBackReminder();

  return (
    <MessageScreen {...message} iconColor="error">
      <ButtonRow atFoot>
        <Button
          shape="compact"
          tone="neutral"
          icon="close"
          label={t("common.cancel")}
          onPress={onCancel}
        />
        <Button
          shape="compact"
          tone="destructive"
          icon="tick"
          label={confirmLabel}
          disabled={!canConfirm}
          backdrop={!canConfirm && <Sweep durationMs={WAIT_MS} />}
          onPress={onConfirm}
        />
      </ButtonRow>
    </MessageScreen>
  );
}
