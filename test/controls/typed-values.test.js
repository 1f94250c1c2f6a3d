import {
  readTyped,
  typedName,
  typedNumber,
} from '../../lib/controls/typed-values';

describe('an integer field', () => {
  const schema = typedNumber({min: 1, max: 10000});

  test.each([
    ['1', 1],
    [' 1920 ', 1920],
    ['1920\r\n', 1920],
    ['0048', 48],
    ['+48', 48],
    ['48.0', 48],
    ['10,000', 10000],
    ['10.000', 10000],
    ['10 000', 10000],
    ['10\u202f000', 10000],
    ['10’000', 10000],
    ['1920px', 1920],
    ['48 Frames', 48],
    ['１９２０', 1920],
    ['١٩٢٠', 1920],
    ['۱۹۲۰', 1920],
    ['\u202d1,920\u202c', 1920],
  ])('parses %j as %d', (text, value) => {
    expect(readTyped(schema, text)).toEqual({value});
  });

  test.each([
    '',
    ' ',
    '0',
    '10001',
    '-48',
    '4.5',
    '19 20',
    '1920x1080',
    '1e3',
    '0x10',
    'Infinity',
    '2s',
    '200%',
  ])('rejects %j', (text) => {
    expect(readTyped(schema, text)).toEqual({
      error: 'Enter a whole number from 1 to 10,000.',
    });
  });
});

describe('a percentage field', () => {
  const schema = typedNumber({min: 25, max: 400}, {isWhole: false, unit: '%'});

  test.each([
    ['200', 200],
    ['200%', 200],
    ['200\u00a0%', 200],
    ['２００％', 200],
    ['33.5', 33.5],
    ['33,5', 33.5],
    ['٣٣٫٥٪', 33.5],
  ])('parses %j as %d', (text, value) => {
    expect(readTyped(schema, text)).toEqual({value});
  });

  test.each(['%', '24.9', '401%', '200%%', '400px'])('rejects %j', (text) => {
    expect(readTyped(schema, text)).toEqual({
      error: 'Enter a number from 25% to 400%.',
    });
  });
});

describe('a name field', () => {
  const schema = typedName({min: 1, max: 60});

  test.each([
    `"Bob's" run`,
    '<b>bold</b> &amp;',
    '../sc 12\\b',
    '👩‍👩‍👧 family',
    'كرة 12',
    '🏀'.repeat(60),
  ])('accepts %j unchanged', (name) => {
    expect(readTyped(schema, name)).toEqual({value: name});
  });

  test.each([
    ['  Walk  ', 'Walk'],
    ['Walk\r\n\tcycle', 'Walk cycle'],
    ['Walk\0cycle', 'Walk cycle'],
    ['Cafe\u0301', 'Café'],
  ])('normalizes %j to %j', (text, value) => {
    expect(readTyped(schema, text)).toEqual({value});
  });

  test.each(['', '   ', '\u200b', 'a'.repeat(61)])('rejects %j', (text) => {
    expect(readTyped(schema, text)).toEqual({
      error: 'Enter a name of 1 to 60 characters.',
    });
  });
});
