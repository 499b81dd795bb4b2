import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { type Color, colors, type TextVariant } from "./theme";

interface Props extends TextProps {
  children: ReactNode;
  variant: TextVariant;
  color?: Color;
  centered?: boolean;
}

export function Text({
  color = "onSurface",
  centered = false,
  style,
  ...rest
}: Props) {
  return (
    <PaperText
      {...rest}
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
