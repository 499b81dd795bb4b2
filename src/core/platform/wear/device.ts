import { createNanoEvents } from "nanoevents";
import type { AppStateStatic, BackHandlerStatic, Linking } from "react-native";
import type * as Localize from "react-native-localize";

import type { Spec as WatchModule } from "../native/NativeWatch";
import type { Device } from "../types";

export interface DeviceModules {
  watch: WatchModule;
  appState: Pick<AppStateStatic, "addEventListener">;
  backHandler: BackHandlerStatic;
  linking: Pick<Linking, "openSettings">;
  localize: Pick<typeof Localize, "getLocales" | "uses24HourClock">;
}

export function createWearDevice({
  watch,
  appState,
  backHandler,
  linking,
  localize,
}: DeviceModules): Device {
  const events = createNanoEvents<{
    return(): void;
    leave(): void;
    dim(): void;
  }>();
  appState.addEventListener("change", (state) =>
    events.emit(state === "active" ? "return" : "leave"),
  );
  // On Wear OS 6 the app stays "active" all through ambient mode.
  watch.onDim(() => events.emit("dim"));
  watch.onWake(() => events.emit("return"));

  return {
    now: () => watch.elapsedRealtime(),
    randomUuid: () => watch.randomUuid(),
    appVersion: () => watch.versionName(),
    isScreenRound: () => watch.isScreenRound(),
    isInFront: () => watch.isInFront(),
    languages: () =>
      localize.getLocales().map(({ languageCode }) => languageCode),
    uses24HourClock: () => localize.uses24HourClock(),
    openSystemSettings: () => linking.openSettings(),
    leaveApp: () => backHandler.exitApp(),

    onBackButton(listener) {
      const subscription = backHandler.addEventListener(
        "hardwareBackPress",
        () => {
          listener();
          return true;
        },
      );
      return () => subscription.remove();
    },

    onReturn: (listener) => events.on("return", listener),
    onDim: (listener) => events.on("dim", listener),
    onLeave: (listener) => events.on("leave", listener),
  };
}
