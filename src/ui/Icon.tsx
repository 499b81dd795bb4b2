import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ICON_PATHS } from "./iconPaths";
import { type Color, colors } from "./theme";

export type IconName = keyof typeof ICON_PATHS;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

export function Icon({ name, color = "primary", size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={ICON_PATHS[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}
