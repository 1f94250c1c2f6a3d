import * as v from 'valibot';

import {HEX_COLOR_PATTERN} from '../scene/stroke-validation';

export const hexColor = v.pipe(v.string(), v.regex(HEX_COLOR_PATTERN));

// Schemas for stored values. Each outputs `fallback` for invalid input.

export const createBooleanSchema = (fallback) =>
  v.fallback(v.boolean(), fallback);

export const createColorSchema = (fallback) => v.fallback(hexColor, fallback);

export const createOptionSchema = (options, fallback) =>
  v.fallback(v.picklist(options), fallback);

export const createRangeSchema = ({min, max}, fallback) =>
  v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), fallback);
