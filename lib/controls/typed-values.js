import * as v from 'valibot';

// Schemas that read text as people type it, and name the range when they refuse it.

const UNIT = /\s*(%|px|pixels?|units?|frames?|f)$/i;
const IN_THOUSANDS = /^[1-9]\d{0,2}([,.' ’]\d{3})+$/;
const DECIMAL = /^\+?(\d+[.,]?\d*|[.,]\d+)$/;

export const formatCount = (count) => count.toLocaleString('en-US');

function readNumber(typed, isWhole) {
  const text = typed.normalize('NFKC').trim().replace(UNIT, '');
  if (isWhole && IN_THOUSANDS.test(text))
    return Number(text.replace(/\D/g, ''));
  return DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function typedNumber({min, max}, {isWhole = true, unit = ''} = {}) {
  const kind = isWhole ? 'a whole number' : 'a number';
  const message = `Enter ${kind} from ${formatCount(min)}${unit} to ${formatCount(max)}${unit}.`;
  return v.pipe(
    v.string(),
    v.transform((text) => readNumber(text, isWhole)),
    v.check(
      (value) =>
        value >= min && value <= max && (!isWhole || Number.isInteger(value)),
      message,
    ),
  );
}

export const typedName = ({min, max}) =>
  v.pipe(
    v.string(),
    v.transform((text) =>
      text
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim(),
    ),
    v.check(
      (name) => name.length >= min && [...name].length <= max,
      `Enter a name of ${min} to ${max} characters.`,
    ),
  );

export function readTyped(schema, text) {
  const {success, output, issues} = v.safeParse(schema, text);
  return success ? {value: output} : {error: issues[0].message};
}
