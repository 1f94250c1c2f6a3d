import cut from '../ink/cut';
import {marksOf, pointsOfMarks} from '../ink/marks';
import {makeStroke} from '../scene/records';
import defineEraser from './eraser';

function startOn(whole) {
  let pieces = [{marks: marksOf(whole), stroke: whole}];
  return (path, radius) => {
    const blade = {radius, lineWidth: whole.baseWidth};
    const before = pieces;
    path.slice(1).forEach((to, index) => {
      pieces = pieces.flatMap(
        (piece) =>
          cut(piece.marks, path[index], to, blade)?.map((marks) => ({marks})) ??
          piece,
      );
    });
    if (before.every((piece, index) => piece === pieces[index])) return null;
    return pieces.map((piece) => {
      piece.stroke ??= makeStroke({
        ...whole,
        points: pointsOfMarks(piece.marks),
      });
      return piece.stroke;
    });
  };
}

export default defineEraser({
  kind: 'erase',
  sizeOf: ({hardEraserSize}) => hardEraserSize,
  startOn,
});
