import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Slot } from "../../../models/Slot";
import { Caption } from "../../../ui/Caption";
import { FixedScreen } from "../../../ui/FixedScreen";
import { ProgressRing } from "../../../ui/ProgressRing";
import { SlotPictogram } from "../../../ui/SlotPictogram";
import { spacing } from "../../../ui/spacing";
import { Text } from "../../../ui/Text";
import { Title } from "../../../ui/Title";
import { CAPTURE_SEC, COUNTDOWN_SEC } from "../logic/capture";

interface Props {
  slot: Slot;
  elapsedSec: number;
}

export function CaptureProgress({ slot, elapsedSec }: Props) {
  const { t } = useTranslation();
  // The ring stays full while the last burst of samples is on its way.
  const capturedSec = Math.min(
    CAPTURE_SEC,
    Math.max(0, elapsedSec - COUNTDOWN_SEC),
  );

  return (
    <>
      <ProgressRing arcs={[capturedSec / CAPTURE_SEC]} thickness={6} />
      {elapsedSec < COUNTDOWN_SEC ? (
        <FixedScreen>
          <View accessible aria-live="polite">
            <Text variant="displayLarge" color="primary">
              {COUNTDOWN_SEC - elapsedSec}
            </Text>
          </View>
          <Caption>{t("training.getReady")}</Caption>
        </FixedScreen>
      ) : (
        <FixedScreen>
          <View
            accessible
            role="progressbar"
            aria-label={t("training.progress")}
            aria-valuemin={0}
            aria-valuemax={CAPTURE_SEC}
            aria-valuenow={capturedSec}
            style={styles.figure}
          >
            <SlotPictogram slot={slot} size={56} />
          </View>
          <Title>{t("training.holdStill")}</Title>
          <Caption>{t("training.buzzesWhenDone")}</Caption>
        </FixedScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { marginBottom: spacing.sm },
});
