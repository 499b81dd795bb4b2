import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Scroller } from "./Scroller";
import { spacing } from "./spacing";
import { useScreenShape } from "./useScreenShape";

interface Props {
  children: ReactNode;
  /** The buttons at the foot. */
  actions?: ReactNode;
}

/** One screenful, which scrolls only when large text no longer fits. */
export function FixedScreen({ children, actions }: Props) {
  const { height, endMargin } = useScreenShape();
  const [overflows, setOverflows] = useState(false);
  const roomToScroll = { paddingTop: endMargin / 3, paddingBottom: endMargin };

  return (
    <Scroller contentStyle={[styles.centered, overflows && roomToScroll]}>
      <View
        style={[styles.face, { minHeight: height }]}
        onLayout={({ nativeEvent }) =>
          setOverflows(nativeEvent.layout.height > height + 1)
        }
      >
        <View style={[styles.centered, styles.body]}>{children}</View>
        {actions}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: "center" },
  face: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: 6 },
  body: { alignItems: "center", gap: 2 },
});
