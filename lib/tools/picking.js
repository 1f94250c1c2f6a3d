import {applyToPoint, applyToPoints, inverse} from 'transformation-matrix';

import {boundsOfPoints, overlaps, widen} from '../ink/bounds';
import {createMarks} from '../ink/marks';
import {distanceToSegment, isInsideLoop} from '../ink/measure';
import {scaleOf} from '../ink/placement';
import {SAMPLE_SIZE} from '../ink/samples';
import {strokesOf} from '../scene/queries';
import {partsOf} from '../scene/registration';

// A lasso may clip a line's tail and still mean it.
const ENCLOSED_SHARE = 0.8;
const PROBES_PER_STROKE = 16;

function gapToInk({strokes, matrix}, onPaper, reach) {
  const point = applyToPoint(inverse(matrix), onPaper);
  const near = widen(boundsOfPoints([point]), reach / scaleOf(matrix));
  let gap = Infinity;
  for (const stroke of strokes.filter(({bbox}) => overlaps(bbox, near))) {
    const marks = createMarks(stroke);
    for (const [index, mark] of marks.entries()) {
      const next = marks[index + 1] ?? mark;
      gap = Math.min(gap, distanceToSegment(point, mark, next) - mark.radius);
    }
  }
  return Math.max(gap, 0) * scaleOf(matrix);
}

// The drawing whose ink is nearest a point; of two that are touched, the upper.
export function drawingAt({scene, inReach}, point, reach) {
  const [nearest] = inReach
    .flatMap((drawing) =>
      partsOf(drawing, strokesOf(scene, drawing.id)).map((part) => ({
        drawing,
        gap: gapToInk(part, point, reach),
      })),
    )
    .filter(({gap}) => gap <= reach)
    .sort((a, b) => a.gap - b.gap);
  return nearest?.drawing ?? null;
}

function isEnclosed({points}, loop) {
  const lastSample = points.length / SAMPLE_SIZE - 1;
  let inside = 0;
  for (let probe = 0; probe < PROBES_PER_STROKE; probe++) {
    const sample = Math.round((lastSample * probe) / (PROBES_PER_STROKE - 1));
    const at = sample * SAMPLE_SIZE;
    if (isInsideLoop({x: points[at], y: points[at + 1]}, loop)) inside++;
  }
  return inside >= PROBES_PER_STROKE * ENCLOSED_SHARE;
}

export const strokesInLasso = (scene, drawing, lasso) =>
  partsOf(drawing, strokesOf(scene, drawing.id)).flatMap(
    ({strokes, matrix}) => {
      const loop = applyToPoints(inverse(matrix), lasso);
      const bounds = boundsOfPoints(loop);
      return strokes.filter(
        (stroke) => overlaps(stroke.bbox, bounds) && isEnclosed(stroke, loop),
      );
    },
  );
