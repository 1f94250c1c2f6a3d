import {crc32, deflateRawSync} from 'node:zlib';

import {Inflate} from 'fflate';

import {
  byId,
  makeDrawing,
  makeLevel,
  makeProject,
} from '../../../lib/scene/records';
import {createTally} from '../../../lib/storage/scene-file/limits';
import openZip from '../../../lib/storage/scene-file/zip';
import writeZip from '../../../lib/storage/zip-writer';
import {
  createEntries,
  createLevelJson,
  createSceneFile,
  createTestLibrary,
  patchDirectory,
  saveToBuffer,
  zipEntries,
} from '../../support/scene-files';
import {PEN} from '../../support/scenes';

const MIB = 2 ** 20;
const DEFLATE = 8;
const DRAWING_PATH = 'drawings/0-1.json';

const createArray = (length, createItem) =>
  Array.from({length}, (_, index) => createItem(index));

afterEach(() => jest.restoreAllMocks());

async function expectRejection(file, expectedMessage) {
  const {openFile, countRows} = await createTestLibrary();
  await expect(openFile(file)).rejects.toThrow(expectedMessage);
  expect(await countRows()).toBe(0);
}

describe('opening', () => {
  // All drawings refer to one entry.
  function createFileWithDrawings(drawingCount) {
    const drawings = createArray(drawingCount, (index) => ({
      number: index + 1,
      file: DRAWING_PATH,
    }));
    return createSceneFile({level: {drawings}});
  }

  const createFileWithLevels = (levelCount, fields) =>
    createSceneFile({
      scene: {levels: Array(levelCount).fill(createLevelJson(fields))},
    });

  test('rejects an entry over 64 MiB', () =>
    expectRejection(
      patchDirectory(createSceneFile(), DRAWING_PATH, {size: 64 * MIB + 1}),
      'an entry over 64 MiB',
    ));

  test('rejects more than 1 GiB in total', () =>
    expectRejection(
      patchDirectory(createFileWithDrawings(16), DRAWING_PATH, {
        size: 64 * MIB,
      }),
      'more than 1 GiB unpacked',
    ));

  test('rejects a zip of more than 100,000 entries', () => {
    const extraEntries = createArray(99999, (index) => [`${index}.txt`, '']);
    const entries = {...createEntries(), ...Object.fromEntries(extraEntries)};
    return expectRejection(
      zipEntries(entries, {level: 0}),
      'more than 100,000 entries',
    );
  });

  test('counts a shared entry once for each drawing', () =>
    expectRejection(
      createFileWithDrawings(100000),
      'more than 100,000 entries',
    ));

  test('rejects more than 3,000,000 exposed cells', () =>
    expectRejection(
      createFileWithLevels(301, {
        exposures: [{frame: 1, length: 10000, drawing: 1}],
      }),
      'more than 3,000,000 exposed cells',
    ));

  test('rejects more than 10,000 levels', () =>
    expectRejection(createFileWithLevels(10001), 'more than 10,000 levels'));
});

