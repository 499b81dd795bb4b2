import { createNanoEvents } from "nanoevents";
import type { PermissionsAndroidStatic } from "react-native";

import type { MotionWindow } from "../../../models/MotionWindow";
import type { Sample } from "../../motion/slices";
import { addSamples, noSamplesYet } from "../../motion/windows";
import type { Spec as MonitorModule } from "../native/NativeMonitor";
import type { Tick, Watch } from "../types";

/** Android's `Sensor.TYPE_*` values. */
export const SENSOR_TYPES = { accelerometer: 1, gyroscope: 4 };
const NUMBERS_PER_SAMPLE = 5;

/** Turns the service's one event a second into that second's windows and its tick. */
export function createWearSensors(
  monitor: MonitorModule,
  permissions: Pick<PermissionsAndroidStatic, "request">,
): Pick<Watch, "motion" | "ticker"> {
  const events = createNanoEvents<{
    window(window: MotionWindow): void;
    tick(tick: Tick): void;
  }>();
  let windowing = noSamplesYet();

  monitor.onSecond(
    ({ now, samples, onBody, charging, resumed, interactive }) => {
      addSamples(windowing, unpack(samples)).forEach((window) =>
        events.emit("window", window),
      );
      events.emit("tick", {
        now,
        worn: onBody && !charging,
        inFront: resumed && interactive,
        dimmed: resumed && !interactive,
      });
    },
  );

  return {
    motion: {
      permission: () => (monitor.hasMotionAccess() ? "granted" : "denied"),
      requestPermission: () =>
        permissions.request("android.permission.ACTIVITY_RECOGNITION"),
      onWindow: (listener) => events.on("window", listener),
    },
    ticker: {
      async start(notice, limitSec) {
        // Android may kill an app whose service then fails to reach the foreground.
        if (!monitor.hasMotionAccess()) {
          throw new Error("A health service needs motion access.");
        }
        windowing = noSamplesYet();
        return monitor.start(notice, limitSec * 1000);
      },
      describe: (notice) => monitor.describe(notice),
      pause: (limitSec) => monitor.pause(limitSec * 1000),
      stop: () => monitor.stop(),
      onTick: (listener) => events.on("tick", listener),
    },
  };
}

function unpack(numbers: number[]): Sample[] {
  const samples: Sample[] = [];
  for (let at = 0; at < numbers.length; at += NUMBERS_PER_SAMPLE) {
    samples.push({
      sensor:
        numbers[at] === SENSOR_TYPES.gyroscope ? "gyroscope" : "accelerometer",
      t: numbers[at + 1] ?? NaN,
      x: numbers[at + 2] ?? NaN,
      y: numbers[at + 3] ?? NaN,
      z: numbers[at + 4] ?? NaN,
    });
  }
  return samples;
}
