import { angleBetween, similarity } from "../../../src/core/motion/vector";

it("similarity takes all three axes into account", () => {
  expect(similarity([0.36, 0.48, 0.8], [0.48, 0.64, 0.6])).toBeCloseTo(0.96, 9);
});

it.each([
  [1, 0],
  [-1, Math.PI],
])("a similarity that rounds just past %i still has an angle", (z, angle) => {
  expect(angleBetween([0, 0, 1 + 1e-15], [0, 0, z])).toBe(angle);
});
