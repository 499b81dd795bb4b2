import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import type { ComponentProps } from "react";

import { settingsAtom } from "../atoms/settingsAtoms";
import { loadStatusAtom } from "../atoms/storageStatusAtoms";
import { SensorsFailedScreen } from "../features/access/screens/SensorsFailedScreen";
import { DeleteAllScreen } from "../features/data/screens/DeleteAllScreen";
import { LoadFailedScreen } from "../features/data/screens/LoadFailedScreen";
import { ClearHistoryScreen } from "../features/history/screens/ClearHistoryScreen";
import { DiagnosticsScreen } from "../features/history/screens/DiagnosticsScreen";
import { HistoryScreen } from "../features/history/screens/HistoryScreen";
import { SessionDetailScreen } from "../features/history/screens/SessionDetailScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { NoticeScreen } from "../features/onboarding/screens/NoticeScreen";
import { DeleteTemplateScreen } from "../features/postures/screens/DeleteTemplateScreen";
import { PosturesScreen } from "../features/postures/screens/PosturesScreen";
import { SlotScreen } from "../features/postures/screens/SlotScreen";
import { TrainingScreen } from "../features/postures/screens/TrainingScreen";
import { EndSessionScreen } from "../features/session/screens/EndSessionScreen";
import { MissedPoseScreen } from "../features/session/screens/MissedPoseScreen";
import { ReplaceTemplateScreen } from "../features/session/screens/ReplaceTemplateScreen";
import { SessionScreen } from "../features/session/screens/SessionScreen";
import { SummaryScreen } from "../features/session/screens/SummaryScreen";
import { AboutScreen } from "../features/settings/screens/AboutScreen";
import { AlertStyleScreen } from "../features/settings/screens/AlertStyleScreen";
import { LanguageScreen } from "../features/settings/screens/LanguageScreen";
import { ResetModelScreen } from "../features/settings/screens/ResetModelScreen";
import { RoundsScreen } from "../features/settings/screens/RoundsScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { ThresholdScreen } from "../features/settings/screens/ThresholdScreen";
import { HoldWhileCovered } from "./holdWhileUnseen";
import type { Routes } from "./types";

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const heldWhileCovered = (screen: ComponentProps<typeof HoldWhileCovered>) => (
  <HoldWhileCovered {...screen} />
);

export function ScreenStack() {
  const hasData = useAtomValue(loadStatusAtom) === "ready";
  const { disclaimerAccepted } = useAtomValue(settingsAtom);

  return (
    <Navigator
      screenOptions={{ headerShown: false, animation: "fade" }}
      screenLayout={heldWhileCovered}
    >
      {!hasData && failedReadScreens}
      {hasData && !disclaimerAccepted && (
        <Screen name="Notice" component={NoticeScreen} />
      )}
      {hasData && disclaimerAccepted && mainScreens}
    </Navigator>
  );
}

const failedReadScreens = (
  <>
    <Screen name="LoadFailed" component={LoadFailedScreen} />
    <Screen
      name="DeleteAll"
      component={DeleteAllScreen}
      navigationKey="unread"
    />
  </>
);

const mainScreens = (
  <>
    <Screen name="Home" component={HomeScreen} />
    <Screen name="SensorsFailed" component={SensorsFailedScreen} />

    <Screen name="Postures" component={PosturesScreen} />
    <Screen name="Slot" component={SlotScreen} />
    <Screen name="DeleteTemplate" component={DeleteTemplateScreen} />
    <Screen name="Training" component={TrainingScreen} />

    <Screen name="Session" component={SessionScreen} />
    <Screen name="EndSession" component={EndSessionScreen} />
    <Screen name="MissedPose" component={MissedPoseScreen} />
    <Screen name="ReplaceTemplate" component={ReplaceTemplateScreen} />
    <Screen name="Summary" component={SummaryScreen} />

    <Screen name="History" component={HistoryScreen} />
    <Screen name="SessionDetail" component={SessionDetailScreen} />
    <Screen name="Diagnostics" component={DiagnosticsScreen} />
    <Screen name="ClearHistory" component={ClearHistoryScreen} />

    <Screen name="Settings" component={SettingsScreen} />
    <Screen name="Threshold" component={ThresholdScreen} />
    <Screen name="Rounds" component={RoundsScreen} />
    <Screen name="AlertStyle" component={AlertStyleScreen} />
    <Screen name="Language" component={LanguageScreen} />
    <Screen name="ResetModel" component={ResetModelScreen} />
    <Screen name="DeleteAll" component={DeleteAllScreen} />
    <Screen name="About" component={AboutScreen} />
  </>
);
