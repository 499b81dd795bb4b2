import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Slot } from "../../../models/Slot";
import { Button } from "../../../ui/Button";
import { Caption } from "../../../ui/Caption";
import { FixedScreen } from "../../../ui/FixedScreen";
import { Ornament } from "../../../ui/Ornament";
import { SlotPictogram } from "../../../ui/SlotPictogram";
import { Text } from "../../../ui/Text";

interface Props {
  slot: Slot;
  canStart: boolean;
  onStart: () => void;
}

export function TrainingIntro({ slot, canStart, onStart }: Props) {
  const { t } = useTranslation();
  const start = (
    <Button
      shape="edge"
      label={t("training.start")}
      disabled={!canStart}
      onPress={onStart}
    />
  );

  return (
    <FixedScreen actions={start}>
      <Ornament maxSize={44} minSize={26}>
        {(size) => <SlotPictogram slot={slot} size={size} />}
      </Ornament>
      <Caption color="tertiary">{t(`postures.side.${slot.side}`)}</Caption>
      <Caption color="tertiary">{t(`postures.phoneHand.${slot.hand}`)}</Caption>
      <Text
        role="heading"
        variant="titleSmall"
        centered
        style={styles.instructions}
      >
        {t("training.instructions")}
      </Text>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingVertical: 2 },
});
