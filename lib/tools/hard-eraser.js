import {boundsOfPoints, overlaps, widen} from '../ink/bounds';
import cut from '../ink/cut';
import {createMarks, passesOutside, pointsOfMarks} from '../ink/marks';
import {makeStroke} from '../scene/records';
import defineEraser from './eraser';

const hasInk = (marks) => marks.some(({sample}) => sample.fade > 0);

const crossesBounds = (marks, bounds) =>
  marks.some(
    (mark, index) => !passesOutside(mark, marks[index + 1] ?? mark, bounds),
  );

// Returns the lists of marks that remain, or null if `path` touches none.
function cutAlong(marks, path, eraser) {
  let markLists = [marks];
  for (let index = 1; index < path.length; index++) {
    markLists = markLists.flatMap(
      (list) => cut(list, path[index - 1], path[index], eraser) ?? [list],
    );
  }
  return markLists[0] === marks ? null : markLists;
}

function createStrokeEraser(original) {
  const lineWidth = original.baseWidth;
  let pieces = [{marks: createMarks(original), stroke: original}];

  const createPiece = (marks) => ({
    marks,
    stroke: makeStroke({...original, points: pointsOfMarks(marks)}),
  });

  const getResult = () => pieces.map(({stroke}) => stroke);

  function eraseAlong(path, radius) {
    const pathBounds = widen(boundsOfPoints(path), radius + lineWidth / 2);
    let hasChanged = false;
    pieces = pieces.flatMap((piece) => {
      const isNearPath =
        overlaps(piece.stroke.bbox, pathBounds) &&
        crossesBounds(piece.marks, pathBounds);
      const markLists =
        isNearPath && cutAlong(piece.marks, path, {radius, lineWidth});
      if (!markLists) return piece;
      hasChanged = true;
      return markLists.filter(hasInk).map(createPiece);
    });
    return hasChanged ? getResult() : null;
  }

  return {eraseAlong, getResult};
}

export default defineEraser({
  kind: 'erase',
  getSize: ({hardEraserSize}) => hardEraserSize,
  createStrokeEraser,
});
