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
  /** The screen entered ambient mode, or left it, with the app still resumed. */
  readonly onDim: CodegenTypes.EventEmitter<void>;
  readonly onWake: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("SidelongWatch");
