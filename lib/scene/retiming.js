// Edits that change the timing of one level. Each returns a patch, or null if
// nothing changes. A range is {from, to}, both inclusive.

import {clamp} from '../ink/measure';
import {indexFrom, lastFrameOf, shiftExposures, sliceColumn} from './column';
import {
  checkFrameLimit,
  requireExposure,
  setColumn,
  setColumnAndPush,
  setHold,
  writeExposures,
} from './exposing';
import {getRangeLength} from './frame-edits';
import {exposureIn} from './queries';
import Refusal from './refusal';

// Returns the frame before the first exposure that starts after `cell`, limited
// to frameCount.
function getLastFreeFrame(scene, cell) {
  const next = scene.columns[cell.levelId].find(
    ({frame}) => frame > cell.frame,
  );
  return Math.min((next?.frame ?? Infinity) - 1, scene.project.frameCount);
}

// Returns the frames of the exposure at `cell` up to frameCount, or null for a
// blank cell.
export function getExposureRange(scene, cell) {
  const exposure = exposureIn(scene, cell);
  if (!exposure) return null;
  const to = Math.min(lastFrameOf(exposure), scene.project.frameCount);
  return {from: exposure.frame, to};
}

// Moves the hold's last visible frame by frameOffset, keeping at least one
// frame. The selection stays inside the hold.
export function resizeHold(scene, cell, frameOffset) {
  const range = getExposureRange(scene, cell);
  if (!range || frameOffset === 0) return null;
  const lastFrame = Math.max(range.to + frameOffset, range.from);
  const patch = setHold(scene, cell, lastFrame - range.from + 1);
  const goTo = {...cell, frame: Math.min(cell.frame, lastFrame)};
  return patch && {...patch, goTo};
}

// firstFrame is clamped so that every exposure keeps at least one frame. The
// end of an adjacent previous hold follows the new start.
export function moveExposureStart(scene, cell, firstFrame) {
  const exposure = requireExposure(scene, cell);
  const column = [...scene.columns[cell.levelId]];
  const index = indexFrom(column, cell.frame);
  const previous = column[index - 1];
  const minFrame = previous ? previous.frame + 1 : 1;
  const frame = clamp(firstFrame, minFrame, getLastFreeFrame(scene, cell));
  const length = Math.max(lastFrameOf(exposure) - frame + 1, 1);
  column[index] = {...exposure, frame, length};
  if (
    previous &&
    lastFrameOf(previous) + 1 >= Math.min(exposure.frame, frame)
  ) {
    column[index - 1] = {...previous, length: frame - previous.frame};
  }
  const patch = setColumn(scene, cell.levelId, column);
  return patch && {...patch, goTo: {...cell, frame}};
}

// On an exposed cell, adds one frame to its hold. On a blank cell, extends the
// previous exposure to that cell.
export function extendHold(scene, cell) {
  if (exposureIn(scene, cell)) return resizeHold(scene, cell, 1);
  const column = scene.columns[cell.levelId];
  const previous = column[indexFrom(column, cell.frame) - 1];
  if (!previous) return null;
  const length = cell.frame - previous.frame + 1;
  return writeExposures(scene, cell.levelId, [{...previous, length}]);
}

// Extends the hold up to the next exposure or, without one, to frameCount.
export function holdToEnd(scene, cell) {
  const {frame, length} = requireExposure(scene, cell);
  const maxLength = getLastFreeFrame(scene, cell) - frame + 1;
  return maxLength > length ? setHold(scene, cell, maxLength) : null;
}

// Removes the blank frames around `cell` by shifting all later exposures.
export function closeGap(scene, cell) {
  const column = scene.columns[cell.levelId];
  const index = indexFrom(column, cell.frame);
  if (index === column.length || exposureIn(scene, cell)) return null;
  const gapStart = index > 0 ? lastFrameOf(column[index - 1]) + 1 : 1;
  return setColumn(scene, cell.levelId, [
    ...column.slice(0, index),
    ...shiftExposures(column.slice(index), gapStart - column[index].frame),
  ]);
}

// Repeats the range's cells from frame `to + 1` through lastFrame. The repeats
// reference the same drawings.
export function repeatRange(scene, levelId, {from, to}, lastFrame) {
  checkFrameLimit(lastFrame);
  const column = scene.columns[levelId];
  const cycle = sliceColumn(column, from, to);
  if (cycle.length === 0) throw new Refusal('These frames are blank.');
  const cycleLength = getRangeLength({from, to});
  const repeats = Array.from(
    {length: Math.ceil((lastFrame - to) / cycleLength)},
    (_, index) => shiftExposures(cycle, (index + 1) * cycleLength),
  ).flat();
  return setColumnAndPush(scene, levelId, {
    head: [
      ...sliceColumn(column, 1, to),
      ...sliceColumn(repeats, 1, lastFrame),
    ],
    tail: sliceColumn(column, to + 1),
    tailMinFrame: lastFrame + 1,
  });
}

// Gives each exposure that starts in the range `step` consecutive frames. A last
// hold that continues past `to` is not shortened.
export function setRangeStep(scene, levelId, {from, to}, step) {
  const column = scene.columns[levelId];
  const exposures = column.filter(({frame}) => frame >= from && frame <= to);
  if (exposures.length === 0) {
    throw new Refusal('No drawing starts on these frames.');
  }
  const firstFrame = exposures[0].frame;
  const retimed = exposures.map((exposure, index) => {
    const frame = firstFrame + index * step;
    const lastFrame = lastFrameOf(exposure);
    const length =
      lastFrame > to ? Math.max(lastFrame - frame + 1, step) : step;
    return {...exposure, frame, length};
  });
  return setColumnAndPush(scene, levelId, {
    head: [...sliceColumn(column, 1, firstFrame - 1), ...retimed],
    tail: column.filter(({frame}) => frame > to),
    minFrameCount: firstFrame + exposures.length * step - 1,
  });
}
