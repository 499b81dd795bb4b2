import { type ReactNode, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { Scroller } from "./Scroller";
import { spacing } from "./spacing";
import { useScreenShape } from "./useScreenShape";

interface Props {
  children: ReactNode;
  /** The buttons at the foot. */
  actions?: ReactNode;
}

/** One screenful. Its buttons never move, and what is above them scrolls if it must. */
export function FixedScreen({ children, actions }: Props) {
  const { width, height, sideMargin, topMargin } = useScreenShape();
  const [offset] = useState(() => new Animated.Value(0));
  const footer = (
    <View style={[styles.actions, { paddingHorizontal: sideMargin }]}>
      {actions}
    </View>
  );

  return (
    <View style={[styles.screen, { width, height }]}>
      <Scroller
        offset={offset}
        footer={footer}
        contentStyle={[styles.body, { paddingTop: topMargin }]}
      >
        {children}
      </Scroller>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { margin: "auto" },
  body: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  actions: { gap: spacing.xs, paddingTop: 3, paddingBottom: 5 },
});
