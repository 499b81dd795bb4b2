import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { spacing } from "./spacing";
import { Text } from "./Text";
import type { Color } from "./theme";

interface Props {
  children: string;
  icon?: IconName;
  color?: Color;
}

/** A line in a list that the wearer should not miss. */
export function Note({ children, icon = "info", color = "tertiary" }: Props) {
  return (
    <View accessible role="alert" style={styles.note}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="bodySmall" color={color}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
