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
    const twelveHours = new Intl.DateTimeFormat(i18n.language, {
      hour: "numeric",
      minute: "2-digit",
      hour12: true,
    });

    // Intl's 24-hour clock reads "24:05" after midnight on some engines.
    const timeOfDay = (date: Date) =>
      is24Hour
        ? date.toTimeString().slice(0, "hh:mm".length)
        : twelveHours.format(date);

    function dayAndTime(iso: string) {
      const date = new Date(iso);
      const isToday = date.toDateString() === new Date().toDateString();
      return t("common.dayAndTime", {
        day: isToday ? t("common.today") : days.format(date),
        time: timeOfDay(date),
      });
    }

    return { timeOfDay, dayAndTime };
  }, [t, i18n.language, is24Hour]);
}
