// Edits to whole levels. Each returns a patch, or null if nothing changes.

import {mergePatches} from './patch';
import {levelsInOrder, requireInk} from './queries';
import {byId, makeDrawing, makeLevel} from './records';
import Refusal from './refusal';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ROUGH_OPACITY = 0.3;

// Index 0 is A, 25 is Z and 26 is AA.
function formatLevelName(index) {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : formatLevelName(prefixIndex);
  return prefix + LETTERS[index % LETTERS.length];
}

function findUnusedLevelName(levels) {
  const usedNames = new Set(levels.map(({name}) => name.toUpperCase()));
  let index = 0;
  while (usedNames.has(formatLevelName(index))) index++;
  return formatLevelName(index);
}

// Sets each level's `order` to its index. The patch holds only changed levels.
const setLevelOrder = (levels) => ({
  levels: byId(
    levels.flatMap((level, order) =>
      level.order === order ? [] : {...level, order},
    ),
  ),
});

// Includes drawings that no cell exposes. Sorted by number.
export const getLevelDrawings = (scene, levelId) =>
  Object.values(scene.drawings)
    .filter((drawing) => drawing.levelId === levelId)
    .sort((first, second) => first.number - second.number);

const getExposedDrawingIds = (scene, levelId) =>
  new Set(scene.columns[levelId].map(({drawingId}) => drawingId));

function insertLevel(scene, cell, index, fields) {
  const levels = levelsInOrder(scene);
  const level = makeLevel({
    ...fields,
    projectId: scene.project.id,
    name: findUnusedLevelName(levels),
  });
  levels.splice(index, 0, level);
  return {
    ...setLevelOrder(levels),
    columns: {[level.id]: []},
    goTo: {...cell, levelId: level.id},
  };
}

export const addLevel = (scene, cell) =>
  insertLevel(scene, cell, Object.keys(scene.levels).length);

// `fields` holds any of name, visible, locked and opacity.
export function updateLevel(scene, levelId, fields) {
  const level = scene.levels[levelId];
  const hasChanges = Object.keys(fields).some(
    (name) => fields[name] !== level[name],
  );
  return hasChanges ? {levels: byId([{...level, ...fields}])} : null;
}

// A positive indexOffset moves the level towards the top of the stack.
export function moveLevel(scene, levelId, indexOffset) {
  const levels = levelsInOrder(scene);
  const index = levels.indexOf(scene.levels[levelId]);
  if (!levels[index + indexOffset]) return null;
  const [level] = levels.splice(index, 1);
  levels.splice(index + indexOffset, 0, level);
  return setLevelOrder(levels);
}

export function deleteLevel(scene, levelId) {
  if (Object.keys(scene.levels).length === 1) {
    throw new Refusal('A scene needs at least one level.');
  }
  const drawingIds = getLevelDrawings(scene, levelId).map(({id}) => id);
  // The inverse patch can restore only strokes that are in memory.
  requireInk(scene, drawingIds);
  const removals = Object.fromEntries(drawingIds.map((id) => [id, null]));
  return {
    levels: {[levelId]: null},
    columns: {[levelId]: null},
    drawings: removals,
    strokes: removals,
  };
}

// Numbers drawings from 1 by first exposure. Unexposed drawings come last.
export function renumberDrawings(scene, levelId) {
  const orderedIds = getExposedDrawingIds(scene, levelId);
  for (const {id} of getLevelDrawings(scene, levelId)) orderedIds.add(id);
  const renumbered = [...orderedIds]
    .map((id, index) => ({...scene.drawings[id], number: index + 1}))
    .filter(({id, number}) => number !== scene.drawings[id].number);
  if (renumbered.length === 0) return null;
  return {
    ...updateLevel(scene, levelId, {nextDrawingNumber: orderedIds.size + 1}),
    drawings: byId(renumbered),
  };
}

// Adds a level directly above cell.levelId with the same timing, keys and
// drawing numbers but no strokes, then dims and locks the rough level.
export function addCleanUpLevel(scene, cell) {
  const rough = scene.levels[cell.levelId];
  const index = levelsInOrder(scene).indexOf(rough) + 1;
  const insertion = insertLevel(scene, cell, index, {
    nextDrawingNumber: rough.nextDrawingNumber,
  });
  const {levelId} = insertion.goTo;
  const drawingsByRoughId = new Map(
    [...getExposedDrawingIds(scene, rough.id)].map((id) => [
      id,
      makeDrawing({levelId, number: scene.drawings[id].number}),
    ]),
  );
  const drawings = [...drawingsByRoughId.values()];
  const column = scene.columns[rough.id].map((exposure) => ({
    ...exposure,
    drawingId: drawingsByRoughId.get(exposure.drawingId).id,
  }));
  return mergePatches(insertion, {
    ...updateLevel(scene, rough.id, {
      order: index - 1,
      locked: true,
      opacity: Math.min(rough.opacity, ROUGH_OPACITY),
    }),
    drawings: byId(drawings),
    columns: {[levelId]: column},
    strokes: Object.fromEntries(drawings.map(({id}) => [id, []])),
  });
}
