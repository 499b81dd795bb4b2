import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Pose } from "../models/PostureTemplate";
import type { Slot } from "../models/Slot";

export type Routes = {
  Notice: undefined;
  LoadFailed: undefined;
  Home: undefined;
  SensorsFailed: undefined;

  Postures: { savedIn?: Slot; outcome?: "nearDuplicate" } | undefined;
  Slot: { slot: Slot; listOnly?: boolean; outcome?: { deleted: number } };
  DeleteTemplate: { slot: Slot; id: string; number: number };
  Training: { slot: Slot };

  Session: undefined;
  EndSession: undefined;
  MissedPose: { pose: Pose };
  ReplaceTemplate: { pose: Pose; slot: Slot; id: string; number: number };
  Summary: { sessionId: string };

  History: undefined;
  SessionDetail: { sessionId: string };
  Diagnostics: undefined;
  ClearHistory: undefined;

  Settings: { outcome?: "modelReset" } | undefined;
  Threshold: undefined;
  Rounds: undefined;
  AlertStyle: undefined;
  Language: undefined;
  ResetModel: undefined;
  DeleteAll: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
