import type { i18n as Translator } from "i18next";

import type { OngoingNotice } from "../platform/types";

export type Activity = "running" | "resting" | "paused" | "training";

export function ongoingNotice(
  { t }: Translator,
  activity: Activity,
): OngoingNotice {
  return {
    channelName: t("ongoing.channel"),
    title: t("appName"),
    text: t(`ongoing.${activity}`),
  };
}
