import {strToU8, zipSync} from 'fflate';

import openLibrary from '../../lib/editor/library';
import {levelsInOrder} from '../../lib/scene/queries';
import openSqlProjectStore from '../../lib/storage/project-store';
import {openSceneFile, saveSceneFile} from '../../lib/storage/scene-file';
import {loadWhole, PEN} from './scenes';
import openSqlite from './sqlite';

const TABLES = ['projects', 'levels', 'drawings', 'cells', 'strokes'];

const ignoreProgress = () => {};

export const encodePoints = (values) =>
  Buffer.from(Float32Array.from(values).buffer).toString('base64');

export const createStrokeJson = (overrides) => ({
  ...PEN,
  points: encodePoints([100, 100, 0.5, 1, 0, 900, 500, 1, 1, 4]),
  ...overrides,
});

export const createLevelJson = (overrides) => ({
  name: 'A',
  drawings: [{number: 1, file: 'drawings/0-1.json'}],
  exposures: [{frame: 1, length: 4, drawing: 1, isKey: true}],
  ...overrides,
});

// Returns the entries of a valid one-stroke scene file by path. Each option overrides fields of that record.
export const createEntries = ({scene, level, stroke} = {}) => ({
  'scene.json': {
    format: 'threepeg',
    version: 1,
    name: 'Ball',
    width: 1920,
    height: 1080,
    fps: 24,
    frameCount: 48,
    paperColor: '#ffffff',
    createdAt: '2027-01-01T00:00:00.000Z',
    levels: [createLevelJson(level)],
    ...scene,
  },
  'drawings/0-1.json': {strokes: [createStrokeJson(stroke)]},
});

function encodeEntry(content) {
  if (ArrayBuffer.isView(content)) return Uint8Array.from(content);
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return new Uint8Array(strToU8(text));
}

// An entry is bytes, text or a JSON value. The fixed mtime makes the output deterministic.
export function zipEntries(entries, options) {
  const encoded = Object.entries(entries).map(([path, content]) => [
    path,
    encodeEntry(content),
  ]);
  return Buffer.from(
    zipSync(Object.fromEntries(encoded), {
      mtime: '2027-01-01T00:00',
      ...options,
    }),
  );
}

export const createSceneFile = (overrides) =>
  zipEntries(createEntries(overrides));

// [offset, byteLength] in a central directory header (PKWARE APPNOTE 4.3.12).
const DIRECTORY_FIELDS = {
  flags: [8, 2],
  method: [10, 2],
  checksum: [16, 4],
  compressedSize: [20, 4],
  size: [24, 4],
  headerOffset: [42, 4],
};
const DIRECTORY_NAME_OFFSET = 46;

// Returns a copy of `zip` in which the central directory declares `fields` for the entry at `path`.
export function patchDirectory(zip, path, fields) {
  const patched = Buffer.from(zip);
  const headerOffset = patched.lastIndexOf(path) - DIRECTORY_NAME_OFFSET;
  for (const [name, value] of Object.entries(fields)) {
    const [offset, byteLength] = DIRECTORY_FIELDS[name];
    patched.writeUIntLE(value, headerOffset + offset, byteLength);
  }
  return patched;
}

export async function saveToBuffer(editor, onProgress = ignoreProgress) {
  const chunks = [];
  await saveSceneFile(editor, async (chunk) => chunks.push(chunk), onProgress);
  return Buffer.concat(chunks);
}

// Returns a library on in-memory SQLite, with functions that open and save scene files as buffers.
export async function createTestLibrary(databaseBytes) {
  const driver = await openSqlite(databaseBytes);
  const projectStore = await openSqlProjectStore(driver);
  const library = await openLibrary(projectStore);
  return {
    driver,
    projectStore,
    library,

    loadScene: (id) => loadWhole(projectStore, id),

    saveFile: async (id, onProgress) =>
      saveToBuffer(await library.editorOf(id), onProgress),

    openFile(bytes, onProgress = ignoreProgress) {
      const read = async (position, length) =>
        new Uint8Array(bytes.subarray(position, position + length));
      return openSceneFile(library, {size: bytes.length, read}, onProgress);
    },

    async countRows() {
      const counts = TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
      const [{rowCount}] = await driver.read(
        `SELECT ${counts.join(' + ')} AS rowCount`,
      );
      return rowCount;
    },
  };
}

const omitKeys = (record, keys) =>
  Object.fromEntries(
    Object.entries(record).filter(([key]) => !keys.includes(key)),
  );

// Returns every field of a loaded scene except ids, sort keys, updatedAt and derived data.
export function getSceneContent(scene) {
  const getStrokeContent = (stroke) => ({
    ...omitKeys(stroke, ['id', 'drawingId', 'order', 'bbox']),
    points: [...stroke.points],
  });
  const getDrawingContent = (drawing) => ({
    ...omitKeys(drawing, ['id', 'levelId']),
    strokes: scene.strokes[drawing.id].map(getStrokeContent),
  });
  const getLevelContent = (level) => ({
    ...omitKeys(level, ['id', 'projectId', 'order']),
    drawings: Object.values(scene.drawings)
      .filter(({levelId}) => levelId === level.id)
      .sort((a, b) => a.number - b.number)
      .map(getDrawingContent),
    exposures: scene.columns[level.id].map(({drawingId, ...exposure}) => ({
      ...exposure,
      drawing: scene.drawings[drawingId].number,
    })),
  });
  return {
    ...omitKeys(scene.project, ['id', 'updatedAt', 'thumbnailPath']),
    levels: levelsInOrder(scene).map(getLevelContent),
  };
}
