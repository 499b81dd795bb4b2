import { useState } from "react";
import { StyleSheet } from "react-native";

import { useTimeout } from "./useTimeout";

const DOUBLE_TAP_MS = 400;

/**
 * Keeps the second tap of a double tap from what the first one revealed. A view
 * with `style` takes no touches for a moment after the guard is raised.
 */
export function useDoubleTapGuard({ raised }: { raised: boolean }) {
  const [isRaised, setRaised] = useState(raised);
  useTimeout(() => setRaised(false), isRaised ? DOUBLE_TAP_MS : null);
  return {
    style: isRaised && styles.untouchable,
    raise: () => setRaised(true),
  };
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: "none" },
});
