import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "./spacing";

/** Two compact buttons side by side, or stacked when large text needs it. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
});
