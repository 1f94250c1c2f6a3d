import fc from 'fast-check';

import {SceneFileError} from '../../../lib/storage/scene-file/errors';
import {
  createEntries,
  createLevelJson,
  createStrokeJson,
  createTestLibrary,
  encodePoints,
  getSceneContent,
  zipEntries,
} from '../../support/scene-files';

const MUTATION_COUNT = Number(process.env.MUTATION_COUNT ?? 400);
const SEED = Number(process.env.SEED ?? 1);

const OFF_PEG_LEVEL = createLevelJson({
  name: 'B',
  visible: true,
  locked: false,
  opacity: 0.5,
  nextDrawingNumber: 9,
  drawings: [
    {number: 1, file: 'drawings/1-1.json', pegX: 5, pegScale: 2},
    {
      number: 2,
      file: 'drawings/1-2.json',
      offPeg: true,
      offPart: true,
      offX: 9,
    },
  ],
  exposures: [
    {frame: 1, length: 2, drawing: 1, isKey: true},
    {frame: 5, length: 2, drawing: 2, isKey: false},
  ],
});

const ENTRIES = {
  ...createEntries({scene: {levels: [createLevelJson(), OFF_PEG_LEVEL]}}),
  'drawings/1-1.json': {strokes: [createStrokeJson()]},
  'drawings/1-2.json': {
    strokes: [createStrokeJson(), createStrokeJson({offPeg: true})],
  },
};
const VALID_FILE = zipEntries(ENTRIES);

// Returns the key path of every value nested in `json`.
const listKeyPaths = (json) =>
  typeof json === 'object'
    ? Object.entries(json).flatMap(([key, child]) => [
        [key],
        ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
      ])
    : [];

function replaceValue(json, [key, ...keyPath], value) {
  const copy = Array.isArray(json) ? [...json] : {...json};
  copy[key] =
    keyPath.length > 0 ? replaceValue(json[key], keyPath, value) : value;
  return copy;
}

function spliceBytes(bytes, {offset, deleteCount, inserted}) {
  const start = offset % bytes.length;
  return Buffer.concat([
    bytes.subarray(0, start),
    Buffer.from(inserted),
    bytes.subarray(start + deleteCount),
  ]);
}

const randomBytes = fc.uint8Array({minLength: 1, maxLength: 4});

const zipOverwrite = fc
  .tuple(fc.nat(), randomBytes)
  .map(([offset, inserted]) => ({
    offset,
    inserted,
    deleteCount: inserted.length,
  }));

const zipSplice = fc.record({
  offset: fc.nat(),
  inserted: randomBytes,
  deleteCount: fc.constantFrom(0, 1, 50, Infinity),
});

const textSplice = fc
  .record({
    path: fc.constantFrom(...Object.keys(ENTRIES)),
    offset: fc.nat(),
    inserted: fc.string({maxLength: 1}),
    deleteCount: fc.nat(1),
  })
  .filter(({inserted, deleteCount}) => inserted.length + deleteCount > 0);

const valueReplacement = fc.record({
  keyPath: fc.constantFrom(
    ...listKeyPaths(ENTRIES).filter(({length}) => length > 1),
  ),
  value: fc.oneof(
    fc.constantFrom(undefined, null, true, false, '', [], {}, 'scene.json'),
    fc.constantFrom(-1, 0, 0.5, 1, 2, 64, 10000, 1e9, 2 ** 53, 1e308),
    fc.jsonValue({maxDepth: 2}),
    fc.array(fc.float(), {minLength: 5, maxLength: 5}).map(encodePoints),
  ),
});

// Each mutator returns the mutated file and the entries that it contains if it is valid.
const mutateZip = (splice) => ({
  file: spliceBytes(VALID_FILE, splice),
  entries: ENTRIES,
});

function mutateText({path, ...splice}) {
  const bytes = Buffer.from(JSON.stringify(ENTRIES[path]));
  const entries = {...ENTRIES, [path]: spliceBytes(bytes, splice).toString()};
  return {file: zipEntries(entries), entries};
}

function mutateValue({keyPath, value}) {
  const entries = replaceValue(ENTRIES, keyPath, value);
  return {file: zipEntries(entries), entries};
}

// Reads the cell counts and samples of `entries` without the code under test.
function summarizeEntries(entries) {
  const readJson = (path) =>
    typeof entries[path] === 'string'
      ? JSON.parse(entries[path])
      : entries[path];
  return readJson('scene.json').levels.map(({drawings, exposures}) => ({
    cellCount: exposures.reduce((sum, {length}) => sum + length, 0),
    points: drawings
      .toSorted((a, b) => a.number - b.number)
      .map(({file}) => readJson(file).strokes.map(({points}) => atob(points))),
  }));
}

const summarizeContent = ({levels}) =>
  levels.map(({drawings, exposures}) => ({
    cellCount: exposures.reduce((sum, {length}) => sum + length, 0),
    points: drawings.map(({strokes}) =>
      strokes.map(({points}) => atob(encodePoints(points))),
    ),
  }));

let testLibrary;

beforeAll(async () => {
  testLibrary = await createTestLibrary();
});

const loadContent = async (id) =>
  getSceneContent(await testLibrary.loadScene(id));

// Asserts that the scene has every cell and sample of `entries` and survives a round trip.
async function expectCompleteScene(id, entries) {
  const {library, openFile, saveFile} = testLibrary;
  const content = await loadContent(id);
  expect(summarizeContent(content)).toEqual(summarizeEntries(entries));
  const copyId = await openFile(await saveFile(id));
  expect(await loadContent(copyId)).toEqual(content);
  await library.remove(copyId);
}

// Returns null if the file is rejected with a message for the user.
const tryOpenFile = (file) =>
  testLibrary.openFile(file).catch((error) => {
    if (error instanceof SceneFileError) return null;
    throw error;
  });

const MUTATORS = [
  ['overwritten zip bytes', zipOverwrite.map(mutateZip)],
  ['inserted or deleted zip bytes', zipSplice.map(mutateZip)],
  ['a changed JSON character', textSplice.map(mutateText)],
  ['a replaced JSON value', valueReplacement.map(mutateValue)],
];

test.each(MUTATORS)(
  'a file with %s opens completely or not at all',
  async (description, mutator) => {
    const mutants = fc.sample(mutator, {
      seed: SEED,
      numRuns: MUTATION_COUNT / MUTATORS.length,
      unbiased: true,
    });
    let openedCount = 0;
    for (const {file, entries} of mutants) {
      const id = await tryOpenFile(file);
      if (id) {
        openedCount++;
        await expectCompleteScene(id, entries);
        await testLibrary.library.remove(id);
      }
      expect(await testLibrary.countRows()).toBe(0);
    }
    if (process.env.MUTATION_COUNT) {
      process.stdout.write(
        `${description}: ${openedCount} of ${mutants.length} opened\n`,
      );
    }
  },
);
