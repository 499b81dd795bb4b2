import { setImmediate as promisesSettled } from "node:timers/promises";

import { startRuntime } from "../src/app/startRuntime";
import { createWearSensors } from "../src/core/platform/wear/sensors";
import { FakeMonitorModule } from "./monitorModule.fake";
import { FakeWatch } from "./watch.fake";

export type HeadlessApp = Awaited<ReturnType<typeof startHeadless>>;

/** The app with its screen off, fed raw samples through the real sensor adapter. */
export async function startHeadless(stored: Record<string, string> = {}) {
  const monitor = new FakeMonitorModule();
  const fakes = new FakeWatch(stored);
  const sensors = createWearSensors(monitor, {
    request: async () => "granted",
  });
  const runtime = startRuntime({ ...fakes, ...sensors });
  await promisesSettled();

  async function playSecond(samples: number[]) {
    fakes.device.clockMs += 1000;
    monitor.emitSecond({
      now: fakes.device.now(),
      samples,
    });
    await promisesSettled();
  }

  return { ...runtime, fakes, monitor, playSecond };
}
