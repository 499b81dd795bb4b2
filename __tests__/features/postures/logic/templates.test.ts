import { isNearDuplicate } from "../../../../src/features/postures/logic/templates";
import { isSlotFull } from "../../../../src/models/PostureTemplate";
import { makeTemplate, tilted, times } from "../../../support/builders";

const SLOT = { side: "left", hand: "left" };

describe("a slot", () => {
  it("has room with 4 templates, whatever other slots hold", () => {
    const templates = [
      ...times(4, makeTemplate()),
      ...times(5, makeTemplate({ hand: "right" })),
    ];

    expect(isSlotFull(templates, SLOT)).toBe(false);
  });

  it("is full with 5 templates", () => {
    expect(isSlotFull(times(5, makeTemplate()), SLOT)).toBe(true);
  });
});

describe("a new template", () => {
  const existing = [makeTemplate()];

  it("is a near duplicate at 0.05 rad from one in its slot", () => {
    expect(
      isNearDuplicate(makeTemplate({ gravityMean: tilted(0.05) }), existing),
    ).toBe(true);
  });

  it("is no duplicate just beyond 0.05 rad", () => {
    expect(
      isNearDuplicate(makeTemplate({ gravityMean: tilted(0.0501) }), existing),
    ).toBe(false);
  });

  it("is no duplicate of one in another slot", () => {
    expect(isNearDuplicate(makeTemplate({ hand: "right" }), existing)).toBe(
      false,
    );
  });
});
