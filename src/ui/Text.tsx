import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { type Color, colors, type TextVariant } from "./theme";

interface Props extends TextProps {
  children: ReactNode;
  variant: TextVariant;
  color?: Color;
  centered?: boolean;
  /** Ignores the system's text size: for what is large already, or has no room to grow. */
  fixedSize?: boolean;
}

const FIXED_SIZE = { allowFontScaling: false, testID: "fixed-size" };

export function Text({
  color = "onSurface",
  centered = false,
  fixedSize = false,
  style,
  ...rest
}: Props) {
  return (
    <PaperText
      {...rest}
      {...(fixedSize && FIXED_SIZE)}
      style={[
        styles.text,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
  },
  centered: { textAlign: "center" },
});
