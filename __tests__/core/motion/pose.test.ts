import { measurePose } from "../../../src/core/motion/pose";
import { makeWindow, tilted, times } from "../../support/builders";

const STILL = makeWindow();
const MOVING = makeWindow({ gravity: tilted(1), accelVariance: 0.5 });

/** A capture that leans `angle` one way, then as far the other way. */
const swaying = (angle) => [
  ...times(40, makeWindow({ gravity: tilted(angle) })),
  ...times(40, makeWindow({ gravity: tilted(-angle) })),
];

describe("a capture", () => {
  it("is accepted with 60 still windows", () => {
    expect(measurePose(times(60, STILL)).phase).toBe("captured");
  });

  it("is too much movement with 59 still windows of 80", () => {
    expect(
      measurePose([...times(59, STILL), ...times(21, MOVING)]).reason,
    ).toBe("tooMuchMovement");
  });

  it("is too little data with 59 windows in all", () => {
    expect(measurePose(times(59, STILL)).reason).toBe("tooLittleData");
  });

  it("is too little data when every vector is zero", () => {
    expect(
      measurePose(times(80, makeWindow({ gravity: [0, 0, 0] }))).reason,
    ).toBe("tooLittleData");
  });

  it("is accepted at a spread of 0.25 rad", () => {
    expect(measurePose(swaying(0.25)).phase).toBe("captured");
  });

  it("is too much movement at a spread just over 0.25 rad", () => {
    expect(measurePose(swaying(0.2501)).reason).toBe("tooMuchMovement");
  });

  it("is too much movement when its directions cancel out", () => {
    const flipped = makeWindow({ gravity: [0, 0, -1] });

    expect(
      measurePose([...times(40, STILL), ...times(40, flipped)]).reason,
    ).toBe("tooMuchMovement");
  });
});

describe("a pose", () => {
  it("has a unit vector for its mean", () => {
    const { pose } = measurePose(
      times(80, makeWindow({ gravity: [0, 0.66, 0.88] })),
    );

    expect(pose.gravityMean).toEqual([
      0,
      expect.closeTo(0.6, 9),
      expect.closeTo(0.8, 9),
    ]);
  });

  it("has the mean angle from that mean for its spread", () => {
    const { pose } = measurePose([...swaying(0.2), ...times(80, STILL)]);

    expect(pose.gravitySpread).toBeCloseTo(0.1, 6);
  });

  it.each([
    ["moving", MOVING],
    ["zero", makeWindow({ gravity: [0, 0, 0] })],
    ["NaN", makeWindow({ gravity: [NaN, 0, 1] })],
  ])("leaves out windows that are %s", (_, stray) => {
    const { pose } = measurePose([...times(70, STILL), ...times(10, stray)]);

    expect(pose).toEqual({
      gravityMean: [0, 0, 1],
      gravitySpread: 0,
      sampleCount: 70,
    });
  });
});
