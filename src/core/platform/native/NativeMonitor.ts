import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

type Notice = { channelName: string; title: string; text: string };

export type NativeSecond = {
  /** `SystemClock.elapsedRealtime`, in ms. */
  now: number;
  /** Stays true on a watch that cannot tell. */
  onBody: boolean;
  charging: boolean;
  resumed: boolean;
  interactive: boolean;
  /** Five numbers a sample: Android's sensor type, time in ms, x, y and z. */
  samples: number[];
};

export interface Spec extends TurboModule {
  hasMotionAccess(): boolean;
  start(notice: Notice, limitMs: number): Promise<void>;
  describe(notice: Notice): void;
  pause(limitMs: number): void;
  stop(): void;
  readonly onSecond: CodegenTypes.EventEmitter<NativeSecond>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SidelongMonitor");
