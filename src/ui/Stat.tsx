import { StyleSheet, View } from "react-native";

import { spacing } from "./spacing";
import { Text } from "./Text";
import type { Color } from "./theme";

interface Props {
  label: string;
  value: string | number;
  color?: Color;
}

export function Stat({ label, value, color }: Props) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.stat}>
      <Text variant="bodyMedium" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="titleSmall" color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  value: { marginLeft: "auto" },
});
