import {blankFrames, joinHolds, lastFrameOf} from './column';
import {FRAME_COUNT} from './limits';
import {chainEdits, mergePatches} from './patch';
import {exposureIn} from './queries';
import {byId, makeDrawing} from './records';
import Refusal from './refusal';

// The patch that gives a level these exposures, in a scene at least `lastFrame` long.
export function setColumn({project}, levelId, exposures, lastFrame = 1) {
  const column = joinHolds(exposures);
  if (column.length > 0 && lastFrameOf(column.at(-1)) > FRAME_COUNT.max) {
    throw new Refusal('A scene cannot be longer than 10,000 frames.');
  }
  const patch = {columns: {[levelId]: column}};
  if (lastFrame > project.frameCount) {
    patch.project = {...project, frameCount: lastFrame};
  }
  return patch;
}

// Puts a run of exposures on the sheet. The run takes the rest of any hold that
// it starts in, uses up blanks, and pushes only what is still in its way. The
// scene grows so that nothing is pushed out of it.
export function expose(scene, levelId, run) {
  const {frame} = run[0];
  const {frameCount} = scene.project;
  const column = scene.columns[levelId];
  let lastFrame = lastFrameOf(run.at(-1));
  let firstFree = lastFrame + 1;
  const later = column
    .filter((exposure) => exposure.frame > frame)
    .map((exposure) => {
      const push = firstFree - exposure.frame;
      if (push <= 0) return exposure;
      if (exposure.frame <= frameCount) {
        lastFrame = Math.min(lastFrameOf(exposure), frameCount) + push;
      }
      firstFree += exposure.length;
      return {...exposure, frame: exposure.frame + push};
    });
  const earlier = blankFrames(column, frame, FRAME_COUNT.max);
  return setColumn(scene, levelId, [...earlier, ...run, ...later], lastFrame);
}

export const setHold = (scene, cell, length) =>
  expose(scene, cell.levelId, [{...exposureIn(scene, cell), length}]);

export function framesLeftInHold(scene, cell) {
  const exposure = exposureIn(scene, cell);
  return exposure ? lastFrameOf(exposure) - cell.frame + 1 : 0;
}

export function newDrawing(scene, cell, leastLength = 1) {
  const {levelId, frame} = cell;
  const level = scene.levels[levelId];
  const drawing = makeDrawing({levelId, number: level.nextDrawingNumber});
  const replaced = exposureIn(scene, cell);
  const exposure = {
    frame,
    length: Math.max(framesLeftInHold(scene, cell), leastLength),
    drawingId: drawing.id,
    isKey: replaced?.frame === frame && replaced.isKey,
  };
  return {
    ...expose(scene, levelId, [exposure]),
    levels: byId([{...level, nextDrawingNumber: drawing.number + 1}]),
    drawings: byId([drawing]),
    strokes: {[drawing.id]: []},
  };
}

// An edit may name, as `goTo`, the cell where the animator works next.
export function nextDrawing(scene, cell, step) {
  const exposure = exposureIn(scene, cell);
  if (!exposure) return newDrawing(scene, cell, step);
  if (exposure.frame < cell.frame) return newDrawing(scene, cell);
  const goTo = {...cell, frame: cell.frame + step};
  const length = Math.max(exposure.length, 2 * step);
  const patch = chainEdits(scene, [
    // Lengthening the hold first makes the room; the new drawing takes its end.
    (edited) => setHold(edited, cell, length),
    (edited) => newDrawing(edited, goTo),
  ]);
  return mergePatches(patch, {goTo});
}

export function toggleKey(scene, cell) {
  const exposure = exposureIn(scene, cell);
  if (!exposure) throw new Refusal('A blank cell cannot be a key.');
  return expose(scene, cell.levelId, [
    {
      ...exposure,
      frame: cell.frame,
      length: framesLeftInHold(scene, cell),
      isKey: !(exposure.isKey && exposure.frame === cell.frame),
    },
  ]);
}
