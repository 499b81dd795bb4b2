import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "./spacing";

interface Props {
  maxSize: number;
  minSize?: number;
  children: (size: number) => ReactNode;
}

/** A picture on a `FixedScreen`. It takes the room that the words leave, if any. */
export function Ornament({ maxSize, minSize = 10, children }: Props) {
  const [size, setSize] = useState(0);
  return (
    <View
      style={[styles.room, { width: maxSize, maxHeight: maxSize + spacing.xs }]}
      onLayout={({ nativeEvent }) =>
        setSize(nativeEvent.layout.height - spacing.xs)
      }
    >
      <View style={styles.picture}>{size >= minSize && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1 },
  picture: { position: "absolute", inset: 0, alignItems: "center" },
});
