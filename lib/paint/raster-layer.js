import {intersect, moveBounds, NOWHERE, unite} from '../ink/bounds';
import {compareStrokes} from '../scene/patch';
import {CLEAR, clippedTo, hasPixels, pixelsOf, toRect} from './canvas';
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

  return {
    getInkBounds: () => inkBounds,

    // `dirtyAreas` lists, in paper units, all that the eraser gesture in
    // progress has changed. Returns the bounds of the pixels that changed.
    update({cels, dirtyAreas = []}) {
      if (areSameCels(current.cels, cels)) return NOWHERE;
      const next = {cels, dirtyAreas};
      const isSameGesture =
        dirtyAreas.length > 0 && dirtyAreas[0] === current.dirtyAreas[0];
      const damage = isSameGesture
        ? repaintErasedAreas(next)
        : repaintChangedStrokes(next);
      current = next;
      return damage;
    },

    drawTo(canvas, area) {
      const bounds = intersect(area, inkBounds);
      if (!hasPixels(bounds)) return;
      const image = surface.makeImageSnapshot(toRect(bounds));
      canvas.drawImage(image, bounds[0], bounds[1]);
      image.dispose();
    },
  };
}
