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
  neutral: { fill: "surfaceVariant", ink: "onSurface" },
  quiet: { fill: "surface", ink: "onSurfaceVariant" },
  disabled: { fill: "surface", ink: "onSurfaceDisabled" },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Exclude<keyof typeof TONES, "disabled">;
  /** "edge" follows the bottom of the bezel; "compact" shares a `ButtonRow`. */
  shape?: "pill" | "edge" | "compact";
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  tone = "primary",
  shape = "pill",
  disabled = false,
}: Props) {
  const { isRound } = useScreenShape();
  const { fill, ink } = TONES[disabled ? "disabled" : tone];
  const isCompact = shape === "compact";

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
      <View style={isCompact ? styles.stacked : styles.inline}>
        {icon && <Icon name={icon} color={ink} size={18} />}
        <Text
          variant={isCompact && icon ? "labelMedium" : "titleSmall"}
          color={ink}
          centered
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: sizes.target / 2,
  },
  compact: { flexGrow: 1, minWidth: "46%", paddingHorizontal: 2 },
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
  stacked: { alignItems: "center" },
});
