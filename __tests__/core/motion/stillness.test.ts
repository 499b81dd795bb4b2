import { isStill } from "../../../src/core/motion/stillness";
import { makeWindow } from "../../support/builders";

describe("a window", () => {
  it("is still just under both limits", () => {
    expect(
      isStill(makeWindow({ accelVariance: 0.01999, rotationRate: 0.4999 })),
    ).toBe(true);
  });

  it("is not still at a variance of 0.02 g²", () => {
    expect(isStill(makeWindow({ accelVariance: 0.02 }))).toBe(false);
  });

  it("is not still at a rotation of 0.5 rad/s", () => {
    expect(isStill(makeWindow({ rotationRate: 0.5 }))).toBe(false);
  });

  it("is not still when its variance is NaN", () => {
    expect(isStill(makeWindow({ accelVariance: NaN }))).toBe(false);
  });
});
