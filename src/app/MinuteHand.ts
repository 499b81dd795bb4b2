import { useAtom } from "jotai";
import { useEffect } from "react";

import { clockAtom } from "../atoms/clockAtom";

const MINUTE_MS = 60_000;

/** Draws nothing, and sets the clock as each minute begins. */
export function MinuteHand() {
  const [clock, setClock] = useAtom(clockAtom);
  useEffect(() => {
    const timer = setTimeout(
      () => setClock(Date.now()),
      MINUTE_MS - (clock % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [clock, setClock]);
  return null;
}
