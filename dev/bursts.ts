import type { Sample } from "../src/core/motion/slices";

/** A sensor hub that holds samples back, and hands them over every `burstSec`. */
export function inBursts(burstSec: number, firstMs = 0) {
  let held: Sample[] = [];

  /** Takes the samples up to `elapsedSec`, and returns those delivered by then. */
  return (samples: Sample[], elapsedSec: number) => {
    const lastBurstMs = firstMs + (elapsedSec - (elapsedSec % burstSec)) * 1000;
    const waiting = [...held, ...samples];
    held = waiting.filter(({ t }) => t >= lastBurstMs);
    return waiting.filter(({ t }) => t < lastBurstMs);
  };
}
