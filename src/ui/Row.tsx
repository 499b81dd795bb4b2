import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { type Color, colors } from "./theme";
import { Touchable } from "./Touchable";

interface Props extends AccessibilityProps {
  title: string;
  onPress: () => void;
  onLongPress?: () => void;
  detail?: string;
  detailColor?: Color;
  footnote?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  highlighted?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function Row({
  title,
  onPress,
  detail,
  detailColor = "onSurfaceVariant",
  footnote,
  icon,
  leading,
  trailing,
  highlighted = false,
  destructive = false,
  disabled = false,
  ...touchable
}: Props) {
  const titleColor = destructive ? "error" : "onSurface";

  return (
    <Touchable
      {...touchable}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, highlighted && styles.highlighted]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} color={destructive ? "error" : "primary"} />}
        {leading}
        <View style={styles.texts}>
          <Text
            variant="titleSmall"
            color={disabled ? "onSurfaceDisabled" : titleColor}
          >
            {title}
          </Text>
          {detail && (
            <Text variant="bodySmall" color={detailColor}>
              {detail}
            </Text>
          )}
          {footnote && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {footnote}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: sizes.pillRadius, backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.primaryContainer },
  content: {
    minHeight: sizes.pill,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
});
