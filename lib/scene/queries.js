import {exposureAt, sliceColumn} from './column';
import InkNotLoaded from './ink-not-loaded';

// A cell is named by {levelId, frame}.

export const levelsInOrder = ({levels}) =>
  Object.values(levels).sort((a, b) => a.order - b.order);

export const visibleLevels = (scene) =>
  levelsInOrder(scene).filter(({visible}) => visible);

export const exposureIn = (scene, {levelId, frame}) =>
  exposureAt(scene.columns[levelId], frame);

export const drawingIn = (scene, cell) =>
  scene.drawings[exposureIn(scene, cell)?.drawingId] ?? null;

// Bottom level first.
export const drawingsOnFrame = (scene, frame) =>
  visibleLevels(scene).flatMap(
    ({id}) => drawingIn(scene, {levelId: id, frame}) ?? [],
  );

// Cells past the end of a shortened scene are kept, but nothing shows them.
const columnInScene = (scene, levelId) =>
  sliceColumn(scene.columns[levelId], 1, scene.project.frameCount);

export function formatDrawingLabel(scene, {levelId, number}) {
  const {name} = scene.levels[levelId];
  const needsSeparator = name.length > 2 || /\d$/.test(name);
  return needsSeparator ? `${name}-${number}` : `${name}${number}`;
}

export const getDrawingName = (scene, drawing) =>
  `Drawing ${formatDrawingLabel(scene, drawing)}`;

export const countFramesOf = (scene, {id, levelId}) =>
  columnInScene(scene, levelId)
    .filter(({drawingId}) => drawingId === id)
    .reduce((count, {length}) => count + length, 0);

export function requireInk(scene, drawingIds) {
  if (drawingIds.some((id) => !scene.strokes[id])) {
    throw new InkNotLoaded(drawingIds);
  }
}

export function strokesOf(scene, drawingId) {
  requireInk(scene, [drawingId]);
  return scene.strokes[drawingId];
}

// The exposures that a flip rolls through: keys, or all where there are none.
export function flipStops(scene, levelId, flipThrough) {
  const column = columnInScene(scene, levelId);
  const keys = column.filter(({isKey}) => isKey);
  return flipThrough === 'keys' && keys.length > 0 ? keys : column;
}
