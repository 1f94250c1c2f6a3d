import {drawingsOnFrame} from '../scene/queries';
import {throwIfAborted} from './context';
import createRenderer from './renderer';

// The stages that every format is built from. Each is an async generator, so
// an image is rendered only when its consumer asks for it. An image's `surface`
// is valid until the next image is requested.

const MAX_PENDING_PNG_COUNT = 3;
const MAX_PENDING_PIXEL_COUNT = 2 ** 25;

// For a promise that is awaited later, or never if the export ends first.
function suppressUnhandledRejection(promise) {
  promise.catch(() => {});
  return promise;
}

// A held drawing keeps the same strokes array, by which the renderer knows it is unchanged.
function loadStrokes(cels, previousCels, readStrokes) {
  const heldStrokes = new Map(
    previousCels.map(({drawing, strokes}) => [drawing, strokes]),
  );
  return Promise.all(
    cels.map(async ({drawing, opacity}) => ({
      drawing,
      opacity,
      strokes: heldStrokes.get(drawing) ?? (await readStrokes(drawing.id)),
    })),
  );
}

async function* renderImages(plan, context, items, getCels) {
  const {services, readStrokes, signal, onProgress} = context;
  const renderer = createRenderer(plan, services.surfaces);
  let nextCels = null;
  try {
    for (const [index, item] of items.entries()) {
      const cels = await (nextCels ??
        loadStrokes(getCels(item), [], readStrokes));
      throwIfAborted(signal);
      // The database reads the next image's strokes while this one is rendered.
      if (index + 1 < items.length) {
        nextCels = suppressUnhandledRejection(
          loadStrokes(getCels(items[index + 1]), cels, readStrokes),
        );
      }
      const dirtyRect = renderer.renderCels(cels);
      yield {...item, surface: renderer.surface, dirtyRect};
      onProgress((index + 1) / items.length);
    }
  } finally {
    renderer.dispose();
  }
}

// Yields {frame, length, surface, dirtyRect} for each run of identical frames.
export function renderFrames(plan, context) {
  const {scene, segments} = plan;
  return renderImages(plan, context, segments, ({frame}) =>
    drawingsOnFrame(scene, frame).map((drawing) => ({
      drawing,
      opacity: scene.levels[drawing.levelId].opacity,
    })),
  );
}

// Yields {drawing, surface, dirtyRect} for each drawing alone. Level opacity is
// not applied: a compositor can add it, but cannot remove it.
export function renderDrawings(plan, context) {
  const items = plan.drawings.map((drawing) => ({drawing}));
  return renderImages(plan, context, items, ({drawing}) => [
    {drawing, opacity: 1},
  ]);
}

// Yields each image with its `png` bytes, in order. Rendering continues while
// earlier images are being encoded.
export async function* encodePngs(images, surfaces) {
  const queue = [];
  for await (const image of images) {
    const {surface} = image;
    const result = surfaces.encodePng(surface).then((png) => ({...image, png}));
    queue.push(suppressUnhandledRejection(result));
    const pixelCount = surface.width() * surface.height();
    if (
      queue.length === MAX_PENDING_PNG_COUNT ||
      (queue.length + 1) * pixelCount > MAX_PENDING_PIXEL_COUNT
    )
      yield await queue.shift();
  }
  for (const result of queue) yield await result;
}