describe('opening a zip that declares false sizes', () => {
  // Stores `stream` verbatim as the drawing's deflate stream.
  const createFileWithStream = (stream, fields) =>
    patchDirectory(
      zipEntries({...createEntries(), [DRAWING_PATH]: stream}, {level: 0}),
      DRAWING_PATH,
      {method: DEFLATE, ...fields},
    );

  function spyOnInflatedInput() {
    const push = jest.spyOn(Inflate.prototype, 'push');
    return () => push.mock.calls.reduce((sum, [{length}]) => sum + length, 0);
  }

  test.each([
    {size: 0},
    {size: 100},
    {size: 64 * MIB},
    {compressedSize: 0},
    {compressedSize: 20},
    {compressedSize: 2 ** 31},
    {size: 0xffffffff},
  ])('rejects %j', (fields) =>
    expectRejection(
      patchDirectory(createSceneFile(), DRAWING_PATH, fields),
      'damaged',
    ),
  );

  test('stops inflating once the output exceeds the declared size', async () => {
    const stream = deflateRawSync(Buffer.alloc(256 * MIB));
    const countInflatedInput = spyOnInflatedInput();

    await expectRejection(createFileWithStream(stream, {size: MIB}), 'damaged');

    expect(countInflatedInput()).toBeLessThan(stream.length / 4);
  });

  test('does not mistake 64 KiB stored blocks for the end of the stream', async () => {
    const json = '{"strokes": []}'.padEnd(MIB);
    const stream = deflateRawSync(json, {level: 0, chunkSize: 2 * MIB});
    const {openFile, projectStore} = await createTestLibrary();

    await openFile(
      createFileWithStream(stream, {size: MIB, checksum: crc32(json)}),
    );

    expect(await projectStore.listProjects()).toHaveLength(1);
  });

  test('stops inflating once the deflate stream has ended', async () => {
    const stream = Buffer.concat([deflateRawSync('{}'), Buffer.alloc(4 * MIB)]);
    const countInflatedInput = spyOnInflatedInput();

    await expectRejection(
      createFileWithStream(stream, {size: 4 * MIB}),
      'damaged',
    );

    expect(countInflatedInput()).toBeLessThan(stream.length / 4);
  });
});

describe('saving', () => {
  // Each level exposes its first drawing for `cellCount` frames; each drawing has `strokes`.
  function saveScene({
    levelCount = 1,
    drawingCount = 1,
    cellCount = 1,
    strokes = [],
  }) {
    const levels = createArray(levelCount, (order) =>
      makeLevel({name: 'A', order}),
    );
    const drawingsByLevel = levels.map(({id: levelId}) =>
      createArray(drawingCount, (index) =>
        makeDrawing({levelId, number: index + 1}),
      ),
    );
    const columns = drawingsByLevel.map(([{id: drawingId, levelId}]) => [
      levelId,
      [{frame: 1, length: cellCount, drawingId, isKey: false}],
    ]);
    const scene = {
      project: makeProject({name: 'Large'}),
      levels: byId(levels),
      drawings: byId(drawingsByLevel.flat()),
      columns: Object.fromEntries(columns),
    };
    return saveToBuffer({
      store: {getState: () => ({scene})},
      readInk: async () => strokes,
    });
  }

  test.each([
    ['3,000,000 exposed cells', {levelCount: 300, cellCount: 10000}],
    ['10,000 levels', {levelCount: 10000}],
  ])('accepts %s', (_, options) =>
    expect(saveScene(options)).resolves.toBeInstanceOf(Buffer),
  );

  test.each([
    ['more than 3,000,000 exposed cells', {levelCount: 301, cellCount: 10000}],
    ['more than 10,000 levels', {levelCount: 10001}],
    ['more than 100,000 entries', {drawingCount: 100000}],
    [
      'an entry over 64 MiB',
      {strokes: Array(130).fill({...PEN, points: new Float32Array(1e5)})},
    ],
    [
      'a number that is not finite',
      {strokes: [{...PEN, points: Float32Array.of(NaN, 0, 1, 1, 0)}]},
    ],
  ])('rejects %s', (expectedMessage, options) =>
    expect(saveScene(options)).rejects.toThrow(expectedMessage),
  );

  test('the size counter rejects the first byte past 1 GiB', () => {
    const countEntry = createTally();
    for (let index = 0; index < 16; index++) countEntry(64 * MIB);
    expect(() => countEntry(1)).toThrow('more than 1 GiB unpacked');
  });

  test('a zip whose entry count overflows 16 bits can be read back', async () => {
    const entryCount = 2 ** 16 + 1;
    const chunks = [];
    await writeZip(
      async (chunk) => chunks.push(chunk),
      async (addEntry) => {
        for (let index = 0; index < entryCount; index++)
          await addEntry(`${index}.json`, new Uint8Array(0));
      },
    );
    const bytes = Buffer.concat(chunks);

    const {entries} = await openZip({
      size: bytes.length,
      read: async (position, length) =>
        bytes.subarray(position, position + length),
    });

    expect(entries.length).toBe(entryCount);
  });
});
