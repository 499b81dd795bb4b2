import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "./spacing";

interface Props extends ViewProps {
  gap?: number;
}

/** Texts of any size, centred on one baseline. They wrap whole. */
export function TextLine({ gap = spacing.xs, ...view }: Props) {
  return <View {...view} style={[styles.line, { columnGap: gap }]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
  },
});
