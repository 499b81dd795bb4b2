import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "./spacing";
import { useScreenShape } from "./useScreenShape";

interface Props extends PropsWithChildren {
  /** At the foot of a round screen, it keeps inside the bezel and the ring. */
  atFoot?: boolean;
}

/** Two compact buttons, side by side. */
export function ButtonRow({ atFoot = false, children }: Props) {
  const { isRound, height } = useScreenShape();
  const insideRing = [styles.narrow, { marginBottom: height * 0.08 }];
  return (
    <View style={[styles.row, atFoot && isRound && insideRing]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.xs },
  narrow: { alignSelf: "center", width: "76%" },
});
