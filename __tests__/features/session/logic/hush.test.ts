import { canHush, isHushed } from "../../../../src/features/session/logic/hush";
import { makeTemplate, tilted } from "../../../support/builders";

const AT_ZERO = [makeTemplate()];

describe("with a false alarm noted at 0.15 rad, a window", () => {
  const hushedAt = (angle, templates = AT_ZERO) =>
    isHushed(tilted(angle), [tilted(0.15)], templates);

  it("is hushed 0.25 rad from it", () => {
    expect(hushedAt(0.4)).toBe(true);
  });

  it("is not hushed just over 0.25 rad from it", () => {
    expect(hushedAt(0.4001)).toBe(false);
  });

  it("is hushed when just nearer to it than to the template", () => {
    expect(hushedAt(0.0751)).toBe(true);
  });

  it("is not hushed when exactly as near to a template", () => {
    expect(hushedAt(0, [makeTemplate({ gravityMean: tilted(-0.15) })])).toBe(
      false,
    );
  });

  it("is not hushed when nearer to any one template", () => {
    expect(
      hushedAt(0.25, [...AT_ZERO, makeTemplate({ gravityMean: tilted(0.3) })]),
    ).toBe(false);
  });
});

it("a window is hushed by any one of several noted directions", () => {
  expect(isHushed(tilted(-0.2), [tilted(0.2), tilted(-0.2)], AT_ZERO)).toBe(
    true,
  );
});

describe("a false alarm's direction", () => {
  it("is not noted at 0.05 rad from the template", () => {
    expect(canHush(tilted(0.05), AT_ZERO)).toBe(false);
  });

  it("is noted at just over 0.05 rad", () => {
    expect(canHush(tilted(0.0501), AT_ZERO)).toBe(true);
  });
});
