import { findMatch } from "../../../../src/features/session/logic/matching";
import { makeTemplate, tilted } from "../../../support/builders";

const FACE_UP = tilted(0);
const LEFT = { side: "left", hand: "left" };
const RIGHT = { side: "right", hand: "left" };

const templateAt = (angle, overrides) =>
  makeTemplate({ gravityMean: tilted(angle), ...overrides });
const withSimilarity = (cosine) => [Math.sqrt(1 - cosine ** 2), 0, cosine];

describe("findMatch", () => {
  it("matches at a similarity equal to the threshold", () => {
    const template = templateAt(0);

    expect(findMatch(withSimilarity(0.93), [template], null)).toBe(template);
  });

  it("does not match just below the threshold", () => {
    expect(findMatch(withSimilarity(0.9299), [templateAt(0)], null)).toBeNull();
  });

  it("matches nothing without templates", () => {
    expect(findMatch(FACE_UP, [], LEFT)).toBeNull();
  });

  it("picks the nearest of the templates that pass", () => {
    const nearest = templateAt(0.1);

    expect(
      findMatch(FACE_UP, [templateAt(0.2), nearest, templateAt(0.3)], null),
    ).toBe(nearest);
  });

  it("picks the older of two identical templates", () => {
    const older = templateAt(0.1);

    expect(findMatch(FACE_UP, [older, templateAt(0.1)], null)).toBe(older);
  });

  it("lets no looser neighbour match in place of the nearest", () => {
    const strict = templateAt(0.25, { ...RIGHT, matchThreshold: 0.98 });
    const loose = templateAt(0.26, { ...LEFT, matchThreshold: 0.85 });

    expect(findMatch(FACE_UP, [strict, loose], LEFT)).toBeNull();
  });
});

describe("a near tie", () => {
  const nearest = templateAt(0.2, RIGHT);

  it("stays with the current slot at 0.05 rad further off", () => {
    const current = templateAt(0.25, LEFT);

    expect(findMatch(FACE_UP, [nearest, current], LEFT)).toBe(current);
  });

  it("is no tie at more than 0.05 rad further off", () => {
    expect(findMatch(FACE_UP, [nearest, templateAt(0.2501, LEFT)], LEFT)).toBe(
      nearest,
    );
  });

  it("is no tie when the current slot's template fails its own threshold", () => {
    const current = templateAt(0.22, { ...LEFT, matchThreshold: 0.98 });

    expect(findMatch(FACE_UP, [nearest, current], LEFT)).toBe(nearest);
  });

  it("goes to the nearest when there is no current slot", () => {
    expect(findMatch(FACE_UP, [templateAt(0.22, LEFT), nearest], null)).toBe(
      nearest,
    );
  });
});
