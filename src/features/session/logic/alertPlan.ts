import type { AlertStyle } from "../../../models/Settings";

/** Each plan buzzes exactly once. */
export type AlertPlan =
  "pulse" | "pulseAndQuietNotification" | "vibratingNotification";

const PLAN_IN_BACKGROUND: Record<AlertStyle, AlertPlan> = {
  haptic: "pulse",
  notification: "vibratingNotification",
  both: "pulseAndQuietNotification",
};

/** In front, the overlay says what a notification would. */
export function planAlert(style: AlertStyle, inFront: boolean): AlertPlan {
  return inFront ? "pulse" : PLAN_IN_BACKGROUND[style];
}
