import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../atoms/servicesAtom";

/** Formats a time in the app's language, on the watch's 12- or 24-hour clock. */
export function useTimeFormat(): (date: Date) => string {
  const { language } = useTranslation().i18n;
  const is24Hour = useServices().device.uses24HourClock();

  return useMemo(() => {
    if (is24Hour) {
      // Intl's 24-hour clock reads "24:05" after midnight on some engines.
      return (date) => date.toTimeString().slice(0, "hh:mm".length);
    }
    const times = new Intl.DateTimeFormat(language, {
      hour: "numeric",
      minute: "2-digit",
      hour12: true,
    });
    return (date) => times.format(date);
  }, [language, is24Hour]);
}

/** Formats a stored time with its day, as in "Today, 22:31". */
export function useDayAndTimeFormat(): (iso: string) => string {
  const { t, i18n } = useTranslation();
  const timeOfDay = useTimeFormat();
  const days = useMemo(
    () =>
      new Intl.DateTimeFormat(i18n.language, {
        day: "numeric",
        month: "short",
      }),
    [i18n.language],
  );

  return (iso) => {
    const date = new Date(iso);
    const isToday = date.toDateString() === new Date().toDateString();
    return t("common.dayAndTime", {
      day: isToday ? t("common.today") : days.format(date),
      time: timeOfDay(date),
    });
  };
}
