import { useAtomValue } from "jotai";

import { clockAtom } from "../atoms/clockAtom";
import { Caption } from "./Caption";
import { useTimeFormat } from "./dateFormats";

export function TimeOfDay() {
  const timeOfDay = useTimeFormat();
  return <Caption>{timeOfDay(new Date(useAtomValue(clockAtom)))}</Caption>;
}
