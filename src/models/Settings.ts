import * as v from "valibot";

export const THRESHOLD_CHOICES = [10, 30, 60] as const;
export const ROUND_CHOICES = [1, 2, 3, 4, 5, 6] as const;
export const ALERT_STYLES = ["haptic", "notification", "both"] as const;
export const LOCALES = ["system", "en", "zh-Hans"] as const;

export const settingsSchema = v.object({
  thresholdSec: v.picklist(THRESHOLD_CHOICES),
  rounds: v.picklist(ROUND_CHOICES),
  alertStyle: v.picklist(ALERT_STYLES),
  quietWhenAsleep: v.boolean(),
  locale: v.picklist(LOCALES),
  disclaimerAccepted: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AlertStyle = Settings["alertStyle"];
export type Language = Exclude<Settings["locale"], "system">;

export const DEFAULT_SETTINGS: Settings = {
  thresholdSec: 30,
  rounds: 3,
  alertStyle: "both",
  quietWhenAsleep: true,
  locale: "system",
  disclaimerAccepted: false,
};

export function styleInEffect(
  chosen: AlertStyle,
  canNotify: boolean,
): AlertStyle {
  return canNotify ? chosen : "haptic";
}
