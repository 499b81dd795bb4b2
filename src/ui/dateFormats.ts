import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { clockAtom } from "../atoms/clockAtom";
import { useServices } from "../atoms/servicesAtom";
import { dayNumber } from "../core/calendar";

const STYLES = {
  twelveHour: { hour: "numeric", minute: "2-digit", hour12: true },
  initial: { weekday: "narrow" },
  weekday: { weekday: "short" },
  day: { day: "numeric", month: "short" },
  dayAndYear: { day: "numeric", month: "short", year: "numeric" },
} as const;

/** A formatter is slow to make, so each is made once, when first needed. */
const formatters: Record<string, Intl.DateTimeFormat> = {};

export function formatDate(
  date: Date,
  style: keyof typeof STYLES,
  language: string,
): string {
  // A formatter keeps the time zone that it was made in.
  const key = `${language} ${style} ${date.getTimezoneOffset()}`;
  const formatter = (formatters[key] ??= new Intl.DateTimeFormat(
    language,
    STYLES[style],
  ));
  return formatter.format(date);
}

/** Formats a time in the app's language, on the watch's 12- or 24-hour clock. */
export function useTimeFormat(): (date: Date) => string {
  const { language } = useTranslation().i18n;
  const is24Hour = useServices().device.uses24HourClock();

  // Intl's 24-hour clock reads "24:05" after midnight on some engines.
  return (date) =>
    is24Hour
      ? date.toTimeString().slice(0, "hh:mm".length)
      : formatDate(date, "twelveHour", language);
}

/** Formats a stored time with its day: "Today", "Tue", "Jan 5" or "Jan 5, 2026". */
export function useDayAndTimeFormat(): (iso: string) => string {
  const { t, i18n } = useTranslation();
  const timeOfDay = useTimeFormat();
  const now = new Date(useAtomValue(clockAtom));

  function dayOf(date: Date) {
    const daysAgo = dayNumber(now) - dayNumber(date);
    if (daysAgo === 0) {
      return t("common.today");
    }
    if (daysAgo > 0 && daysAgo < 7) {
      return formatDate(date, "weekday", i18n.language);
    }
    const isThisYear = date.getFullYear() === now.getFullYear();
    return formatDate(date, isThisYear ? "day" : "dayAndYear", i18n.language);
  }

  return (iso) => {
    const date = new Date(iso);
    return t("common.dayAndTime", { day: dayOf(date), time: timeOfDay(date) });
  };
}
