import { useTranslation } from "react-i18next";
import {
  GestureDetector,
  useLongPressGesture,
} from "react-native-gesture-handler";

import { type Slot, slotKey } from "../../../models/Slot";
import { Row } from "../../../ui/Row";
import { SlotPictogram } from "../../../ui/SlotPictogram";

interface Props {
  slot: Slot;
  templates: number;
  onPress: () => void;
  onLongPress: () => void;
}

export function SlotRow({ slot, templates, onPress, onLongPress }: Props) {
  const { t } = useTranslation();
  const longPress = useLongPressGesture({
    testID: `long-press-${slotKey(slot)}`,
    onActivate: onLongPress,
  });
  const isTrained = templates > 0;

  return (
    <GestureDetector gesture={longPress}>
      <Row
        leading={<SlotPictogram slot={slot} size={36} muted={!isTrained} />}
        title={t(`slots.${slotKey(slot)}`)}
        detail={
          isTrained
            ? t("postures.trained", { templates })
            : t("postures.untrained")
        }
        detailColor={isTrained ? "success" : "onSurfaceVariant"}
        accessibilityHint={t("postures.longPressHint")}
        onPress={onPress}
        // The gesture acts on a long press. This keeps its release from being a tap too.
        onLongPress={() => {}}
      />
    </GestureDetector>
  );
}
