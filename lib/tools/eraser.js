import {applyToPoints, inverse} from 'transformation-matrix';

import {boundsOfPoints, overlaps, widen} from '../ink/bounds';
import {scaleOf} from '../ink/placement';
import {setStrokes} from '../scene/inking';
import {strokesOf} from '../scene/queries';
import {partsOf} from '../scene/registration';

// What the two erasers share. `startOn(stroke, settings)` is called when the
// eraser first nears a stroke, and gives a function that takes each stretch of
// the eraser's path and its radius, and answers with the strokes that now stand
// for that one, or null if it is as it was.
export default function defineEraser({kind, sizeOf, startOn}) {
  const ringAt = ({x, y}, settings) => ({x, y, radius: sizeOf(settings) / 2});

  function begin({scene, drawing, settings}, first) {
    const strokes = drawing ? strokesOf(scene, drawing.id) : [];
    const parts = drawing ? partsOf(drawing, strokes) : [];
    const sweepers = new Map();
    const remains = new Map();
    let last = first;
    let patch = null;

    function sweep(part, pathOnPaper) {
      const path = applyToPoints(inverse(part.matrix), pathOnPaper);
      const radius = sizeOf(settings) / 2 / scaleOf(part.matrix);
      const reach = widen(boundsOfPoints(path), radius);
      let hasErased = false;
      for (const stroke of part.strokes) {
        if (!overlaps(stroke.bbox, reach)) continue;
        if (!sweepers.has(stroke))
          sweepers.set(stroke, startOn(stroke, settings));
        const left = sweepers.get(stroke)(path, radius);
        if (left) remains.set(stroke, left);
        hasErased ||= left !== null;
      }
      return hasErased;
    }

    return {
      move(samples) {
        const path = [last, ...samples];
        last = samples.at(-1);
        if (parts.filter((part) => sweep(part, path)).length > 0) {
          const left = strokes.flatMap(
            (stroke) => remains.get(stroke) ?? stroke,
          );
          patch = setStrokes(drawing.id, left);
        }
        return {patch, ring: ringAt(last, settings)};
      },

      finish: () => patch && {kind, makePatch: () => patch},
    };
  }

  return {begin, ringAt};
}
