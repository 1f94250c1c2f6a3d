// Edits that put a drawing on a cell or take it off. Each returns a patch; its
// optional `goTo` is the cell that the editor selects afterwards.

import {isSameColumn, joinHolds, lastFrameOf, sliceColumn} from './column';
import {FRAME_COUNT} from './limits';
import {exposureIn, strokesOf} from './queries';
import {byId, copyStrokes, makeDrawing} from './records';
import Refusal from './refusal';
import {requireReadableInk} from './unreadable-ink';

export function checkFrameLimit(frame) {
  if (frame > FRAME_COUNT.max) {
    throw new Refusal('A scene cannot be longer than 10,000 frames.');
  }
}

export function requireExposure(scene, cell) {
  const exposure = exposureIn(scene, cell);
  if (!exposure) throw new Refusal('This cell is blank.');
  return exposure;
}

// Replaces a level's exposures and grows frameCount to at least minFrameCount.
// Returns null if neither changes.
export function setColumn(scene, levelId, exposures, minFrameCount = 1) {
  const column = joinHolds(exposures);
  checkFrameLimit(minFrameCount);
  if (column.length > 0) checkFrameLimit(lastFrameOf(column.at(-1)));
  const columns = {[levelId]: column};
  if (minFrameCount > scene.project.frameCount) {
    return {columns, project: {...scene.project, frameCount: minFrameCount}};
  }
  return isSameColumn(column, scene.columns[levelId]) ? null : {columns};
}

// Sets a column to `head` followed by `tail`. Tail exposures move later only as
// far as needed to start at or after tailMinFrame without overlapping, and
// frameCount grows so that no visible cell is pushed past the end.
export function setColumnAndPush(scene, levelId, options) {
  const {head, tail, tailMinFrame = lastFrameOf(head.at(-1)) + 1} = options;
  const {frameCount} = scene.project;
  let {minFrameCount = tailMinFrame - 1} = options;
  let firstFreeFrame = tailMinFrame;
  const pushedTail = tail.map((exposure) => {
    const frameOffset = firstFreeFrame - exposure.frame;
    if (frameOffset <= 0) return exposure;
    if (exposure.frame <= frameCount) {
      minFrameCount = Math.min(lastFrameOf(exposure), frameCount) + frameOffset;
    }
    firstFreeFrame += exposure.length;
    return {...exposure, frame: exposure.frame + frameOffset};
  });
  return setColumn(scene, levelId, [...head, ...pushedTail], minFrameCount);
}

// Writes consecutive exposures. They replace the rest of the hold that they
// start in, then fill blanks, then push later exposures.
export function writeExposures(scene, levelId, exposures, minFrameCount) {
  const column = scene.columns[levelId];
  const firstFrame = exposures[0].frame;
  return setColumnAndPush(scene, levelId, {
    head: [...sliceColumn(column, 1, firstFrame - 1), ...exposures],
    tail: column.filter(({frame}) => frame > firstFrame),
    minFrameCount,
  });
}

export const setHold = (scene, cell, length) =>
  writeExposures(scene, cell.levelId, [
    {...requireExposure(scene, cell), length},
  ]);

// Counts from cell.frame inclusive. Returns 0 for a blank cell.
function countRemainingFrames(scene, cell) {
  const exposure = exposureIn(scene, cell);
  return exposure ? lastFrameOf(exposure) - cell.frame + 1 : 0;
}

export function isKeyCell(scene, cell) {
  const exposure = exposureIn(scene, cell);
  return exposure?.frame === cell.frame && exposure.isKey;
}

// Returns a drawing with the level's next number, and the patch that adds it.
function createDrawing(scene, fields, strokes = []) {
  const level = scene.levels[fields.levelId];
  const drawing = makeDrawing({...fields, number: level.nextDrawingNumber});
  const patch = {
    levels: byId([{...level, nextDrawingNumber: drawing.number + 1}]),
    drawings: byId([drawing]),
    strokes: {[drawing.id]: copyStrokes(strokes, drawing.id)},
  };
  return {drawingId: drawing.id, patch};
}

// Exposes drawingId from `cell` to the end of its hold, or for minLength frames
// if that is longer.
export function exposeDrawing(scene, cell, drawingId, minLength = 1) {
  const {levelId, frame} = cell;
  const length = Math.max(countRemainingFrames(scene, cell), minLength);
  const exposure = {frame, length, drawingId, isKey: isKeyCell(scene, cell)};
  return writeExposures(scene, levelId, [exposure], frame + minLength - 1);
}

export function addDrawing(scene, cell, minLength = 1) {
  const {drawingId, patch} = createDrawing(scene, {levelId: cell.levelId});
  return {...patch, ...exposeDrawing(scene, cell, drawingId, minLength)};
}

// On an exposure's first cell, holds it for `step` frames and adds a drawing
// after it. On a blank or held cell, adds the drawing at `cell`.
export function addNextDrawing(scene, cell, step) {
  const current = exposureIn(scene, cell);
  if (!current) return addDrawing(scene, cell, step);
  if (current.frame < cell.frame) return addDrawing(scene, cell);
  const {levelId} = cell;
  const {drawingId, patch} = createDrawing(scene, {levelId});
  const frame = cell.frame + step;
  const length = Math.max(current.length - step, step);
  const exposures = [
    {...current, length: step},
    {frame, length, drawingId, isKey: false},
  ];
  return {
    ...patch,
    ...writeExposures(scene, levelId, exposures, frame + step - 1),
    goTo: {levelId, frame},
  };
}

// On an exposure's first cell, the copy follows the hold and has the same
// length. On a held cell, it replaces the rest of the hold.
export function duplicateDrawing(scene, cell) {
  const source = requireExposure(scene, cell);
  requireReadableInk(scene, [source.drawingId]);
  const {drawingId, patch} = createDrawing(
    scene,
    scene.drawings[source.drawingId],
    strokesOf(scene, source.drawingId),
  );
  if (source.frame < cell.frame) {
    return {...patch, ...exposeDrawing(scene, cell, drawingId)};
  }
  const frame = lastFrameOf(source) + 1;
  const copy = {frame, length: source.length, drawingId, isKey: false};
  return {
    ...patch,
    ...writeExposures(scene, cell.levelId, [source, copy]),
    goTo: {...cell, frame},
  };
}

// Blanks from `cell` to the end of its hold. The drawing stays in the level.
export function clearExposure(scene, cell) {
  const column = scene.columns[cell.levelId];
  return setColumn(scene, cell.levelId, [
    ...sliceColumn(column, 1, cell.frame - 1),
    ...sliceColumn(column, lastFrameOf(requireExposure(scene, cell)) + 1),
  ]);
}

export function toggleKey(scene, cell) {
  const exposure = exposureIn(scene, cell);
  if (!exposure) throw new Refusal('A blank cell cannot be a key.');
  const toggled = {
    frame: cell.frame,
    length: countRemainingFrames(scene, cell),
    drawingId: exposure.drawingId,
    isKey: !isKeyCell(scene, cell),
  };
  return writeExposures(scene, cell.levelId, [toggled], cell.frame);
}
