import { useMemo } from "react";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { useServices } from "../atoms/servicesAtom";
import { roundMargins, sizes, spacing } from "./spacing";

/** The column and its margins. Safe-area insets are zero on a round screen. */
export function useScreenShape() {
  const { device } = useServices();
  const frame = useSafeAreaFrame();

  return useMemo(() => {
    const isRound = device.isScreenRound();
    const width = isRound ? frame.width : Math.min(frame.width, sizes.column);
    return {
      isRound,
      width,
      height: isRound ? frame.height : Math.min(frame.height, sizes.column),
      sideMargin: isRound ? width * roundMargins.side : spacing.xs,
      /** What a title needs on top of the side margin. */
      titleInset: isRound
        ? width * (roundMargins.title - roundMargins.side)
        : spacing.xs,
      topMargin: isRound ? width * roundMargins.side : 2,
      endMargin: isRound ? width * roundMargins.end : spacing.sm,
    };
  }, [device, frame]);
}
