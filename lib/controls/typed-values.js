import * as v from 'valibot';

// Schemas that read text as people type it, and name the range when they refuse it.

const PERCENT_SUFFIX = /\s*[%\u066a]$/;
const UNIT_SUFFIX = /\s*(px|pixels?|units?|frames?|f)$/i;
const GROUPED_INTEGER = /^\+?[1-9]\d{0,2}([,.' ’\u066c])\d{3}(\1\d{3})*$/;
const DECIMAL_SEPARATOR = /[,\u066b]/;
const DECIMAL_NUMBER = /^\+?(\d+\.?\d*|\.\d+)$/;
// The numeric keypad produces these in Arabic and Persian locales. The low 4 bits are the value.
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const FORMAT_CHARACTER = /\p{Cf}/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

export const formatCount = (count) => count.toLocaleString('en-US');

// Returns NaN unless `input` is a non-negative number, optionally followed by `suffixPattern`.
function parseNumber(input, {isWhole, suffixPattern}) {
  const text = input
    .normalize('NFKC')
    .replace(FORMAT_CHARACTER, '')
    .replace(ARABIC_INDIC_DIGIT, (digit) => digit.charCodeAt(0) & 0xf)
    .trim()
    .replace(suffixPattern, '');
  if (isWhole && GROUPED_INTEGER.test(text))
    return Number(text.replace(/\D/g, ''));
  const decimal = text.replace(DECIMAL_SEPARATOR, '.');
  return DECIMAL_NUMBER.test(decimal) ? Number(decimal) : NaN;
}

export function typedNumber({min, max}, {isWhole = true, unit = ''} = {}) {
  const kind = isWhole ? 'a whole number' : 'a number';
  const message = `Enter ${kind} from ${formatCount(min)}${unit} to ${formatCount(max)}${unit}.`;
  const suffixPattern = unit === '%' ? PERCENT_SUFFIX : UNIT_SUFFIX;
  return v.pipe(
    v.string(),
    v.transform((text) => parseNumber(text, {isWhole, suffixPattern})),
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
      (name) =>
        VISIBLE_CHARACTER.test(name) &&
        name.length >= min &&
        [...name].length <= max,
      `Enter a name of ${min} to ${max} characters.`,
    ),
  );

export function readTyped(schema, text) {
  const {success, output, issues} = v.safeParse(schema, text);
  return success ? {value: output} : {error: issues[0].message};
}
