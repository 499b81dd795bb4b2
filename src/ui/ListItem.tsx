import { type ReactNode, useMemo } from "react";
import { Animated, StyleSheet } from "react-native";

import { spacing } from "./spacing";
import { useScreenShape } from "./useScreenShape";

/** Shares of the screen's height, from its middle. */
const FULL_SIZE_WITHIN = 0.17;
const SMALLEST_AT = 0.5;

const SMALLEST_SCALE = 0.5;

/** Opacity by scale: it stays readable until it is nearly gone. */
const FADE = {
  inputRange: [SMALLEST_SCALE, 0.6, 1],
  outputRange: [0, 0.45, 1],
};

/** A tall item goes by a point this far inside the end that is nearer the middle. */
const MAX_ANCHOR_DP = 40;

interface Props {
  offset: Animated.Value;
  /** Where it lies in its list. */
  top: number;
  height: number;
  onHeight: (height: number) => void;
  children: ReactNode;
}

/** Shrinks and fades toward a round screen's top and bottom, clear of the bezel. */
export function ListItem({ offset, top, height, onHeight, children }: Props) {
  const screen = useScreenShape();
  const style = useMemo(
    () =>
      screen.isRound &&
      height > 0 &&
      towardEdges(offset, top, height, screen.height),
    [offset, top, height, screen],
  );
  return (
    <Animated.View
      testID="list-item"
      style={[styles.item, style]}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

function towardEdges(
  offset: Animated.Value,
  top: number,
  height: number,
  screenHeight: number,
) {
  const inset = Math.min(height / 2, MAX_ANCHOR_DP);
  const offsetThatPuts = (y: number, belowMiddle: number) =>
    y - screenHeight * (0.5 + belowMiddle);
  const inputRange = [
    offsetThatPuts(top + inset, SMALLEST_AT),
    offsetThatPuts(top + inset, FULL_SIZE_WITHIN),
    // What a list opens with at its top is laid out to fit there.
    Math.max(0, offsetThatPuts(top + height - inset, -FULL_SIZE_WITHIN)),
    offsetThatPuts(top + height - inset, -SMALLEST_AT),
  ];
  const through = (atBottom: number, inMiddle: number, atTop: number) =>
    offset.interpolate({
      inputRange,
      outputRange: [atBottom, inMiddle, inMiddle, atTop],
      extrapolate: "clamp",
    });

  const scale = through(SMALLEST_SCALE, 1, SMALLEST_SCALE);
  // It keeps to its neighbour as it shrinks.
  const shift = (height * (1 - SMALLEST_SCALE)) / 2;
  return {
    opacity: scale.interpolate(FADE),
    transform: [{ translateY: through(-shift, 0, shift) }, { scale }],
  };
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
});
