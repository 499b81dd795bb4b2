import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { sizes, spacing } from "./spacing";
import { Text } from "./Text";
import { colors } from "./theme";
import { Touchable } from "./Touchable";
import { useScreenShape } from "./useScreenShape";

const TONES = {
  primary: { fill: "primary", ink: "onPrimary" },
  reminder: { fill: "tertiary", ink: "onTertiary" },
  destructive: { fill: "error", ink: "onError" },
  tonal: { fill: "primaryContainer", ink: "onSurface" },
  neutral: { fill: "surfaceVariant", ink: "onSurface" },
  quiet: { fill: "surface", ink: "onSurfaceVariant" },
  disabled: { fill: "surface", ink: "onSurfaceDisabled" },
} as const;

interface Props {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Exclude<keyof typeof TONES, "disabled">;
  /** "edge" follows the bottom of the bezel; "compact" shares a `ButtonRow`. */
  shape?: "pill" | "edge" | "compact";
  disabled?: boolean;
  /** Drawn behind the label. */
  backdrop?: ReactNode;
}

export function Button({
  label,
  detail,
  onPress,
  icon,
  tone = "primary",
  shape = "pill",
  disabled = false,
  backdrop,
}: Props) {
  const { isRound } = useScreenShape();
  const { fill, ink } = TONES[disabled ? "disabled" : tone];
  const isCompact = shape === "compact";
  const isStacked = isCompact && icon !== undefined;

  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      rippleColor={`${colors[ink]}33`}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        isCompact && styles.compact,
        shape === "edge" && isRound && styles.edge,
      ]}
    >
      <>
        {backdrop}
        <View style={isStacked ? styles.stacked : styles.inline}>
          {icon && <Icon name={icon} color={ink} size={18} />}
          <Text
            variant={isStacked ? "labelMedium" : "titleSmall"}
            color={ink}
            centered
          >
            {label}
          </Text>
        </View>
        {detail && (
          <Text variant="bodySmall" color={ink} centered>
            {detail}
          </Text>
        )}
      </>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: sizes.target / 2,
  },
  compact: { flex: 1, paddingHorizontal: 0 },
  edge: {
    alignSelf: "center",
    minWidth: "64%",
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: "50%",
    borderBottomRightRadius: "50%",
  },
  inline: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  // Lifted, so that a long label lies where the pill is wide.
  stacked: { alignItems: "center", paddingBottom: 6 },
});
