import { type TurboModule, TurboModuleRegistry } from "react-native";

type Reminder = {
  title: string;
  body: string;
  channelName: string;
  vibrate: boolean;
  vibration: number[];
  timeoutMs: number;
  buttons: { label: string; url: string }[];
};

export interface Spec extends TurboModule {
  /** Off and on times in ms. */
  pulse(vibration: number[]): void;
  areNotificationsEnabled(): boolean;
  isReminderChannelBlocked(): boolean;
  /** Whether the wearer has turned the vibrating channel's vibration off. */
  isVibratingChannelMuted(): boolean;
  /** Whether Bedtime mode or Do Not Disturb is on. */
  isInterruptionFilterOn(): boolean;
  show(reminder: Reminder): Promise<void>;
  cancel(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SidelongAlerts");
