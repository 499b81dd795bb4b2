import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "../../../ui/Text";
import type { Acknowledgement } from "../logic/acknowledgement";

export function AcknowledgementLines({ title, detail }: Acknowledgement) {
  const { t } = useTranslation();
  // Its two lines of detail fill the dial at the normal size.
  const fixedSize = detail === "samePose";
  return (
    <View accessible aria-live="polite">
      <Text variant="titleMedium" centered fixedSize={fixedSize}>
        {t(`acknowledge.${title}`)}
      </Text>
      {detail && (
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          centered
          fixedSize={fixedSize}
        >
          {t(`acknowledge.${detail}`)}
        </Text>
      )}
    </View>
  );
}
