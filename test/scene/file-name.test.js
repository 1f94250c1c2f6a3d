import fc from 'fast-check';

import fileNameOf from '../../lib/scene/file-name';

test.each([
  ['Walk cycle 2.1', 'Walk cycle 2.1'],
  ['كرة 🏀', 'كرة 🏀'],
  ['sc 12/b: "run"', 'sc 12_b_ _run_'],
  ['../../up', '_.._up'],
  [' .hidden', 'hidden'],
  ['...', 'Untitled'],
  ['CON', '_'],
  ['ball\u202egnp', 'ballgnp'],
  [`a${'🏀'.repeat(59)}`, `a${'🏀'.repeat(29)}`],
])('%j is saved as %j', (name, stem) => {
  expect(fileNameOf(name)).toBe(stem);
});

test('any name gives a visible stem with room for a suffix', () => {
  const unit = fc.oneof(
    fc.string({unit: 'binary', maxLength: 2}),
    fc.constantFrom(...'./\\: \0'),
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 80, size: 'max'}), (name) => {
      const stem = fileNameOf(name);
      expect(stem).toMatch(/^(?!\.)[^/\\:\p{Cc}\p{Cs}]+$/u);
      expect(Buffer.byteLength(stem)).toBeLessThanOrEqual(180);
    }),
    {seed: 1},
  );
});
