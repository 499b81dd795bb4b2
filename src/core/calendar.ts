const DAY_MS = 86_400_000;

/** Counts local days, so that the next one is 1 more even when the clocks change. */
export function dayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** A night runs from noon to noon. This is the noon that began it, or an earlier one. */
export function startOfNight(date: Date, nightsAgo = 0): Date {
  const day = date.getDate() - (date.getHours() < 12 ? 1 : 0) - nightsAgo;
  return new Date(date.getFullYear(), date.getMonth(), day, 12);
}
