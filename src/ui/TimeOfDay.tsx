import { useEffect, useReducer } from "react";

import { useWatch } from "../core/platform/useWatch";
import { Caption } from "./Caption";
import { useTimeFormat } from "./dateFormats";
import { useTimeout } from "./useTimeout";

const MINUTE_MS = 60_000;

export function TimeOfDay() {
  const { device } = useWatch();
  const timeOfDay = useTimeFormat();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  useTimeout(redraw, MINUTE_MS - (now % MINUTE_MS));
  // That timer does not count the time that the watch sleeps.
  useEffect(() => device.onReturn(redraw), [device]);

  return <Caption>{timeOfDay(new Date(now))}</Caption>;
}
