import { useTranslation } from "react-i18next";

import type { Session } from "../models/Session";
import type { Gap } from "../models/sessionStats";

/** The one way that a length of time is written: "45 s", "2 min 10 s", "20 min". */
export function useDurationFormat(): (totalSec: number) => string {
  const { t } = useTranslation();
  return (totalSec) => {
    const minutes = Math.floor(totalSec / 60);
    const seconds = totalSec % 60;
    if (minutes === 0) {
      return t("common.seconds", { value: seconds });
    }
    return seconds === 0
      ? t("common.minutes", { value: minutes })
      : t("common.minutesAndSeconds", { minutes, seconds });
  };
}

/** To the nearest minute, or second if it is under one. */
export function roughly(seconds: number): number {
  return seconds < 60 ? Math.round(seconds) : Math.round(seconds / 60) * 60;
}

/** As in "Not on wrist for 27 min". */
export function useGapFormat(): (session: Session, gap: Gap) => string {
  const { t } = useTranslation();
  const duration = useDurationFormat();
  return (session, gap) =>
    t("gaps.lasted", {
      gap: t(`gaps.${gap}`),
      time: duration(roughly(session[gap])),
    });
}
