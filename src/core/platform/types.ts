import type { MotionWindow } from "../../models/MotionWindow";
import type { Answer } from "../../models/ReminderEvent";

export type Unsubscribe = () => void;

export type Permission = "granted" | "denied";

interface PermissionGate {
  /** A permission that was never asked for reads as denied. */
  permission(): Permission;
  /** Settles when the wearer has answered, or the system has for them. */
  requestPermission(): Promise<unknown>;
}

/** Gives ten windows for each second that the ticker runs, at once or in bursts. */
export interface MotionSource extends PermissionGate {
  onWindow(listener: (window: MotionWindow) => void): Unsubscribe;
}

export interface Tick {
  /** Monotonic time in ms, on the clock of `Device.now`. */
  now: number;
  worn: boolean;
  inFront: boolean;
  /** The app is resumed, but the screen is not interactive. */
  dimmed: boolean;
}

/** A tick, with the windows that came since the one before it. */
export interface SensedTick extends Tick {
  windows: MotionWindow[];
}

/** What the system shows while the app works in the background. */
export interface OngoingNotice {
  channelName: string;
  title: string;
  text: string;
}

/** The one clock that runs with the screen off. */
export interface Ticker {
  /** Starts or resumes ticks and sensors. The service stops itself after `limitSec`. */
  start(notice: OngoingNotice, limitSec: number): Promise<void>;
  describe(notice: OngoingNotice): void;
  /** Stops ticks and sensors and lets the watch sleep. The service stays for `limitSec`. */
  pause(limitSec: number): void;
  stop(): void;
  /** A second's windows come first, then its tick. */
  onTick(listener: (tick: Tick) => void): Unsubscribe;
}

export interface ReminderDetails {
  id: string;
  labels: Record<Answer, string>;
  vibrate: boolean;
  channelName: string;
  lifetimeMs: number;
}

export interface Notifier extends PermissionGate {
  /** Replaces the last reminder. Rejects if the wearer would not notice it. */
  show(title: string, body: string, reminder: ReminderDetails): Promise<void>;
  cancel(): void;
  onAnswer(listener: (reminderId: string, answer: Answer) => void): Unsubscribe;
}

/** Each has a vibration of its own. */
export type Cue = "reminder" | "holdStill" | "captured" | "tryAgain";

export interface Haptics {
  /** With no cue, it is the reminder's. */
  pulse(cue?: Cue): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Each of these two changes all of its keys or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Device {
  /** Monotonic time in ms. It counts sleep, and ignores the wall clock. */
  now(): number;
  randomUuid(): string;
  appVersion(): string;
  isScreenRound(): boolean;
  /** Whether anyone can be looking at the app. */
  isInFront(): boolean;
  /** Language codes such as "zh", the wearer's favourite first. */
  languages(): string[];
  uses24HourClock(): boolean;
  openSystemSettings(): void;
  leaveApp(): void;
  onBackButton(listener: () => void): Unsubscribe;
  /** The wearer is looking again: the app was opened, or its screen woke. */
  onReturn(listener: () => void): Unsubscribe;
  onLeave(listener: () => void): Unsubscribe;
  /** The screen went dim with the app still on it. */
  onDim(listener: () => void): Unsubscribe;
}

/** All that the app asks of the watch. An entry point hands it in. */
export interface Watch {
  motion: MotionSource;
  ticker: Ticker;
  notifier: Notifier;
  haptics: Haptics;
  storage: KeyValueStorage;
  device: Device;
}
