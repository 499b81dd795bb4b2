import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

export interface Spec extends TurboModule {
  elapsedRealtime(): number;
  randomUuid(): string;
  versionName(): string;
  isScreenRound(): boolean;
  isInFront(): boolean;
  /** The screen left ambient mode with the app still resumed. */
  readonly onWake: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SidelongWatch");
