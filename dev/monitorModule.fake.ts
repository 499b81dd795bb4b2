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
  service: "stopped" | "sampling" | "paused" = "stopped";
  /** Each start waits for this, so that a test can make one slow or fail. */
  beforeStart: () => Promise<unknown> | void = () => {};

  hasMotionAccess = () => this.motionAccess;

  async start() {
    await this.beforeStart();
    this.service = "sampling";
  }

  describe() {}

  pause() {
    if (this.service === "sampling") {
      this.service = "paused";
    }
  }

  stop() {
    this.service = "stopped";
  }

  onSecond = (listener: (second: NativeSecond) => void) =>
    ({ remove: this.events.on("second", listener) }) as EventSubscription;

  emitSecond(second: Partial<NativeSecond>) {
    if (this.service === "sampling") {
      this.events.emit("second", { ...WORN_IN_THE_DARK, ...second });
    }
  }
}
