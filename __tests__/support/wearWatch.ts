import { createNanoEvents } from "nanoevents";

import { FakeMonitorModule } from "../../dev/monitorModule.fake";
import { createWearWatch } from "../../src/core/platform/wear/watch";
import { watchWith } from "./launch";

/** The real adapters, over fakes of the modules that index.js hands in. */
export function wearWatch({ alerts = {}, initialUrl = null } = {}) {
  const events = createNanoEvents();
  const addEventListener = (name, listener) => ({
    remove: events.on(name, listener),
  });
  const { storage, device } = watchWith({
    settings: { alertStyle: "notification" },
  });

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
      elapsedRealtime: () => 0,
      randomUuid: device.randomUuid,
      onWake: (listener) => addEventListener("wake", listener),
    },
    localize: {
      getLocales: () => [{ languageCode: "fr" }, { languageCode: "en" }],
    },
    appState: { addEventListener },
    backHandler: { addEventListener: jest.fn(addEventListener) },
    linking: {
      addEventListener,
      getInitialURL: jest.fn(async () => initialUrl),
    },
    permissions: { request: jest.fn(async () => "granted") },
    openStorage: jest.fn(() => storage),
  };

  return {
    watch: createWearWatch(modules),
    modules,
    emit: (name, value) => events.emit(name, value),
  };
}
