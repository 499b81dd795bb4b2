import { useEffect, useState } from "react";
import { Animated, Easing, StyleSheet } from "react-native";

import { colors } from "./theme";

interface Props {
  durationMs: number;
}

/** Fills a button from the left, to show how long it still waits. */
export function Sweep({ durationMs }: Props) {
  const [fill] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const sweep = Animated.timing(fill, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    sweep.start();
    return sweep.stop;
  }, [fill, durationMs]);

  return (
    <Animated.View style={[styles.sweep, { transform: [{ scaleX: fill }] }]} />
  );
}

const styles = StyleSheet.create({
  sweep: {
    position: "absolute",
    inset: 0,
    transformOrigin: "left",
    backgroundColor: colors.onError,
  },
});
