import {applyToPoint} from 'transformation-matrix';

import {getStrokesBounds, centreOf} from '../ink/bounds';
import {pointBetween} from '../ink/measure';
import {slide} from '../ink/placement';
import {indexFrom} from './column';
import {addDrawing} from './exposing';
import {chainEdits} from './patch';
import {returnToPegs, shiftDrawing} from './pegging';
import {exposureIn, requireInk} from './queries';
import Refusal from './refusal';
import {pegMatrixOf} from './registration';

// The exposures that start on either side of a cell: a held cell's own comes before it.
export function extremesAround(scene, {levelId, frame}) {
  const column = scene.columns[levelId];
  const index = indexFrom(column, frame);
  const start = column[index]?.frame;
  const before = column[start < frame ? index : index - 1];
  const after = column[start > frame ? index : index + 1];
  return before && after?.frame <= scene.project.frameCount
    ? [before, after]
    : [];
}

export function canPlaceBetween(scene, cell) {
  const inked = extremesAround(scene, cell)
    .map(({drawingId}) => drawingId)
    .filter((drawingId) => scene.strokes[drawingId]?.length > 0);
  return new Set(inked).size === 2;
}

const getInkCentre = (scene, drawingId) =>
  applyToPoint(
    pegMatrixOf(scene.drawings[drawingId]),
    centreOf(getStrokesBounds(scene.strokes[drawingId])),
  );

// Lays both extremes over the point that the sheet's timing gives this frame.
export default function placeBetween(scene, cell) {
  const extremes = extremesAround(scene, cell);
  const drawingIds = extremes.map(({drawingId}) => drawingId);
  requireInk(scene, drawingIds);
  if (!canPlaceBetween(scene, cell)) {
    throw new Refusal('Place between needs a drawing on each side.');
  }
  const [before, after] = extremes;
  const centres = drawingIds.map((id) => getInkCentre(scene, id));
  const share = (cell.frame - before.frame) / (after.frame - before.frame);
  const target = pointBetween(...centres, share);
  return chainEdits(scene, [
    (edited) =>
      exposureIn(edited, cell) === before ? addDrawing(edited, cell) : null,
    ...drawingIds.flatMap((id, index) => [
      (edited) => returnToPegs(edited, id),
      (edited) => shiftDrawing(edited, id, slide(centres[index], target)),
    ]),
  ]);
}
