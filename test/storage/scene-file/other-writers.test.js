import {readFileSync} from 'node:fs';

import {
  createEntries,
  createSceneFile,
  createTestLibrary,
  getSceneContent,
  zipEntries,
} from '../../support/scene-files';

const ENTRIES = createEntries();

async function readContent(file) {
  const {openFile, loadScene} = await createTestLibrary();
  return getSceneContent(await loadScene(await openFile(file)));
}

const mapEntries = (mapEntry) =>
  Object.fromEntries(Object.entries(ENTRIES).map(mapEntry));

const zipWithPaths = (mapPath) =>
  zipEntries(mapEntries(([path, json]) => [mapPath(path), json]));

const zipWithText = (mapText) =>
  zipEntries(
    mapEntries(([path, json]) => [
      path,
      mapText(JSON.stringify(json, null, 2)),
    ]),
  );

// The last two bytes of a zip without a comment are the comment length.
const addComment = (zip, comment) =>
  Buffer.concat([
    zip.subarray(0, -2),
    Buffer.of(comment.length, 0),
    Buffer.from(comment),
  ]);

// ENTRIES, zipped by Info-ZIP with `zip -r -fz` and `zip -r -`.
const readFixture = (fileName) =>
  readFileSync(`${__dirname}/../../fixtures/info-zip/${fileName}`);

test.each([
  ['zip64 records', readFixture('zip64.threepeg')],
  ['data descriptors', readFixture('streamed.threepeg')],
  ['a byte-order mark', zipWithText((text) => `\ufeff${text}`)],
  ['CRLF line endings', zipWithText((text) => text.replaceAll('\n', '\r\n'))],
  ['a parent directory', zipWithPaths((path) => `Balle é 🏀/${path}`)],
  ['a ./ prefix', zipWithPaths((path) => `./${path}`)],
  ['backslashes', zipWithPaths((path) => path.replace('/', '\\'))],
  ['uncompressed entries', zipEntries(ENTRIES, {level: 0})],
  ['a zip comment', addComment(createSceneFile(), 'Backup')],
  [
    'zip extra fields',
    zipEntries(ENTRIES, {extra: {21589: new Uint8Array(5)}}),
  ],
  [
    'scene.json last',
    zipEntries(Object.fromEntries(Object.entries(ENTRIES).reverse())),
  ],
  [
    'unknown entries',
    zipEntries({
      '__MACOSX/._scene.json': 'resource fork',
      '.DS_Store': '',
      'drawings/': '',
      ...ENTRIES,
    }),
  ],
  [
    'unknown fields',
    createSceneFile({
      scene: {id: 'a', camera: {}},
      level: {id: 'b', blendMode: 'multiply'},
      stroke: {id: 'c', tilt: 3},
    }),
  ],
  ['an upper-case colour', createSceneFile({scene: {paperColor: '#FFFFFF'}})],
  [
    'a hold split into unordered exposures',
    createSceneFile({
      level: {
        exposures: [
          {frame: 3, length: 2, drawing: 1},
          {frame: 1, length: 2, drawing: 1, isKey: true},
        ],
      },
    }),
  ],
])('a file with %s opens as the same scene', async (_, file) => {
  expect(await readContent(file)).toEqual(await readContent(createSceneFile()));
});

test('absent peg fields default to the identity', async () => {
  const {levels} = await readContent(createSceneFile());
  expect(levels[0].drawings[0]).toMatchObject({
    pegX: 0,
    pegY: 0,
    pegRotation: 0,
    pegScale: 1,
    offPeg: false,
    offX: 0,
    offY: 0,
    offRotation: 0,
    offScale: 1,
  });
});

test.each([undefined, 1])(
  'nextDrawingNumber %p is raised above the highest drawing number',
  async (nextDrawingNumber) => {
    const file = createSceneFile({level: {nextDrawingNumber}});
    const {levels} = await readContent(file);
    expect(levels[0].nextDrawingNumber).toBe(2);
  },
);
