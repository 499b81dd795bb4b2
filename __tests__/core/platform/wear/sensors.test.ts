import { packSamples } from "../../../../dev/monitorModule.fake";
import { makeSample, numbered } from "../../../support/builders";
import { wearWatch } from "../../../support/wearWatch";

const TICK = { now: 1000, worn: true, inFront: false, dimmed: false };
const atRest = (fromMs) =>
  packSamples(numbered(10, (index) => makeSample(fromMs + index * 100)));

async function sampling() {
  const { watch, modules } = wearWatch();
  const heard = [];
  watch.motion.onWindow((window) => heard.push(window));
  watch.ticker.onTick((tick) => heard.push(tick));
  await watch.ticker.start({}, 60);
  return {
    ...watch,
    heard,
    deliver: (samples, state = {}) =>
      modules.monitor.emitSecond({ now: TICK.now, samples, ...state }),
  };
}

describe("one native event", () => {
  it("gives its second's ten windows, and then its tick", async () => {
    const { heard, deliver } = await sampling();
    deliver(atRest(0));
    heard.length = 0;

    deliver(atRest(1000));

    expect(heard).toMatchObject([
      ...numbered(10, (index) => ({ t: 1000 + index * 100 })),
      TICK,
    ]);
  });

  it("gives the tick alone when it has no samples", async () => {
    const { heard, deliver } = await sampling();

    deliver([]);

    expect(heard).toEqual([TICK]);
  });

  it.each([
    [{ onBody: false }, { worn: false }],
    [{ charging: true }, { worn: false }],
    [{ resumed: true, interactive: true }, { inFront: true }],
    [{ resumed: true }, { dimmed: true }],
    [{ interactive: true }, {}],
  ])("with %j changes the tick by %j", async (state, change) => {
    const { heard, deliver } = await sampling();

    deliver([], state);

    expect(heard).toEqual([{ ...TICK, ...change }]);
  });

  it("is read as sensor type, time, x, y and z", async () => {
    const { heard, deliver } = await sampling();

    deliver(
      numbered(6, (index) => [
        1,
        index * 100,
        9.81,
        0,
        -4.9,
        4,
        index * 100,
        0,
        0.25,
        0,
      ]).flat(),
    );

    expect(heard[0]).toMatchObject({
      gravity: [expect.closeTo(1), 0, expect.closeTo(-0.5)],
      rotationRate: 0.25,
    });
  });
});

describe("the ticker", () => {
  it("makes no window from samples that came before a pause", async () => {
    const { heard, deliver, ticker } = await sampling();
    deliver(atRest(0));
    ticker.pause();
    heard.length = 0;

    await ticker.start({}, 60);
    deliver(atRest(60_000));

    expect(heard[0].t).toBe(60_500);
  });

  it("refuses to start without motion access", async () => {
    const { watch, modules } = wearWatch();

    modules.monitor.motionAccess = false;

    await expect(watch.ticker.start({}, 60)).rejects.toThrow("motion access");
  });
});

describe("motion access", () => {
  it("is denied when the module says so", () => {
    const { watch, modules } = wearWatch();

    modules.monitor.motionAccess = false;

    expect(watch.motion.permission()).toBe("denied");
  });

  it("is asked for as activity recognition", async () => {
    const { watch, modules } = wearWatch();

    await watch.motion.requestPermission();

    expect(modules.permissions.request).toHaveBeenCalledWith(
      "android.permission.ACTIVITY_RECOGNITION",
    );
  });
});
