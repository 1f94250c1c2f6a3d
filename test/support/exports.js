import {runExport} from '../../lib/export/job';
import makeRasterSurface from '../../lib/platform/browser/raster-surface';
import createZip from '../../lib/platform/browser/zip';
import nativeSurfaces from '../../lib/platform/native/surfaces';
import {applyPatch} from '../../lib/scene/patch';
import {levelsInOrder} from '../../lib/scene/queries';
import {byId, makeStroke} from '../../lib/scene/records';
import createMemoryFiles from '../stand-ins/memory-files';
import createStubFrameEncoder from '../stand-ins/stub-frame-encoder';
import {getPixel} from './decoders';
import {sceneWith, straightLine} from './scenes';

const GRID_SIZE = 10;
const PAPER = {width: 160, height: 64};

export const listNumbers = (count) =>
  Array.from({length: count}, (_, index) => index + 1);

export const setProjectFields = (scene, fields) =>
  applyPatch(scene, {project: {...scene.project, ...fields}});

export const setLevelFields = (scene, levelIndex, fields) =>
  applyPatch(scene, {
    levels: byId([{...levelsInOrder(scene)[levelIndex], ...fields}]),
  });

// Sets every drawing's strokes to the lines that `getLines(drawing)` returns.
export function addLines(scene, getLines) {
  const strokes = Object.values(scene.drawings).map((drawing) => [
    drawing.id,
    getLines(drawing).map((line, order) =>
      makeStroke({...line, order, drawingId: drawing.id}),
    ),
  ]);
  return applyPatch(scene, {strokes: Object.fromEntries(strokes)});
}

const getMarkerPosition = (number, levelIndex) => [
  number * GRID_SIZE,
  (2 * levelIndex + 1) * GRID_SIZE,
];

// A small scene from sceneWith's columns. Each drawing is one marker, placed
// by its number and level, so readMarkers can identify it in an image.
export function createMarkerScene(...columns) {
  const frameCount = Math.max(...columns.map((text) => text.split(' ').length));
  const scene = setProjectFields(sceneWith(...columns), {...PAPER, frameCount});
  return addLines(scene, ({number, levelId}) => {
    const [x, y] = getMarkerPosition(number, scene.levels[levelId].order);
    return [straightLine([x, y - 3], [x, y + 3], {baseWidth: 6})];
  });
}

// Returns the drawings of one level that the images show, as column text.
export function readMarkers(images, levelIndex = 0) {
  const numbers = listNumbers(PAPER.width / GRID_SIZE - 1);
  const hasMarker = (image, number) => {
    const position = getMarkerPosition(number, levelIndex);
    const [red, , , alpha] = getPixel(image, ...position);
    return red < 128 && alpha > 128;
  };
  return images
    .map((image) => numbers.filter((number) => hasMarker(image, number)))
    .map((found) => found.join('+') || '.')
    .join(' ');
}

// A one-frame scene with a wide horizontal line through LINE_CENTER.
export const LINE_CENTER = [80, 32];

export const createLineScene = (brush) =>
  addLines(createMarkerScene('1'), () => [
    straightLine([20, 32], [140, 32], {baseWidth: 20, ...brush}),
  ]);

export function createExportServices() {
  const files = createMemoryFiles();
  return {
    files,
    surfaces: {...nativeSurfaces, make: makeRasterSurface},
    zip: createZip(files),
    frameEncoder: createStubFrameEncoder(files),
  };
}

// Exports the whole scene as a PNG sequence, unless `options` say otherwise.
export function runTestExport(scene, options, context) {
  return runExport(
    scene,
    {
      format: 'png_zip',
      scale: 1,
      fromFrame: 1,
      toFrame: scene.project.frameCount,
      transparent: false,
      ...options,
    },
    {
      services: createExportServices(),
      readStrokes: async (drawingId) => [...scene.strokes[drawingId]],
      signal: new AbortController().signal,
      onChange() {},
      ...context,
    },
  );
}

export async function exportToBuffer(scene, options) {
  const services = createExportServices();
  const job = await runTestExport(scene, options, {services});
  if (job.status !== 'done')
    throw new Error(`job.status is "${job.status}": ${job.error}`);
  return Buffer.from(services.files.contents.get(job.outputPath));
}
