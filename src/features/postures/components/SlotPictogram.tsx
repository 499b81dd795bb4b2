import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import type { Slot } from "../../../models/Slot";
import { Text } from "../../../ui/Text";
import { type Color, colors } from "../../../ui/theme";

interface Props {
  slot: Slot;
  size: number;
  muted?: boolean;
}

/** A wearer lying towards the slot's side, with a badge for the phone hand. */
export function SlotPictogram({ slot, size, muted = false }: Props) {
  const { t } = useTranslation();
  const body = colors[muted ? "onSurfaceVariant" : "primary"];
  const phone: Color = muted ? "onSurfaceVariant" : "tertiary";
  const isLeft = slot.side === "left";

  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.85} viewBox="0 0 40 34">
        <G
          transform={isLeft ? undefined : "translate(40 0) scale(-1 1)"}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect x={4} y={0} width={7} height={11} rx={2} fill={colors[phone]} />
          <Circle cx={7} cy={21} r={4.5} fill={body} />
          <Path
            d="M17 21 L19.5 12 L14 7.5"
            fill="none"
            stroke={body}
            strokeWidth={3}
          />
          <Path
            d="M17 23.5 H26 L31 19.5 L36 24"
            fill="none"
            stroke={body}
            strokeWidth={5.5}
          />
          <Path
            d="M2 31.5 H38"
            stroke={colors[muted ? "surfaceVariant" : "primaryContainer"]}
            strokeWidth={3}
          />
        </G>
      </Svg>
      <Text
        variant="labelMedium"
        color={phone}
        allowFontScaling={false}
        style={[styles.badge, isLeft ? styles.onRight : styles.onLeft]}
      >
        {t(`postures.handBadge.${slot.hand}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -2 },
  onLeft: { left: "8%" },
  onRight: { right: "8%" },
});
