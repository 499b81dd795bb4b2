import { useEffect, useState } from "react";

/** Whether `delayMs` has passed since the component appeared. */
export function useHasWaited(delayMs: number): boolean {
  const [hasWaited, setWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasWaited;
}
