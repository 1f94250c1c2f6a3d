import {getDrawingName} from '../../scene/queries';
import writeZip from '../zip-writer';
import fileNameOf from '../../scene/file-name';
import {entryFinder, EXTENSION, SCENE_ENTRY} from './contents';
import {decodeDrawing, encodeDrawing} from './drawing-entry';
import {createTally} from './limits';
import {decodeScene, encodeScene} from './scene-entry';
import openZip from './zip';

// Both ways go a drawing at a time, and stop if `onProgress` throws.
// docs/scene-file.md describes the format.

export const sceneFileName = ({name}) => fileNameOf(name) + EXTENSION;

export async function saveSceneFile({store, readInk}, append, onProgress) {
  onProgress(0);
  const {scene} = store.getState();
  const {bytes, paths} = encodeScene(scene);
  const tally = createTally();
  tally(bytes.length);
  await writeZip(append, async (addEntry) => {
    await addEntry(SCENE_ENTRY, bytes);
    for (const [index, [id, path]] of [...paths].entries()) {
      const subject = getDrawingName(scene, scene.drawings[id]);
      const ink = encodeDrawing(await readInk(id), subject);
      tally(ink.length);
      await addEntry(path, ink);
      onProgress((index + 1) / paths.size);
    }
  });
}

// All that can be checked without unpacking a drawing.
async function readContents(zip) {
  const findEntry = entryFinder(zip.entries);
  const tally = createTally();
  const sceneEntry = findEntry(SCENE_ENTRY);
  tally(sceneEntry.size);
  const {scene, paths} = decodeScene(await zip.unpack(sceneEntry));
  const sheets = [...paths].map(([id, path]) => {
    const drawing = scene.drawings[id];
    const subject = getDrawingName(scene, drawing);
    const entry = findEntry(path, subject);
    tally(entry.size);
    return {drawing, subject, entry};
  });
  return {scene, sheets};
}

// Adds the scene in a file, {size, read(position, length)}, to the library. Resolves its id.
export async function openSceneFile(library, file, onProgress) {
  onProgress(0);
  const zip = await openZip(file);
  const {scene, sheets} = await readContents(zip);
  const readInk = async ({drawing, subject, entry}) =>
    decodeDrawing(await zip.unpack(entry), drawing, subject);

  return library.add(scene, async (saveStrokes) => {
    let strokes = [];
    for (const [index, sheet] of sheets.entries()) {
      // The database has a thread of its own, and stores one drawing while the next is read.
      [, strokes] = await Promise.all([saveStrokes(strokes), readInk(sheet)]);
      onProgress((index + 1) / sheets.length);
    }
    await saveStrokes(strokes);
  });
}
