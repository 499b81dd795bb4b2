/** Steps of a 4 dp grid. */
export const spacing = { xs: 4, sm: 8, md: 12 } as const;

export const sizes = {
  target: 48,
  pill: 52,
  pillRadius: 26,
  cardRadius: 20,
  /** On a display wider than any watch, the column stays this wide. */
  column: 240,
} as const;

/** Shares of a round screen's width. */
export const roundMargins = { side: 0.052, title: 0.125, end: 0.3 } as const;
