import { useEffect } from "react";

/**
 * Calls back `delayMs` after the latest render, or never if that is null. It is
 * only for what is on screen: JS timers stop while the app is not in front.
 */
export function useTimeout(callback: () => void, delayMs: number | null) {
  useEffect(() => {
    if (delayMs === null) {
      return;
    }
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  });
}
