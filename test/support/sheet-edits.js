import {addLevel} from '../../lib/scene/level-edits';
import {applyPatch} from '../../lib/scene/patch';
import {cellAt, sceneWith} from './scenes';

// Each function returns the edited scene. A null patch changes nothing.

export const editScene = (scene, makePatch, ...args) =>
  applyPatch(scene, makePatch(scene, ...args) ?? {});

// Applies makePatch(scene, cell, ...args) at `frame` of the bottom level.
export const editCell = (scene, makePatch, frame, ...args) =>
  editScene(scene, makePatch, cellAt(scene, frame), ...args);

// Applies makePatch(scene, levelId, ...args) to the bottom level.
export const editLevel = (scene, makePatch, ...args) =>
  editScene(scene, makePatch, cellAt(scene, 1).levelId, ...args);

export const setFrameCount = (scene, frameCount) =>
  applyPatch(scene, {project: {...scene.project, frameCount}});

export function createSceneWithLevels(levelCount) {
  let scene = sceneWith('.');
  for (let count = 1; count < levelCount; count++) {
    scene = editCell(scene, addLevel, 1);
  }
  return scene;
}
