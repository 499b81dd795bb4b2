import { StyleSheet, View } from "react-native";

import { ProgressBar } from "./ProgressBar";
import { spacing } from "./spacing";

interface Props {
  /** How full each segment is, from 0 to 1. */
  fills: number[];
}

export function Segments({ fills }: Props) {
  return (
    <View aria-hidden style={styles.segments}>
      {fills.map((fill, index) => (
        <ProgressBar
          key={index}
          fill={fill}
          color="primary"
          width={18}
          height={5}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
});
