import type { Spec as MonitorModule } from "../native/NativeMonitor";
import type { KeyValueStorage, Watch } from "../types";
import { createWearDevice, type DeviceModules } from "./device";
import { createWearNotifier, type NotifierModules } from "./notifier";
import { createWearSensors } from "./sensors";
import { VIBRATIONS } from "./vibrations";

/** Part of the stored format: another name would open an empty database. */
const DATABASE_NAME = "sidelong";

type WearModules = DeviceModules &
  NotifierModules & {
    monitor: MonitorModule;
    openStorage(databaseName: string): KeyValueStorage;
  };

/** Puts the native modules behind the app's own interfaces. */
export function createWearWatch(modules: WearModules): Watch {
  const device = createWearDevice(modules);
  return {
    ...createWearSensors(modules.monitor, modules.permissions),
    notifier: createWearNotifier(modules, device),
    haptics: {
      pulse: (cue = "reminder") => modules.alerts.pulse(VIBRATIONS[cue]),
    },
    storage: modules.openStorage(DATABASE_NAME),
    device,
  };
}
