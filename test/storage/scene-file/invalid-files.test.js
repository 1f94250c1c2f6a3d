import {StorageFull} from '../../../lib/services/errors';
import {
  createEntries,
  createLevelJson,
  createSceneFile,
  createStrokeJson,
  createTestLibrary,
  encodePoints,
  patchDirectory,
  zipEntries,
} from '../../support/scene-files';

const DRAWING_PATH = 'drawings/0-1.json';
const ENTRIES = createEntries();
const VALID_FILE = createSceneFile();

const overrideScene = (scene) => createSceneFile({scene});
const overrideLevel = (level) => createSceneFile({level});
const overrideStroke = (stroke) => createSceneFile({stroke});
const overridePoints = (...values) =>
  overrideStroke({points: encodePoints(values)});
const overrideDrawing = (fields) =>
  overrideLevel({drawings: [{number: 1, file: DRAWING_PATH, ...fields}]});
const overrideExposures = (...exposures) =>
  overrideLevel({
    exposures: exposures.map((fields) => ({length: 4, drawing: 1, ...fields})),
  });
const overrideEntry = (path, content) =>
  zipEntries({...ENTRIES, [path]: content});
const overrideDirectory = (fields) =>
  patchDirectory(VALID_FILE, DRAWING_PATH, fields);

const SCENE_TEXT = JSON.stringify(ENTRIES['scene.json']);

const INVALID_FILES = [
  [
    'a newer version',
    overrideScene({version: 2, levels: 'changed'}),
    'saved by a newer Threepeg',
  ],
  [
    'a missing version',
    overrideScene({version: undefined}),
    'version is missing',
  ],
  ['a truncated zip', VALID_FILE.subarray(0, 200), 'cut off'],
  ['a zip without its last byte', VALID_FILE.subarray(0, -1), 'cut off'],
  ['an empty file', Buffer.alloc(0), 'cut off'],
  ['a file that is not a zip', Buffer.from('GIF89a'), 'not a scene file'],
  ['an unrelated zip', zipEntries({'notes.txt': 'Hello'}), 'not a scene file'],
  ['an empty zip', zipEntries({}), 'not a scene file'],
  ['another format', overrideScene({format: 'other'}), 'not a scene file'],
  [
    'a scene file nested in a zip',
    zipEntries({'Ball.threepeg': VALID_FILE}),
    'Unzip it first',
  ],
  [
    'a zip of two scenes',
    zipEntries({'a/scene.json': {}, 'b/scene.json': {}}),
    'several scenes',
  ],
  [
    'an encrypted entry',
    overrideDirectory({flags: 1}),
    'locked with a password',
  ],
  [
    'a bzip2 entry',
    overrideDirectory({method: 12}),
    'Zip it again with Deflate',
  ],
  ['a checksum mismatch', overrideDirectory({checksum: 1}), 'damaged'],
  [
    'an entry offset past the end',
    overrideDirectory({headerOffset: 1e6}),
    'damaged',
  ],
  [
    'malformed scene JSON',
    overrideEntry('scene.json', '{'),
    'The scene is not valid JSON',
  ],
  [
    'UTF-16 scene JSON',
    overrideEntry('scene.json', Buffer.from(SCENE_TEXT, 'utf16le')),
    'not valid JSON in UTF-8',
  ],
  [
    'malformed drawing JSON',
    overrideEntry(DRAWING_PATH, '{'),
    'Drawing A1 is not valid JSON',
  ],
  [
    'a missing drawing entry',
    overrideDrawing({file: 'absent.json'}),
    'Drawing A1 is missing from the file',
  ],
  [
    'an unlisted drawing',
    overrideExposures({frame: 1, drawing: 9}),
    'Drawing A9 is exposed, but missing',
  ],
  [
    'a duplicate drawing number',
    overrideLevel({drawings: Array(2).fill({number: 1, file: DRAWING_PATH})}),
    'Drawing A1 is listed twice',
  ],
  [
    'overlapping exposures',
    overrideExposures({frame: 4}, {frame: 1}),
    'Level A has exposures that overlap on frame 4',
  ],
  [
    'a parent path',
    overrideDrawing({file: '../0-1.json'}),
    'Drawing A1 has a path outside',
  ],
  [
    'a backslash parent path',
    overrideDrawing({file: 'a\\..\\..\\b'}),
    'path outside',
  ],
  ['an absolute path', overrideDrawing({file: '/0-1.json'}), 'path outside'],
  ['a drive path', overrideDrawing({file: 'C:\\0-1.json'}), 'path outside'],
  [
    'a NaN coordinate',
    overridePoints(NaN, 0, 1, 1, 0),
    'strokes.0.points holds a number that is not finite',
  ],
  ['an infinite time', overridePoints(0, 0, 1, 1, Infinity), 'not finite'],
  [
    'a JSON number that overflows',
    overrideEntry(
      'scene.json',
      SCENE_TEXT.replace('"number"', '"pegX":1e999,"number"'),
    ),
    'pegX must be a finite number',
  ],
  ['a pressure above 1', overridePoints(0, 0, 1.5, 1, 0), 'out of range'],
  ['a partial sample', overridePoints(0, 0, 1), 'whole samples'],
  ['a stroke without samples', overridePoints(), 'whole samples'],
  [
    'invalid base64',
    overrideStroke({points: '%%%'}),
    'float32 values in base64',
  ],
  [
    'an unknown pressure curve',
    overrideStroke({pressureCurve: 'constructor'}),
    'one of soft, linear, firm',
  ],
  [
    'an invalid colour',
    overrideStroke({color: 'red'}),
    'color must be a colour',
  ],
  [
    'a peg scale of 0',
    overrideDrawing({pegScale: 0}),
    'pegScale must be a finite number from 0.05 to 20',
  ],
  [
    'a blank name',
    overrideScene({name: ' '}),
    'name must have 1 to 60 characters',
  ],
  [
    'a name of 61 characters',
    overrideScene({name: 'a'.repeat(61)}),
    'name must have 1 to 60 characters',
  ],
  [
    'a width of 8193',
    overrideScene({width: 8193}),
    'width must be a whole number from 64 to 8,192',
  ],
  [
    'a height of 63',
    overrideScene({height: 63}),
    'height must be a whole number from 64 to 8,192',
  ],
  [
    '60 fps',
    overrideScene({fps: 60}),
    'fps must be one of the numbers 12, 24, 25, 30',
  ],
  [
    '10,001 frames',
    overrideScene({frameCount: 10001}),
    'frameCount must be a whole number from 1 to 10,000',
  ],
  [
    'an exposure past frame 10,000',
    overrideExposures({frame: 9998}),
    'runs past frame 10,000',
  ],
  ['a scene without levels', overrideScene({levels: []}), 'at least one level'],
];

