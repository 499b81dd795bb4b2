import fc from "fast-check";

import { addSamples, noSamplesYet } from "../../../src/core/motion/windows";
import { makeSample, numbered } from "../../support/builders";

const G = 9.80665;

const windowsOf = (samples) => addSamples(noSamplesYet(), samples);
function windowsOfBatches(batches) {
  const windowing = noSamplesYet();
  return batches.flatMap((batch) => addSamples(windowing, batch));
}
const endsOf = (samples) => windowsOf(samples).map(({ t }) => t);
const gyro = (t, overrides) =>
  makeSample(t, { sensor: "gyroscope", z: 0, ...overrides });

/** Samples from `fromMs` up to and including `toMs`. */
const steady = (fromMs, toMs, { stepMs = 100, ...values } = {}) =>
  numbered((toMs - fromMs) / stepMs + 1, (index) =>
    makeSample(fromMs + index * stepMs, values),
  );

describe("windows", () => {
  it.each([10, 25, 100])("come every 100 ms of sensor time at %i Hz", (hz) => {
    const ends = endsOf(steady(0, 2000, { stepMs: 1000 / hz }));

    expect(ends.filter((t) => t > 1000)).toEqual(
      numbered(10, (index) => 1100 + index * 100),
    );
  });

  it("give gravity as the mean acceleration in g", () => {
    const samples = [
      ...steady(0, 400, { x: G }),
      ...steady(500, 1000, { y: -G }),
    ];

    expect(windowsOf(samples).at(-1).gravity).toEqual(
      [0.5, -0.5, 1].map((g) => expect.closeTo(g, 9)),
    );
  });

  it("cover only the second that ends there", () => {
    const samples = [...steady(0, 900, { x: G }), ...steady(1000, 2000)];

    expect(windowsOf(samples).at(-1).gravity[0]).toBe(0);
  });

  it("give the sum of the three axes' variances in g²", () => {
    const samples = numbered(11, (index) => {
      const swing = index % 2 ? G : -G;
      return makeSample(index * 100, {
        x: 0.1 * swing,
        y: 0.2 * swing,
        z: G + 0.3 * swing,
      });
    });

    expect(windowsOf(samples).at(-1).accelVariance).toBeCloseTo(
      0.01 + 0.04 + 0.09,
      9,
    );
  });

  it("give the mean angular speed, whichever way the wrist turns", () => {
    const samples = [
      ...steady(0, 900),
      gyro(300, { x: 0.3, y: 0.4 }),
      gyro(600, { z: -1 }),
      gyro(900, {}),
      gyro(1000, {}),
      makeSample(1000),
    ];

    expect(windowsOf(samples).at(-1).rotationRate).toBeCloseTo(0.5, 9);
  });

  it("leave out a gyroscope sample from just after their end", () => {
    const samples = [...steady(0, 900), gyro(1000, { x: 3 }), makeSample(1000)];

    expect(windowsOf(samples).at(-1).rotationRate).toBe(0);
  });

  it("show no rotation on a watch with no gyroscope", () => {
    expect(windowsOf(steady(0, 1000)).at(-1).rotationRate).toBe(0);
  });

  it("are not made from a second with 4 samples", () => {
    expect(windowsOf(steady(0, 3000, { stepMs: 250 }))).toEqual([]);
  });

  it("are made from a second with 5 samples", () => {
    expect(endsOf(steady(0, 1000, { stepMs: 200 }))).toContain(1000);
  });

  it("are not made from gyroscope samples", () => {
    const samples = [
      makeSample(0),
      ...steady(0, 900, { sensor: "gyroscope" }),
      makeSample(1000),
    ];

    expect(windowsOf(samples)).toEqual([]);
  });

  it("are not made inside a gap", () => {
    const ends = endsOf([...steady(0, 1000), ...steady(9000, 10_000)]);

    expect(ends.filter((t) => t > 1600 && t < 9500)).toEqual([]);
  });

  it("come no faster when timestamps repeat", () => {
    const doubled = steady(0, 3000).flatMap((sample) => [sample, sample]);

    expect(endsOf(doubled).filter((t) => t > 1000)).toHaveLength(20);
  });

  it.each([
    ["a NaN value", { x: NaN }],
    ["an infinite value", { y: Infinity }],
    ["a NaN timestamp", { t: NaN }],
    ["all zeros", { z: 0 }],
  ])("ignore a sample with %s", (_, fault) => {
    const samples = [
      ...steady(0, 500),
      makeSample(550, fault),
      ...steady(600, 2000),
    ];

    expect(windowsOf(samples)).toEqual(windowsOf(steady(0, 2000)));
  });

  it("keep their pace when a sample comes a little out of order", () => {
    const samples = [
      ...steady(0, 1500),
      makeSample(600),
      ...steady(1600, 2000),
    ];

    expect(endsOf(samples)).toEqual(endsOf(steady(0, 2000)));
  });

  it.each([
    ["far in the past", -1e9],
    ["far in the future", 1e12],
  ])("go on after one timestamp %s", (_, t) => {
    const samples = [...steady(0, 1000), makeSample(t), ...steady(1100, 2000)];

    expect(endsOf(samples).at(-1)).toBe(2000);
  });

  it("need no more than about a second of memory", () => {
    const windowing = noSamplesYet();

    addSamples(windowing, steady(0, 60_000));

    expect(windowing.slices.size).toBeLessThanOrEqual(11);
  });

  it("need two bursts of memory at most while only the gyroscope delivers", () => {
    const samples = [
      makeSample(0),
      ...steady(0, 60_000, { sensor: "gyroscope" }),
    ];

    const windowing = noSamplesYet();

    addSamples(windowing, samples);

    expect(windowing.slices.size).toBeLessThanOrEqual(230);
  });

  it("start afresh when time falls back by a second", () => {
    const samples = [...steady(0, 2000, { x: G }), ...steady(1000, 1500)];

    expect(windowsOf(samples).at(-1)).toMatchObject({
      t: 1500,
      gravity: [0, 0, expect.closeTo(1)],
    });
  });

  it("do not depend on how samples that come in order are batched", () => {
    const reading = fc.record({
      sensor: fc.constantFrom("accelerometer", "accelerometer", "gyroscope"),
      gapMs: fc.oneof(
        { weight: 30, arbitrary: fc.integer({ min: 0, max: 120 }) },
        { weight: 1, arbitrary: fc.integer({ min: 0, max: 3000 }) },
      ),
      x: fc.double({ min: -20, max: 20 }),
      endsBatch: fc.boolean(),
    });

    const holds = fc.property(
      fc.array(reading, { minLength: 50, maxLength: 200 }),
      (readings) => {
        let t = 0;
        const batches = [[gyro(0)]];
        for (const { gapMs, endsBatch, ...values } of readings) {
          t += gapMs;
          batches.at(-1).push(makeSample(t, values));
          if (endsBatch) {
            batches.push([]);
          }
        }

        expect(windowsOfBatches(batches)).toEqual(windowsOf(batches.flat()));
      },
    );

    fc.assert(holds, { seed: 1 });
  });
});

describe("a gyroscope", () => {
  const turning = (fromMs, toMs) =>
    steady(fromMs, toMs, { sensor: "gyroscope", z: 2 });
  const ratesOf = (batches) =>
    new Set(windowsOfBatches(batches).map(({ rotationRate }) => rotationRate));

  it.each([500, 11_000])("that is %i ms behind is in every window", (lagMs) => {
    const batches = [
      [...steady(0, 1000 + lagMs), ...turning(0, 1000)],
      turning(1100, 1000 + lagMs),
    ];

    expect(windowsOfBatches(batches)).toEqual(windowsOf(batches.flat()));
    expect(ratesOf(batches)).toEqual(new Set([2]));
  });

  it("that is 10 s ahead is in every window", () => {
    expect(ratesOf([turning(0, 10_000), steady(0, 10_000)])).toEqual(
      new Set([2]),
    );
  });

  it("that is over 11 s behind is not waited for", () => {
    expect(endsOf([gyro(0), ...steady(0, 11_100)]).at(-1)).toBe(11_100);
  });
});
