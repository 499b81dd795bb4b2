import { useEffect, useReducer } from "react";

import { useServices } from "../atoms/servicesAtom";
import { Caption } from "./Caption";
import { useTimeFormat } from "./dateFormats";
import { useTimeout } from "./useTimeout";

const MINUTE_MS = 60_000;

export function TimeOfDay() {
  const { device } = useServices();
  const timeOfDay = useTimeFormat();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  useTimeout(redraw, MINUTE_MS - (now % MINUTE_MS));
  // That timer does not count the time that the watch sleeps.
  useEffect(() => device.onReturn(redraw), [device]);

  return <Caption>{timeOfDay(new Date(now))}</Caption>;
}
