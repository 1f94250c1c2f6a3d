import {applyToPoints, inverse} from 'transformation-matrix';

import {
  boundsOfPoints,
  isNowhere,
  moveBounds,
  NOWHERE,
  overlaps,
  unite,
  widen,
} from '../ink/bounds';
import {scaleOf} from '../ink/placement';
import {setStrokes} from '../scene/inking';
import {strokesOf} from '../scene/queries';
import {partsOf} from '../scene/registration';

// How far past the erased ink a fade map or a new end can change pixels.
const DIRTY_MARGIN = 16;

// The gesture that both erasers share. `createStrokeEraser(stroke, settings)`
// is called when the path first reaches a stroke's bounds, and returns:
//   eraseAlong(path, radius)  the strokes to preview, or null if none changed
//   getResult()               the strokes that replace `stroke` at pen-up
export default function defineEraser({kind, getSize, createStrokeEraser}) {
  const getRing = ({x, y}, settings) => ({x, y, radius: getSize(settings) / 2});

  function begin({scene, drawing, settings}, firstSample) {
    const strokes = drawing ? strokesOf(scene, drawing.id) : [];
    const parts = drawing ? partsOf(drawing, strokes) : [];
    const strokeErasers = new Map();
    const previews = new Map();
    let lastSample = firstSample;
    let draft = {dirtyAreas: []};

    // Returns the bounds on the paper of what changed.
    function erasePart(part, pathOnPaper) {
      const path = applyToPoints(inverse(part.matrix), pathOnPaper);
      const radius = getSize(settings) / 2 / scaleOf(part.matrix);
      const pathBounds = widen(boundsOfPoints(path), radius);
      let dirtyArea = NOWHERE;
      for (const stroke of part.strokes) {
        if (!overlaps(stroke.bbox, pathBounds)) continue;
        if (!strokeErasers.has(stroke)) {
          strokeErasers.set(stroke, createStrokeEraser(stroke, settings));
        }
        const preview = strokeErasers.get(stroke).eraseAlong(path, radius);
        if (!preview) continue;
        previews.set(stroke, preview);
        const margin = stroke.baseWidth + DIRTY_MARGIN;
        dirtyArea = unite(dirtyArea, widen(pathBounds, margin));
      }
      return moveBounds(dirtyArea, part.matrix);
    }

    const getPreview = (stroke) => previews.get(stroke) ?? stroke;

    const getResult = (stroke) =>
      previews.has(stroke) ? strokeErasers.get(stroke).getResult() : stroke;

    return {
      move(samples) {
        const path = [lastSample, ...samples];
        lastSample = samples.at(-1);
        const dirtyArea = parts
          .map((part) => erasePart(part, path))
          .reduce(unite, NOWHERE);
        if (!isNowhere(dirtyArea)) {
          draft = {
            patch: {strokes: {[drawing.id]: strokes.flatMap(getPreview)}},
            dirtyAreas: [...draft.dirtyAreas, dirtyArea],
          };
        }
        return {...draft, ring: getRing(lastSample, settings)};
      },

      finish() {
        if (previews.size === 0) return null;
        const patch = setStrokes(drawing.id, strokes.flatMap(getResult));
        return {kind, makePatch: () => patch};
      },
    };
  }

  return {begin, getRing};
}
