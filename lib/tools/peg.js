import {applyToPoint, compose} from 'transformation-matrix';

import {clamp, distance, isInsideLoop} from '../ink/measure';
import {
  headingOf,
  scaleAbout,
  scaleOf,
  slide,
  turnAbout,
} from '../ink/placement';
import {PEG_SCALE} from '../scene/limits';
import {shiftDrawing, takeStrokesOffPeg} from '../scene/pegging';
import {requireInk} from '../scene/queries';
import getPegFrame from './peg-frame';
import {drawingAt, strokesInLasso} from './picking';

// In points on the screen.
const TAP_SLOP = 4;
const TAP_REACH = 16;
const DRAG_REACH = 2;
const HANDLE_REACH = 22;

const outcome = (drawing, makePatch) => ({
  kind: 'peg move',
  heldDrawingId: drawing.id,
  makePatch,
});

function allowedScale({pegScale, offScale}, factor) {
  const scale = pegScale * offScale;
  return clamp(scale * factor, PEG_SCALE.min, PEG_SCALE.max) / scale;
}

function createPegDrag({scene}, drawing, getMatrix) {
  let patch = null;
  return {
    moveBy(input) {
      const matrix = getMatrix(input);
      patch = shiftDrawing(scene, drawing.id, matrix);
      return {patch, pegDrag: {drawingId: drawing.id, matrix}};
    },
    finish: () => outcome(drawing, () => patch),
  };
}

function drag(desk, drawing, moveTo) {
  const {moveBy, finish} = createPegDrag(desk, drawing, moveTo);
  return {move: (samples) => moveBy(samples.at(-1)), finish};
}

function dragHandle(desk, start) {
  const {held, zoom} = desk;
  const frame = held && getPegFrame(desk, held);
  if (!frame) return null;
  const {centre, corners, turnHandle} = frame;
  // On a small outline the handles leave its middle free, to move it by.
  const reach = Math.min(HANDLE_REACH / zoom, distance(start, centre));
  if (distance(start, turnHandle) < reach) {
    return drag(desk, held, (point) =>
      turnAbout(centre, headingOf(centre, point) - headingOf(centre, start)),
    );
  }
  if (!corners.some((corner) => distance(start, corner) < reach)) return null;
  return drag(desk, held, (point) => {
    const factor = distance(centre, point) / distance(centre, start);
    return scaleAbout(centre, allowedScale(held, factor));
  });
}

function isInsideFrame(desk, drawing, point) {
  const frame = getPegFrame(desk, drawing);
  return frame !== null && isInsideLoop(point, frame.corners);
}

const looseDrawingUnder = (desk, points) =>
  [desk.held, ...desk.loose].find(
    (drawing) =>
      drawing && points.every((point) => isInsideFrame(desk, drawing, point)),
  );

function dragDrawing(desk, start) {
  const drawing =
    looseDrawingUnder(desk, [start]) ??
    drawingAt(desk, start, DRAG_REACH / desk.zoom);
  return drawing && drag(desk, drawing, (point) => slide(start, point));
}

function throwLasso({scene, inReach, zoom}, start) {
  const lasso = [start];
  return {
    move(samples) {
      for (const sample of samples) {
        if (distance(lasso.at(-1), sample) > TAP_SLOP / zoom)
          lasso.push(sample);
      }
      return {lasso: [...lasso]};
    },
    finish() {
      for (const drawing of inReach) {
        const caught = strokesInLasso(scene, drawing, lasso);
        if (caught.length > 0) {
          const strokeIds = new Set(caught.map(({id}) => id));
          return outcome(drawing, () =>
            takeStrokesOffPeg(scene, drawing.id, strokeIds),
          );
        }
      }
      return null;
    },
  };
}

function tap(desk, point) {
  const drawing = drawingAt(desk, point, TAP_REACH / desk.zoom);
  if (!drawing) return null;
  return outcome(drawing, (scene) =>
    drawing.offPeg ? null : shiftDrawing(scene, drawing.id),
  );
}

function begin(desk, start) {
  requireInk(
    desk.scene,
    desk.inReach.map(({id}) => id),
  );
  const hasLeft = (sample) => distance(start, sample) > TAP_SLOP / desk.zoom;
  let dragging = null;
  return {
    move(samples) {
      if (!dragging && !samples.some(hasLeft)) return {};
      dragging ??=
        dragHandle(desk, start) ??
        dragDrawing(desk, start) ??
        throwLasso(desk, start);
      return dragging.move(samples);
    },
    finish: () => (dragging ? dragging.finish() : tap(desk, start)),
  };
}

// Fingers inside an outline slide, turn and scale its drawing, by moveBy(matrix).
export function gripLooseDrawing(desk, fingers) {
  const drawing = looseDrawingUnder(desk, fingers);
  if (!drawing) return null;
  const {centre} = getPegFrame(desk, drawing);
  return createPegDrag(desk, drawing, (move) => {
    const excess = scaleOf(move) / allowedScale(drawing, scaleOf(move));
    return compose(scaleAbout(applyToPoint(move, centre), 1 / excess), move);
  });
}

export default {begin};
