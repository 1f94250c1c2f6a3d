import * as v from 'valibot';

import {HEX_COLOR_PATTERN} from '../../scene/stroke-validation';
import {SceneFileError} from './errors';

// Schemas whose messages finish a sentence that starts with the field's name.

const rangeOf = ({min, max}) =>
  [min, max].map((end) => end.toLocaleString('en-US')).join(' to ');

export function numberIn(range) {
  const message = `must be a finite number from ${rangeOf(range)}`;
  return v.pipe(
    v.number(message),
    v.check((value) => value >= range.min && value <= range.max, message),
  );
}

export const wholeNumberIn = (range) =>
  v.custom(
    (value) =>
      Number.isInteger(value) && value >= range.min && value <= range.max,
    `must be a whole number from ${rangeOf(range)}`,
  );

export const share = numberIn({min: 0, max: 1});

export const flag = (ifAbsent) =>
  v.nullish(v.boolean('must be true or false'), ifAbsent);

const NOT_A_COLOR = 'must be a colour such as #247ba0';

export const color = v.pipe(
  v.string(NOT_A_COLOR),
  v.regex(HEX_COLOR_PATTERN, NOT_A_COLOR),
  v.toLowerCase(),
);

export const text = v.string('must be text');

export const listOf = (item) => v.array(item, 'must be a list');

export const recordOf = (fields) =>
  v.object(fields, ({input}) =>
    input === undefined ? 'is missing' : 'must be an object',
  );

export function readValue(schema, value, subject) {
  const {output, issues} = v.safeParse(schema, value, {abortEarly: true});
  if (!issues) return output;
  const field = v.getDotPath(issues[0]) ?? 'it';
  throw new SceneFileError(
    `${subject} is not valid: ${field} ${issues[0].message}.`,
  );
}
