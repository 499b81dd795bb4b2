import Svg, { Rect } from "react-native-svg";

import { type Color, colors } from "./theme";

interface Props {
  /** From 0 to 1. */
  fill: number;
  color: Color;
  width: number;
  height: number;
}

export function ProgressBar({ fill, color, width, height }: Props) {
  return (
    <Svg width={width} height={height}>
      <Rect
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.surfaceVariant}
      />
      {fill > 0 && (
        <Rect
          width={height + (width - height) * fill}
          height={height}
          rx={height / 2}
          fill={colors[color]}
        />
      )}
    </Svg>
  );
}
