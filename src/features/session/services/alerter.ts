import type { i18n as Translator } from "i18next";

import type { Timeouts } from "../../../core/platform/timeouts";
import type { Watch } from "../../../core/platform/types";
import { REMINDER_LIFETIME_MS } from "../../../models/ReminderEvent";
import { type AlertStyle, styleInEffect } from "../../../models/Settings";
import { type AlertPlan, planAlert } from "../logic/alertPlan";

const SHOW_LIMIT_MS = 2000;

export type Alerter = ReturnType<typeof createAlerter>;

/** Makes a reminder felt: never silently, and never twice. */
export function createAlerter(
  { notifier, haptics }: Watch,
  { t }: Translator,
  timeouts: Timeouts,
) {
  let delivering = Promise.resolve();

  /** Resolves to whether the notification was shown in time. */
  function notify(id: string, vibrate: boolean) {
    const showing = notifier.show(t("appName"), t("reminder.text"), {
      id,
      labels: t("reminder.answers", { returnObjects: true }),
      vibrate,
      channelName: vibrate
        ? t("reminder.vibratingChannel")
        : t("reminder.quietChannel"),
      lifetimeMs: REMINDER_LIFETIME_MS,
    });
    return timeouts.limit(showing, SHOW_LIMIT_MS).then(
      () => true,
      () => false,
    );
  }

  async function carryOut(plan: AlertPlan, id: string) {
    switch (plan) {
      case "pulse":
        haptics.pulse();
        break;
      case "pulseAndQuietNotification":
        haptics.pulse();
        await notify(id, false);
        break;
      case "vibratingNotification":
        if (!(await notify(id, true))) {
          // Native calls run in order, so this silences a late notification as it lands.
          notifier.cancel();
          haptics.pulse();
        }
        break;
    }
  }

  function deliver(reminderId: string, chosen: AlertStyle, inFront: boolean) {
    const style = styleInEffect(chosen, notifier.permission() === "granted");
    delivering = carryOut(planAlert(style, inFront), reminderId);
  }

  return { deliver, settled: () => delivering };
}
