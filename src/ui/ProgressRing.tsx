import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { arcPath } from "./arc";
import { colors } from "./theme";
import { useScreenShape } from "./useScreenShape";

const GAP_DEGREES = 8;

interface Props {
  /** How full each arc is, from 0 to 1. */
  arcs: number[];
  thickness: number;
}

/** A ring just inside the edge of the screen, behind its content. */
export function ProgressRing({ arcs, thickness }: Props) {
  const { width, height } = useScreenShape();
  const size = Math.min(width, height);
  const radius = (size - thickness) / 2 - 2;
  const gap = arcs.length > 1 ? GAP_DEGREES : 0;
  const sweep = 360 / arcs.length - gap;

  function path(index: number, fill: number) {
    const from = index * (sweep + gap) + gap / 2;
    return arcPath(size / 2, radius, from, from + sweep * fill);
  }

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        {arcs.map((fill, index) => (
          <G
            key={index}
            fill="none"
            strokeWidth={thickness}
            strokeLinecap="round"
          >
            <Path d={path(index, 1)} stroke={colors.surfaceVariant} />
            {fill > 0 && <Path d={path(index, fill)} stroke={colors.primary} />}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
