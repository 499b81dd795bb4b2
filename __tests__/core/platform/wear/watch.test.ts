import { packSamples } from "../../../../dev/monitorModule.fake";
import { startRuntime } from "../../../../src/app/startRuntime";
import { templatesAtom } from "../../../../src/atoms/templateAtoms";
import { makeSample, numbered } from "../../../support/builders";
import { promisesSettled } from "../../../support/launch";
import { wearWatch } from "../../../support/wearWatch";

/** Both sensors at 10 Hz: the 20 samples of a second in the trained pose. */
const heldSecond = (fromMs) =>
  numbered(10, (index) => [
    makeSample(fromMs + index * 100, { x: 8, z: 6 }),
    makeSample(fromMs + index * 100, { sensor: "gyroscope", z: 0.01 }),
  ]).flat();

async function afterNativeEvents(count, options = {}) {
  const wear = wearWatch(options);
  const runtime = startRuntime(wear.watch);
  await promisesSettled();
  await runtime.session.start();
  for (let second = 0; second < count; second++) {
    const samples = packSamples(heldSecond(second * 1000));
    wear.device.clockMs += 1000;
    wear.modules.monitor.emitSecond({
      now: wear.device.now(),
      samples,
    });
    await promisesSettled();
  }
  return { ...wear, store: runtime.store };
}

describe("over the real adapters", () => {
  it("one native event a second is all that a reminder takes", async () => {
    const { modules } = await afterNativeEvents(11);

    expect(modules.alerts.show).toHaveBeenCalledTimes(1);
  });

  it("a reminder in Bedtime mode becomes an alarm pulse", async () => {
    const { modules } = await afterNativeEvents(11, {
      alerts: { isInterruptionFilterOn: () => true },
    });

    expect(modules.alerts.pulse).toHaveBeenCalledTimes(1);
  });

  it("the notification's False alarm button tunes the template", async () => {
    const { modules, emit, store } = await afterNativeEvents(11);
    const [{ buttons }] = modules.alerts.show.mock.lastCall;

    emit(
      "url",
      buttons.find(({ label }) => label === "False alarm"),
    );

    expect(store.get(templatesAtom)).toMatchObject([{ matchThreshold: 0.94 }]);
  });

  it("storage is the database that format 1 was written to", () => {
    expect(wearWatch().modules.openStorage).toHaveBeenCalledWith("sidelong");
  });
});
