import type { PermissionsAndroidStatic } from "react-native";

import { ANSWERS } from "../../../models/ReminderEvent";
import type { Spec as AlertsModule } from "../native/NativeAlerts";
import type { Device, Notifier } from "../types";
import { answerUrl, type Links, onAnswerLink } from "./answerLinks";
import { VIBRATIONS } from "./vibrations";

export interface NotifierModules {
  linking: Links;
  alerts: AlertsModule;
  permissions: Pick<PermissionsAndroidStatic, "request">;
}

export function createWearNotifier(
  { alerts, linking, permissions }: NotifierModules,
  device: Device,
): Notifier {
  return {
    permission: () =>
      alerts.areNotificationsEnabled() && !alerts.isReminderChannelBlocked()
        ? "granted"
        : "denied",
    requestPermission: () =>
      permissions.request("android.permission.POST_NOTIFICATIONS"),

    async show(title, body, { id, labels, vibrate, channelName, lifetimeMs }) {
      if (alerts.isInterruptionFilterOn()) {
        throw new Error("Bedtime mode or Do Not Disturb hides notifications.");
      }
      if (vibrate && alerts.isVibratingChannelMuted()) {
        throw new Error("The reminder channel no longer vibrates.");
      }
      await alerts.show({
        title,
        body,
        channelName,
        vibrate,
        vibration: VIBRATIONS.reminder,
        timeoutMs: lifetimeMs,
        buttons: ANSWERS.map((answer) => ({
          label: labels[answer],
          url: answerUrl(id, answer),
        })),
      });
    },

    cancel: () => alerts.cancel(),
    onAnswer: (listener) => onAnswerLink(linking, device, listener),
  };
}
