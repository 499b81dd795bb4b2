import { type ReactNode, useMemo, useState } from "react";
import {
  Animated,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { ScrollIndicator } from "./ScrollIndicator";
import { useScreenShape } from "./useScreenShape";

interface Props {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** A centred column that scrolls, with an indicator, when it does not fit. */
export function Scroller({ children, contentStyle }: Props) {
  const { width, sideMargin } = useScreenShape();
  const [offset] = useState(() => new Animated.Value(0));
  // Session renders every second, and each new event is attached natively.
  const trackOffset = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: offset } } }], {
        useNativeDriver: true,
      }),
    [offset],
  );
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <Animated.ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={trackOffset}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        onContentSizeChange={(_, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.column,
          { width, paddingHorizontal: sideMargin },
          contentStyle,
        ]}
      >
        {children}
      </Animated.ScrollView>
      {contentHeight > viewportHeight + 1 && (
        <ScrollIndicator
          offset={offset}
          viewportHeight={viewportHeight}
          contentHeight={contentHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { alignSelf: "center" },
});
