import * as v from 'valibot';

export const hexColor = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));

// Schemas for stored values. Each outputs `fallback` for invalid input.

export const booleanOr = (fallback) => v.fallback(v.boolean(), fallback);

export const hexColorOr = (fallback) => v.fallback(hexColor, fallback);

export const optionOr = (options, fallback) =>
  v.fallback(v.picklist(options), fallback);

export const numberInRangeOr = ({min, max}, fallback) =>
  v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), fallback);
