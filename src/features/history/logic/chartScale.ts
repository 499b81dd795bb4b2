/** So that a few seconds never draw as long a bar as many minutes do. */
const MIN_SCALE_SEC = 300;

/** The seconds that fill a chart's bar. */
export function fullScaleOf(seconds: (number | null)[]): number {
  return Math.max(MIN_SCALE_SEC, ...seconds.map((value) => value ?? 0));
}
