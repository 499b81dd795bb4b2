import fc from "fast-check";

import { tuneTemplate } from "../../src/models/tuning";
import { makeTemplate } from "../support/builders";

const tuned = (matchThreshold, verdict) =>
  tuneTemplate(makeTemplate({ matchThreshold }), verdict);

describe("a false alarm", () => {
  it("raises 0.93 to exactly 0.94", () => {
    expect(tuned(0.93, "false").matchThreshold).toBe(0.94);
  });

  it.each([0.975, 0.98])("raises %f no higher than 0.98", (threshold) => {
    expect(tuned(threshold, "false").matchThreshold).toBe(0.98);
  });

  it("is counted, even at the ceiling", () => {
    expect(tuned(0.98, "false")).toMatchObject({
      falseCount: 1,
      accurateCount: 0,
    });
  });
});

describe("an accurate reminder", () => {
  it("lowers 0.93 to exactly 0.925", () => {
    expect(tuned(0.93, "accurate").matchThreshold).toBe(0.925);
  });

  it.each([0.855, 0.85])("lowers %f no further than 0.85", (threshold) => {
    expect(tuned(threshold, "accurate").matchThreshold).toBe(0.85);
  });

  it("is counted, even at the floor", () => {
    expect(tuned(0.85, "accurate")).toMatchObject({
      accurateCount: 1,
      falseCount: 0,
    });
  });
});

it("no run of feedback takes a threshold out of range", () => {
  const run = fc.tuple(fc.constantFrom("accurate", "false"), fc.nat(40));

  const holds = fc.property(fc.array(run), (runs) => {
    const verdicts = runs.flatMap(([verdict, count]) =>
      Array(count).fill(verdict),
    );

    const { matchThreshold } = verdicts.reduce(tuneTemplate, makeTemplate());

    expect(matchThreshold).toBeGreaterThanOrEqual(0.85);
    expect(matchThreshold).toBeLessThanOrEqual(0.98);
  });

  fc.assert(holds, { seed: 1 });
});
