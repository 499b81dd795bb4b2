import * as v from "valibot";

export const idField = v.pipe(v.string(), v.nonEmpty());
export const countField = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The schema's pattern alone lets through forms that `Date` cannot read. */
export const timeField = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);

export function numberField(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}
