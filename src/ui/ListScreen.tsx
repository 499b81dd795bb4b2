import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Scroller } from "./Scroller";
import { spacing } from "./spacing";
import { TimeOfDay } from "./TimeOfDay";
import { Title } from "./Title";
import { useScreenShape } from "./useScreenShape";

interface Props {
  title: string;
  children: ReactNode;
}

export function ListScreen({ title, children }: Props) {
  const { topMargin, endMargin } = useScreenShape();
  return (
    <Scroller
      contentStyle={[
        styles.list,
        { paddingTop: topMargin, paddingBottom: endMargin },
      ]}
    >
      <View style={styles.header}>
        <TimeOfDay />
        <Title>{title}</Title>
      </View>
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  header: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: 2 },
});
