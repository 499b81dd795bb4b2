import { atom, useAtom } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useTimeout } from "./useTimeout";

/** Android's own double-tap time-out. */
export const DOUBLE_TAP_MS = 300;

const justTappedAtom = atom(false);

/** Runs a tap's action, unless the tap is the second of a double tap. */
export const tapAtom = atom(null, (get, set, action: () => void) => {
  if (!get(justTappedAtom)) {
    set(justTappedAtom, true);
    action();
  }
});

/**
 * Takes no touches for a moment after each tap. On a screen this small, a tap
 * nearly always reveals another button right under the finger.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [justTapped, setJustTapped] = useAtom(justTappedAtom);
  useTimeout(() => setJustTapped(false), justTapped ? DOUBLE_TAP_MS : null);

  return (
    <View
      collapsable={false}
      style={[styles.fill, justTapped && styles.untouchable]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: "none" },
});
