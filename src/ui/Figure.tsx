import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import type { Slot } from "../models/Slot";
import { colors } from "./theme";

interface Props {
  size: number;
  side?: Slot["side"];
  muted?: boolean;
}

/** Someone in bed, seen from above, on their side and facing a phone. */
export function Figure({ size, side = "left", muted = false }: Props) {
  const body = colors[muted ? "onSurfaceVariant" : "primary"];
  const phone = colors[muted ? "onSurfaceVariant" : "tertiary"];
  const pillow = colors[muted ? "surfaceVariant" : "primaryContainer"];

  return (
    <View aria-hidden>
      <Svg width={(size * 40) / 48} height={size} viewBox="4 0 40 48">
        <G
          transform={
            side === "left" ? undefined : "translate(48 0) scale(-1 1)"
          }
        >
          <Rect
            x={5}
            y={0.75}
            width={38}
            height={46.5}
            rx={6}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          <Rect x={19} y={4} width={20.5} height={13} rx={4.5} fill={pillow} />
          <Circle cx={28} cy={11} r={4.6} fill={body} />
          <G
            fill="none"
            stroke={body}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Path d="M31 20.5Q34.5 25.5 33 31" strokeWidth={7} />
            <Path d="M32.5 32L20.5 33L28 41.5" strokeWidth={5.2} />
            <Path d="M30 20.5L21.5 25L15.5 19.5" strokeWidth={3.3} />
          </G>
          <Rect x={9.5} y={7} width={6} height={10} rx={1.6} fill={phone} />
        </G>
      </Svg>
    </View>
  );
}
