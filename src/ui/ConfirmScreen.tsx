import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "./Button";
import type { IconName } from "./Icon";
import { MessageScreen } from "./MessageScreen";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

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
  // The red button appears right under the finger that opened this screen.
  const guard = useDoubleTapGuard({ raised: true });

  return (
    <View collapsable={false} style={[styles.screen, guard.style]}>
      <MessageScreen {...message} iconColor="error">
        <Button label={confirmLabel} tone="destructive" onPress={onConfirm} />
        <Button
          label={t("common.cancel")}
          tone="neutral"
          shape="edge"
          onPress={onCancel}
        />
      </MessageScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
