import { createNanoEvents } from "nanoevents";
import type { EventSubscription } from "react-native";

import type { Sample } from "../src/core/motion/slices";
import type {
  NativeSecond,
  Spec,
} from "../src/core/platform/native/NativeMonitor";
import { SENSOR_TYPES } from "../src/core/platform/wear/sensors";

/** Lays samples out as the Kotlin service does. */
export function packSamples(samples: Sample[]): number[] {
  return samples.flatMap(({ sensor, t, x, y, z }) => [
    SENSOR_TYPES[sensor],
    t,
    x,
    y,
    z,
  ]);
}

const WORN_IN_THE_DARK = {
  onBody: true,
  charging: false,
  resumed: false,
  interactive: false,
};

/** Stands in for the Kotlin module, beneath the app's real sensor adapter. */
export class FakeMonitorModule implements Spec {
  private events = createNanoEvents();
  motionAccess = true;
  isSampling = false;

  hasMotionAccess = () => this.motionAccess;

  async start() {
    this.isSampling = true;
  }

  describe() {}

  pause() {
    this.isSampling = false;
  }

  stop() {
    this.isSampling = false;
  }

  onSecond = (listener: (second: NativeSecond) => void) =>
    ({ remove: this.events.on("second", listener) }) as EventSubscription;

  emitSecond(second: Partial<NativeSecond>) {
    if (this.isSampling) {
      this.events.emit("second", { ...WORN_IN_THE_DARK, ...second });
    }
  }
}
