import { type ReactNode, type Ref, useMemo, useState } from "react";
import {
  Animated,
  type ScrollView,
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
  /** Follows how far it is scrolled, on the native driver. */
  offset: Animated.Value;
  /** Stays put beneath what scrolls. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A centred column that scrolls, with an indicator, when it does not fit. */
export function Scroller({
  children,
  contentStyle,
  offset,
  footer,
  ref,
}: Props) {
  const { width, sideMargin } = useScreenShape();
  // A capture renders every second, and each new event is attached natively.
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
        ref={ref}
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
      {footer}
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
