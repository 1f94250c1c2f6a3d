import {applyToPoints} from 'transformation-matrix';

import {getStrokesBounds, cornersOf, isNowhere, widen} from '../ink/bounds';
import {centreOfPoints, distance, pointBetween} from '../ink/measure';
import {scaleOf} from '../ink/placement';
import {isOffPeg, offPegMatrixOf} from '../scene/registration';

// In points on the screen.
const MARGIN = 12;
const TURN_HANDLE_STALK = 32;

// The dashed outline round what is off peg, and its handles, on the paper.
export default function getPegFrame({scene, zoom}, drawing) {
  const loose = (scene.strokes[drawing.id] ?? []).filter((stroke) =>
    isOffPeg(drawing, stroke),
  );
  const bounds = getStrokesBounds(loose);
  if (isNowhere(bounds)) return null;
  const matrix = offPegMatrixOf(drawing);
  const margin = MARGIN / zoom / scaleOf(matrix);
  const corners = applyToPoints(matrix, cornersOf(widen(bounds, margin)));
  const centre = centreOfPoints(corners);
  const top = pointBetween(corners[0], corners[1], 0.5);
  const stalk = TURN_HANDLE_STALK / zoom / distance(centre, top);
  return {
    corners,
    centre,
    top,
    turnHandle: pointBetween(centre, top, 1 + stalk),
  };
}
