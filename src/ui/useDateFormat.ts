import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useWatch } from "../core/platform/useWatch";

/** Formats in the app's language, on the watch's 12- or 24-hour clock. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const is24Hour = useWatch().device.uses24HourClock();

  return useMemo(() => {
    const days = new Intl.DateTimeFormat(i18n.language, {
      day: "numeric",
      month: "short",
    });
    const times = new Intl.DateTimeFormat(i18n.language, {
      hour: is24Hour ? "2-digit" : "numeric",
      minute: "2-digit",
      hourCycle: is24Hour ? "h23" : "h12",
    });

    return {
      timeOfDay: (timeMs: number) => times.format(timeMs),
      dayAndTime(iso: string) {
        const date = new Date(iso);
        const isToday = date.toDateString() === new Date().toDateString();
        return t("common.dayAndTime", {
          day: isToday ? t("common.today") : days.format(date),
          time: times.format(date),
        });
      },
    };
  }, [t, i18n.language, is24Hour]);
}
