import {getCopyName, untitledName} from '../../lib/scene/scene-names';

const createProjects = (names) => names.map((name) => ({name}));

test.each([
  [[], 'Untitled 1'],
  [['Ball'], 'Untitled 1'],
  [['Untitled 1', 'Untitled 2'], 'Untitled 3'],
  [['Untitled 1', 'Untitled 3'], 'Untitled 2'],
])('with scenes %j, a new scene is named %j', (names, expected) => {
  expect(untitledName(createProjects(names))).toBe(expected);
});

test.each([
  ['Ball', [], 'Ball copy'],
  ['Ball', ['Ball copy'], 'Ball copy 2'],
  ['Ball copy', ['Ball'], 'Ball copy 2'],
  ['Ball copy 2', ['Ball copy'], 'Ball copy 3'],
  ['copy', [], 'copy copy'],
])('the copy of %j, with scenes %j, is named %j', (name, names, expected) => {
  expect(getCopyName(createProjects([name, ...names]), name)).toBe(expected);
});

test.each([
  ['to 60 characters', 'a'.repeat(60), 'a'.repeat(55)],
  ['between code points', '🏀'.repeat(60), '🏀'.repeat(55)],
  ['without a trailing space', `${'a'.repeat(54)} walk`, 'a'.repeat(54)],
])('the name of a copy is truncated %s', (_, name, expectedStem) => {
  expect(getCopyName([], name)).toBe(`${expectedStem} copy`);
});
