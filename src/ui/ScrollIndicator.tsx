import { Animated, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { arcPath } from "./arc";
import { type Color, colors } from "./theme";
import { useScreenShape } from "./useScreenShape";

/** Degrees along a round screen's edge, or dp down a square one's. */
const TRACK_LENGTH = 32;
const MIN_THUMB_LENGTH = 8;
const THICKNESS = 3;

interface Props {
  offset: Animated.Value;
  viewportHeight: number;
  contentHeight: number;
}

export function ScrollIndicator({
  offset,
  viewportHeight,
  contentHeight,
}: Props) {
  const { isRound, width } = useScreenShape();
  const center = width / 2;
  const thumbLength = Math.max(
    MIN_THUMB_LENGTH,
    (TRACK_LENGTH * viewportHeight) / contentHeight,
  );
  const travel = TRACK_LENGTH - thumbLength;
  const scrolled = {
    inputRange: [0, contentHeight - viewportHeight],
    extrapolate: "clamp" as const,
  };
  const move = isRound
    ? {
        rotate: offset.interpolate({
          ...scrolled,
          outputRange: ["0deg", `${travel}deg`],
        }),
      }
    : {
        translateY: offset.interpolate({
          ...scrolled,
          outputRange: [0, travel],
        }),
      };

  function line(length: number, color: Color) {
    const start = -TRACK_LENGTH / 2;
    const path = isRound
      ? arcPath(center, center - THICKNESS, 90 + start, 90 + start + length)
      : `M ${width - THICKNESS / 2} ${center + start} v ${length}`;
    return (
      <Svg width={width} height={width}>
        <Path
          d={path}
          fill="none"
          stroke={colors[color]}
          strokeWidth={THICKNESS}
          strokeLinecap="round"
        />
      </Svg>
    );
  }

  return (
    <View aria-hidden testID="scroll-indicator" style={styles.layer}>
      {line(TRACK_LENGTH, "surfaceVariant")}
      <Animated.View style={[styles.layer, { transform: [move] }]}>
        {line(thumbLength, "onSurfaceVariant")}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
