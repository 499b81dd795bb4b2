import { createNanoEvents } from "nanoevents";

import { FakeMonitorModule } from "../../dev/monitorModule.fake";
import { createWearWatch } from "../../src/core/platform/wear/watch";
import { watchWith } from "./launch";

/** The real adapters, over fakes of the modules that index.js hands in. */
export function wearWatch({
  alerts = {},
  initialUrl = null,
  fakes = watchWith({ settings: { alertStyle: "notification" } }),
} = {}) {
  const events = createNanoEvents();
  const addEventListener = (name, listener) => ({
    remove: events.on(name, listener),
  });
  const { storage, device } = fakes;

  const modules = {
    monitor: new FakeMonitorModule(),
    alerts: {
      areNotificationsEnabled: () => true,
      isReminderChannelBlocked: () => false,
      isVibratingChannelMuted: () => false,
      isInterruptionFilterOn: () => false,
      pulse: jest.fn(),
      show: jest.fn(async () => {}),
      cancel: jest.fn(),
      ...alerts,
    },
    watch: {
      elapsedRealtime: device.now,
      versionName: device.appVersion,
      isScreenRound: device.isScreenRound,
      isInFront: device.isInFront,
      randomUuid: device.randomUuid,
      onDim: (listener) => addEventListener("dim", listener),
      onWake: (listener) => addEventListener("wake", listener),
    },
    localize: {
      getLocales: () => [{ languageCode: "fr" }, { languageCode: "en" }],
      uses24HourClock: device.uses24HourClock,
    },
    appState: { addEventListener },
    backHandler: { addEventListener: jest.fn(addEventListener), exitApp() {} },
    linking: {
      addEventListener,
      openSettings() {},
      getInitialURL: jest.fn(async () => initialUrl),
    },
    permissions: { request: jest.fn(async () => "granted") },
    openStorage: jest.fn(() => storage),
  };

  return {
    watch: createWearWatch(modules),
    modules,
    device,
    storage,
    emit: (name, value) => events.emit(name, value),
  };
}
