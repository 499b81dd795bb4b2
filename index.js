import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import {
  AppRegistry,
  AppState,
  BackHandler,
  Linking,
  PermissionsAndroid,
} from "react-native";
import * as localize from "react-native-localize";

import { App } from "./src/app/App";
import { startRuntime } from "./src/app/startRuntime";
import alerts from "./src/core/platform/native/NativeAlerts";
import monitor from "./src/core/platform/native/NativeMonitor";
import watch from "./src/core/platform/native/NativeWatch";
import { createWearWatch } from "./src/core/platform/wear/watch";

// Once a process, not once an activity: a new activity finds the session running.
const runtime = startRuntime(
  createWearWatch({
    alerts,
    monitor,
    watch,
    localize,
    appState: AppState,
    backHandler: BackHandler,
    linking: Linking,
    permissions: PermissionsAndroid,
    openStorage: createAsyncStorage,
  }),
);

function Sidelong() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent("Sidelong", () => Sidelong);
