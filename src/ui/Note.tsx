import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { spacing } from "./spacing";
import { Text } from "./Text";

interface Props {
  children: string;
  icon?: IconName;
}

/** A line in a list that the wearer should not miss. */
export function Note({ children, icon = "info" }: Props) {
  return (
    <View accessible role="alert" style={styles.note}>
      <Icon name={icon} color="tertiary" size={16} />
      <Text variant="bodySmall" color="tertiary">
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