let testLibrary;

beforeEach(async () => {
  testLibrary = await createTestLibrary();
});

async function expectEmptyLibrary() {
  expect(testLibrary.library.store.getState().projects).toEqual([]);
  expect(await testLibrary.countRows()).toBe(0);
}

test.each(INVALID_FILES)('rejects %s', async (_, file, expectedMessage) => {
  await expect(testLibrary.openFile(file)).rejects.toThrow(expectedMessage);
  await expectEmptyLibrary();
});

test('an invalid last drawing rolls back the stored drawings', async () => {
  const levels = [
    createLevelJson(),
    createLevelJson({name: 'B'}),
    createLevelJson({name: 'C', drawings: [{number: 1, file: 'last.json'}]}),
  ];
  const file = zipEntries({
    ...createEntries({scene: {levels}}),
    'last.json': {},
  });

  await expect(testLibrary.openFile(file)).rejects.toThrow('Drawing C1');
  await expectEmptyLibrary();
});

test('an exception from onProgress rolls back the scene', async () => {
  function cancelAtEnd(progress) {
    if (progress === 1) throw new Error('Cancelled');
  }

  await expect(testLibrary.openFile(VALID_FILE, cancelAtEnd)).rejects.toThrow(
    'Cancelled',
  );
  await expectEmptyLibrary();
});

test('a full database rolls back the scene', async () => {
  const strokes = Array(5000).fill(createStrokeJson());
  await testLibrary.driver.read('PRAGMA max_page_count = 40');

  await expect(
    testLibrary.openFile(overrideEntry(DRAWING_PATH, {strokes})),
  ).rejects.toThrow(StorageFull);
  await expectEmptyLibrary();
});
