import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Slot } from "../models/Slot";
import { Figure } from "./Figure";
import { Text } from "./Text";
import { colors } from "./theme";

const BADGE_DP = 17;

interface Props {
  slot: Slot;
  size: number;
  muted?: boolean;
}

/** The figure facing the slot's side, with a badge for the hand that holds the phone. */
export function SlotPictogram({ slot, size, muted = false }: Props) {
  const { t } = useTranslation();
  const backgroundColor = colors[muted ? "onSurfaceVariant" : "tertiary"];

  return (
    <View aria-hidden>
      <Figure size={size} side={slot.side} muted={muted} />
      <View style={[styles.badge, styles[slot.side], { backgroundColor }]}>
        <Text variant="labelMedium" color="onTertiary" fixedSize>
          {t(`postures.handBadge.${slot.hand}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    bottom: -2,
    width: BADGE_DP,
    height: BADGE_DP,
    borderRadius: BADGE_DP / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  left: { left: -6 },
  right: { right: -6 },
});
