import { roughly } from "../../src/ui/durations";

it.each([
  [58.6, 59],
  [60.6, 60],
  [89, 60],
  [90, 120],
])("%f s is roughly %i s", (seconds, rounded) => {
  expect(roughly(seconds)).toBe(rounded);
});
