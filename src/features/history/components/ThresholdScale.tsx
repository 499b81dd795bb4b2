import { View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import {
  DEFAULT_TUNING,
  MAX_MATCH_THRESHOLD,
  MIN_MATCH_THRESHOLD,
} from "../../../models/PostureTemplate";
import { colors } from "../../../ui/theme";

const WIDTH = 148;
const MIDDLE = 6;

interface Props {
  threshold: number;
}

function xOf(threshold: number): number {
  const share =
    (threshold - MIN_MATCH_THRESHOLD) /
    (MAX_MATCH_THRESHOLD - MIN_MATCH_THRESHOLD);
  return MIDDLE + share * (WIDTH - 2 * MIDDLE);
}

/** Where a threshold stands in its range, beside a mark for the default. */
export function ThresholdScale({ threshold }: Props) {
  const mark = xOf(DEFAULT_TUNING.matchThreshold);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={16}
        viewBox={`0 0 ${WIDTH} ${2 * MIDDLE}`}
        strokeLinecap="round"
      >
        <Line
          x1={xOf(MIN_MATCH_THRESHOLD)}
          x2={xOf(MAX_MATCH_THRESHOLD)}
          y1={MIDDLE}
          y2={MIDDLE}
          stroke={colors.primaryContainer}
          strokeWidth={4}
        />
        <Line
          x1={mark}
          x2={mark}
          y1={1}
          y2={2 * MIDDLE - 1}
          stroke={colors.onSurfaceVariant}
          strokeWidth={2}
        />
        <Circle cx={xOf(threshold)} cy={MIDDLE} r={4} fill={colors.primary} />
      </Svg>
    </View>
  );
}
