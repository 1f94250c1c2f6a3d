import {compose, identity, inverse} from 'transformation-matrix';

import {isSameMatrix, toPlacement} from '../ink/placement';
import {movePoints} from '../ink/samples';
import {chainEdits} from './patch';
import {formatDrawingLabel, strokesOf} from './queries';
import {byId, ON_PEG, withBounds} from './records';
import Refusal from './refusal';
import {
  getOffPegDrawings,
  offPegMatrixOf,
  pegMatrixOf,
  shiftOf,
} from './registration';

const changeStrokes = (scene, drawingId, change) => ({
  strokes: {[drawingId]: strokesOf(scene, drawingId).map(change)},
});

// Takes a drawing off its pegs, if it is still on them, and moves it on the paper.
export function shiftDrawing(scene, drawingId, move = identity()) {
  const drawing = scene.drawings[drawingId];
  const {x, y, rotation, scale} = toPlacement(compose(move, shiftOf(drawing)));
  const shift = {offX: x, offY: y, offRotation: rotation, offScale: scale};
  return {drawings: byId([{...drawing, ...shift, offPeg: true}])};
}

export function takeStrokesOffPeg(scene, drawingId, strokeIds) {
  const drawing = scene.drawings[drawingId];
  if (!isSameMatrix(shiftOf(drawing), identity())) {
    const label = formatDrawingLabel(scene, drawing);
    throw new Refusal(`${label} is off peg. Re-peg or return it first.`);
  }
  const offPart = strokeIds.size < strokesOf(scene, drawingId).length;
  return {
    drawings: byId([{...drawing, offPeg: true, offPart}]),
    ...changeStrokes(scene, drawingId, (stroke) => {
      const offPeg = offPart && strokeIds.has(stroke.id);
      return offPeg === stroke.offPeg ? stroke : {...stroke, offPeg};
    }),
  };
}

function putPartOnPegs(scene, drawing, place) {
  return {
    drawings: byId([{...drawing, ...ON_PEG}]),
    ...changeStrokes(scene, drawing.id, (stroke) =>
      stroke.offPeg ? place({...stroke, offPeg: false}) : stroke,
    ),
  };
}

export function returnToPegs(scene, drawingId) {
  const drawing = scene.drawings[drawingId];
  return drawing.offPart
    ? putPartOnPegs(scene, drawing, (stroke) => stroke)
    : {drawings: byId([{...drawing, ...ON_PEG}])};
}

// Leaves locked levels as they are.
export function returnAll(scene) {
  const edits = getOffPegDrawings(scene)
    .filter(({levelId}) => !scene.levels[levelId].locked)
    .map(
      ({id}) =>
        (edited) =>
          returnToPegs(edited, id),
    );
  return edits.length > 0 ? chainEdits(scene, edits) : null;
}

export function repeg(scene, drawingId) {
  const drawing = scene.drawings[drawingId];
  const matrix = offPegMatrixOf(drawing);
  if (drawing.offPart) {
    const move = compose(inverse(pegMatrixOf(drawing)), matrix);
    return putPartOnPegs(scene, drawing, (stroke) =>
      withBounds({
        ...stroke,
        points: movePoints(stroke.points, move),
        baseWidth: stroke.baseWidth * drawing.offScale,
      }),
    );
  }
  const {x, y, rotation, scale} = toPlacement(matrix);
  const pegs = {pegX: x, pegY: y, pegRotation: rotation, pegScale: scale};
  return {drawings: byId([{...drawing, ...ON_PEG, ...pegs}])};
}
