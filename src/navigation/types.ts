import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Slot } from "../models/Slot";

export type Routes = {
  Notice: undefined;
  LoadFailed: undefined;
  Home: undefined;
  SensorsFailed: undefined;

  Postures: { nearDuplicateId?: string } | undefined;
  Slot: { slot: Slot; listOnly?: boolean };
  DeleteTemplate: { id: string; number: number };
  Training: { slot: Slot };

  Session: undefined;
  EndSession: undefined;
  Summary: { sessionId: string };

  History: undefined;
  SessionDetail: { sessionId: string };
  Diagnostics: undefined;
  ClearHistory: undefined;

  Settings: undefined;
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
