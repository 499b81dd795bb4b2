import { StyleSheet } from "react-native";

import { spacing } from "./spacing";
import { Text } from "./Text";
import type { Color } from "./theme";

interface Props {
  children: string;
  color?: Color;
}

export function Caption({ children, color = "onSurfaceVariant" }: Props) {
  return (
    <Text variant="bodySmall" color={color} centered style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
