import {compose, inverse} from 'transformation-matrix';

import {intersect, moveBounds, NOWHERE, unite} from '../ink/bounds';
import {compareStrokes} from '../scene/patch';
import {CLEAR, clippedTo, hasPixels, movedBy, pixelsOf, toRect} from './canvas';
import {areSameCels, boundsOfCel, liesAlike} from './cels';

// Returns cels that hold just the strokes that differ. Either argument may be undefined.
function diffCels(previous, next) {
  if (!previous || !next || !liesAlike(previous, next)) {
    return [previous, next].filter(Boolean);
  }
  if (previous.strokes === next.strokes) return [];
  const {gone, added, isOnTop} = compareStrokes(previous.strokes, next.strokes);
  return [{...next, strokes: [...gone, ...added], isOnTop}];
}

const diffCelLists = (previous, next) =>
  Array.from({length: Math.max(previous.length, next.length)}, (_, index) =>
    diffCels(previous[index], next[index]),
  ).flat();

// Caches some cels on a transparent surface, and repaints only where they change.
// `getSurface` is first called when there is ink to paint.
export default function createRasterLayer({getSurface, painter, size, view}) {
  let surface = null;
  let current = {cels: [], dirtyAreas: []};
  // The cels as last painted exactly. An eraser's preview is approximate outside its dirty areas.
  let exactCels = [];
  let inkBounds = NOWHERE;
  // {matrix, bounds} in pixels, while the surface is drawn transformed.
  let imageTransform = null;

  const getPixelBounds = (cels) =>
    pixelsOf(
      cels.map((cel) => boundsOfCel(cel, view)).reduce(unite, NOWHERE),
      size,
    );

  function paintCels(cels, area, {shouldClear}) {
    if (!hasPixels(area)) return;
    if (!surface) {
      surface = getSurface();
      surface.getCanvas().clear(CLEAR);
    }
    const canvas = surface.getCanvas();
    if (shouldClear) clippedTo(canvas, area, () => canvas.clear(CLEAR));
    cels.forEach((cel) => painter.paintCel(canvas, cel, view, area));
  }

  function repaintErasedAreas({cels, dirtyAreas}) {
    const newAreas = dirtyAreas.slice(current.dirtyAreas.length);
    const bounds = moveBounds(newAreas.reduce(unite, NOWHERE), view);
    const damage = pixelsOf(bounds, size);
    paintCels(cels, damage, {shouldClear: true});
    return damage;
  }

  function repaintChangedStrokes({cels}) {
    const changes = [
      ...diffCelLists(exactCels, current.cels),
      ...diffCelLists(current.cels, cels),
    ];
    const damage = getPixelBounds(changes);
    const isAppendOnly = changes.every(
      ({isOnTop, drawing, opacity}) =>
        isOnTop && opacity === 1 && drawing === cels.at(-1).drawing,
    );
    if (isAppendOnly) {
      paintCels(changes, damage, {shouldClear: false});
    } else {
      paintCels(cels, damage, {shouldClear: true});
    }
    exactCels = cels;
    inkBounds = surface ? getPixelBounds(cels) : NOWHERE;
    return damage;
  }

  function updateCels({cels, dirtyAreas = []}) {
    if (areSameCels(current.cels, cels)) return NOWHERE;
    const next = {cels, dirtyAreas};
    const isSameGesture =
      dirtyAreas.length > 0 && dirtyAreas[0] === current.dirtyAreas[0];
    const damage = isSameGesture
      ? repaintErasedAreas(next)
      : repaintChangedStrokes(next);
    current = next;
    return damage;
  }

  function createImageTransform(transform) {
    const matrix = compose(view, transform, inverse(view));
    return {matrix, bounds: pixelsOf(moveBounds(inkBounds, matrix), size)};
  }

  function copyArea(canvas, area) {
    if (!hasPixels(area)) return;
    const image = surface.makeImageSnapshot(toRect(area));
    canvas.drawImage(image, area[0], area[1]);
    image.dispose();
  }

  return {
    getInkBounds: () => inkBounds,

    // In paper units, `layer.dirtyAreas` lists all that the eraser gesture in
    // progress has changed, and `layer.transform` moves the painted image.
    // Returns the bounds of the pixels that changed.
    update(layer) {
      const previousBounds = imageTransform?.bounds ?? NOWHERE;
      const celDamage = updateCels(layer);
      imageTransform = layer.transform
        ? createImageTransform(layer.transform)
        : null;
      return [previousBounds, celDamage, imageTransform?.bounds ?? NOWHERE]
        .filter(hasPixels)
        .reduce(unite, NOWHERE);
    },

    drawTo(canvas, area) {
      if (imageTransform) {
        movedBy(canvas, imageTransform.matrix, () =>
          copyArea(canvas, inkBounds),
        );
      } else {
        copyArea(canvas, intersect(area, inkBounds));
      }
    },
  };
}
