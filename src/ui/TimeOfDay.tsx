import { useAtomValue } from "jotai";

import { clockAtom } from "../atoms/clockAtom";
import { useTimeFormat } from "./dateFormats";
import { Text } from "./Text";

export function TimeOfDay() {
  const timeOfDay = useTimeFormat();
  const now = new Date(useAtomValue(clockAtom));
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" centered fixedSize>
      {timeOfDay(now)}
    </Text>
  );
}
