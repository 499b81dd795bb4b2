import { secondsDue } from "../../src/core/secondsDue";

it.each([
  [-500, 0],
  [0, 0],
  [1, 1],
  [1000, 1],
  [1999, 1],
  [2000, 2],
  [30_000, 30],
])("a tick %i ms ahead of the clock is worth %i s", (aheadMs, seconds) => {
  expect(secondsDue(5000, 5000 + aheadMs)).toBe(seconds);
});
