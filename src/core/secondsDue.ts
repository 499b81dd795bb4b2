/**
 * How many seconds a tick adds to a clock that has counted up to `countedTo`.
 * A tick that is a little early or late is worth one, so jitter breaks no run,
 * and the clock still stays within a second of monotonic time.
 */
export function secondsDue(countedTo: number, now: number): number {
  const behindMs = now - countedTo;
  return behindMs <= 0 ? 0 : Math.max(1, Math.floor(behindMs / 1000));
}
