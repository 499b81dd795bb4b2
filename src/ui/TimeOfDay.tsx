import { useReducer } from "react";

import { Caption } from "./Caption";
import { useDateFormat } from "./useDateFormat";
import { useTimeout } from "./useTimeout";

const MINUTE_MS = 60_000;

export function TimeOfDay() {
  const { timeOfDay } = useDateFormat();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = Date.now();
  useTimeout(redraw, MINUTE_MS - (now % MINUTE_MS));

  return <Caption>{timeOfDay(now)}</Caption>;
}
