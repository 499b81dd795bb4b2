import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "./spacing";
import { colors } from "./theme";

export function Card({ children }: PropsWithChildren) {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.surface,
  },
});
