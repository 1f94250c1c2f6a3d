// Edits that insert or delete frames on every unlocked level. A range is
// {from, to}, both inclusive.

import {lastFrameOf} from './column';
import {checkFrameLimit, setColumn} from './exposing';
import {FRAME_COUNT} from './limits';

export const getRangeLength = ({from, to}) => to - from + 1;

// Exposures that mapExposure gives a length below 1 are dropped.
function mapUnlockedColumns(scene, frameCount, mapExposure) {
  checkFrameLimit(frameCount);
  const columns = {};
  for (const {id, locked} of Object.values(scene.levels)) {
    if (locked) continue;
    const exposures = scene.columns[id]
      .map(mapExposure)
      .filter(({length}) => length > 0);
    Object.assign(columns, setColumn(scene, id, exposures)?.columns);
  }
  return {columns, project: {...scene.project, frameCount}};
}

// The new frames occupy `range`. They lengthen a hold that spans range.from and
// are blank otherwise.
export function insertFrames(scene, range) {
  const count = getRangeLength(range);
  const frameCount = scene.project.frameCount + count;
  return mapUnlockedColumns(scene, frameCount, (exposure) => {
    if (lastFrameOf(exposure) < range.from) return exposure;
    return exposure.frame < range.from
      ? {...exposure, length: exposure.length + count}
      : {...exposure, frame: exposure.frame + count};
  });
}

// A key whose first cell is deleted moves to the remainder of its hold.
export function deleteFrames(scene, range) {
  const count = getRangeLength(range);
  const frameCount = Math.max(
    scene.project.frameCount - count,
    FRAME_COUNT.min,
  );
  const mapFrame = (frame) =>
    frame < range.from ? frame : Math.max(frame - count, range.from);
  return mapUnlockedColumns(scene, frameCount, (exposure) => {
    if (lastFrameOf(exposure) < range.from) return exposure;
    const frame = mapFrame(exposure.frame);
    const length = mapFrame(lastFrameOf(exposure) + 1) - frame;
    return {...exposure, frame, length};
  });
}
