import type { i18n as Translator } from "i18next";

import type { Tick, Watch } from "../../../core/platform/types";
import { type AlertStyle, styleInEffect } from "../../../models/Settings";
import type { WaitingReminder } from "../atoms";
import { planAlert } from "../logic/alertPlan";

const SHOW_TIMEOUT_SEC = 2;

export type Alerter = ReturnType<typeof createAlerter>;

/** Makes a reminder felt: never silently, and never twice. */
export function createAlerter(
  { notifier, haptics, ticker }: Watch,
  { t }: Translator,
) {
  async function notify(
    { id, expires }: WaitingReminder,
    now: number,
    vibrate: boolean,
  ) {
    await notifier.show(t("appName"), t("reminder.text"), {
      id,
      labels: t("reminder.answers", { returnObjects: true }),
      vibrate,
      channelName: vibrate
        ? t("reminder.vibratingChannel")
        : t("reminder.quietChannel"),
      lifetimeMs: expires - now,
    });
  }

  /** Ticks keep the time, because JS timers stop with the screen off. */
  function succeedsInTime(showing: Promise<void>, since: number) {
    return new Promise<boolean>((resolve) => {
      const stopTiming = ticker.onTick(({ now }) => {
        if (Math.round((now - since) / 1000) >= SHOW_TIMEOUT_SEC) {
          finish(false);
        }
      });
      function finish(succeeded: boolean) {
        stopTiming();
        resolve(succeeded);
      }
      showing.then(
        () => finish(true),
        () => finish(false),
      );
    });
  }

  async function deliver(
    reminder: WaitingReminder,
    chosen: AlertStyle,
    { now, inFront }: Tick,
  ) {
    const canNotify = notifier.permission() === "granted";
    switch (planAlert(styleInEffect(chosen, canNotify), inFront)) {
      case "pulse":
        haptics.pulse();
        break;
      case "pulseAndQuietNotification":
        haptics.pulse();
        await succeedsInTime(notify(reminder, now, false), now);
        break;
      case "vibratingNotification":
        if (!(await succeedsInTime(notify(reminder, now, true), now))) {
          // Native calls run in order, so this silences a late notification as it lands.
          notifier.cancel();
          haptics.pulse();
        }
        break;
    }
  }

  return { deliver };
}
