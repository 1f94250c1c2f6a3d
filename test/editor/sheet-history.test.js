import fc from 'fast-check';

import createEditor from '../../lib/editor/editor';
import {lastFrameOf} from '../../lib/scene/column';
import * as exposing from '../../lib/scene/exposing';
import {deleteFrames, insertFrames} from '../../lib/scene/frame-edits';
import {addStroke} from '../../lib/scene/inking';
import * as levelEdits from '../../lib/scene/level-edits';
import * as retiming from '../../lib/scene/retiming';
import openSqlProjectStore from '../../lib/storage/project-store';
import {
  cellAt,
  columnText,
  loadWhole,
  saveWhole,
  sceneWith,
  straightLine,
} from '../support/scenes';
import {editCell, setFrameCount} from '../support/sheet-edits';
import openSqlite from '../support/sqlite';

const RUN_OPTIONS = {seed: 4, numRuns: 40};
const LINE = straightLine([0, 0], [100, 0], {count: 3});

const getRange = ({project}, {frame}, count) => ({
  from: frame,
  to: Math.min(frame + count, project.frameCount),
});

// Each takes (scene, cell, count) and returns a patch.
const EDITS = {
  addStroke: (scene, cell) => addStroke(scene, cell, LINE),
  addDrawing: exposing.addDrawing,
  addNextDrawing: exposing.addNextDrawing,
  duplicateDrawing: exposing.duplicateDrawing,
  clearExposure: exposing.clearExposure,
  toggleKey: exposing.toggleKey,
  setHold: exposing.setHold,
  reuseDrawing(scene, cell, count) {
    const drawing = levelEdits.getLevelDrawings(scene, cell.levelId)[count - 1];
    return drawing && exposing.exposeDrawing(scene, cell, drawing.id);
  },
  moveExposureStart: retiming.moveExposureStart,
  extendHold: retiming.extendHold,
  holdToEnd: retiming.holdToEnd,
  closeGap: retiming.closeGap,
  repeatRange(scene, cell, count) {
    const range = getRange(scene, cell, count);
    return retiming.repeatRange(scene, cell.levelId, range, range.to + 5);
  },
  setRangeStep: (scene, cell, count) =>
    retiming.setRangeStep(scene, cell.levelId, getRange(scene, cell, 4), count),
  insertFrames: (scene, cell, count) =>
    insertFrames(scene, getRange(scene, cell, count)),
  deleteFrames: (scene, cell, count) =>
    deleteFrames(scene, getRange(scene, cell, count)),
  setFrameCount: ({project}, _, count) => ({
    project: {...project, frameCount: 4 * count},
  }),
  addLevel: levelEdits.addLevel,
  addCleanUpLevel: levelEdits.addCleanUpLevel,
  deleteLevel: (scene, {levelId}) => levelEdits.deleteLevel(scene, levelId),
  moveLevel: (scene, {levelId}) => levelEdits.moveLevel(scene, levelId, 1),
  renumberDrawings: (scene, {levelId}) =>
    levelEdits.renumberDrawings(scene, levelId),
  setLocked: (scene, {levelId}, count) =>
    levelEdits.updateLevel(scene, levelId, {locked: count === 1}),
};

// putAway saves and unloads all strokes.
const EDITOR_COMMANDS = ['undo', 'undo', 'redo', 'save', 'putAway'];

const commandsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS), ...EDITOR_COMMANDS),
    levelSeed: fc.nat(5),
    frameSeed: fc.nat(9),
    count: fc.integer({min: 1, max: 4}),
  }),
  {maxLength: 60, size: 'max'},
);

async function openEditor(scene) {
  const projectStore = await openSqlProjectStore(await openSqlite());
  await saveWhole(projectStore, scene);
  const {id} = scene.project;
  return {
    editor: createEditor(projectStore, await projectStore.loadProject(id)),
    loadStoredScene: () => loadWhole(projectStore, id),
  };
}

function runCommand(editor, {name, levelSeed, frameSeed, count}) {
  if (!EDITS[name]) return editor[name]();
  const {scene} = editor.store.getState();
  const cell = cellAt(
    scene,
    1 + (frameSeed % scene.project.frameCount),
    levelSeed % Object.keys(scene.levels).length,
  );
  return editor.edit(
    name,
    (current) => EDITS[name](current, cell, count),
    cell,
  );
}

// Saves, then returns the editor's scene with all strokes loaded.
async function readScene(editor) {
  await editor.save();
  await editor.loadInk(Object.keys(editor.store.getState().scene.drawings));
  return editor.store.getState().scene;
}

const omitUpdatedAt = (scene) => ({
  ...scene,
  project: {...scene.project, updatedAt: null},
});

describe('after random edits', () => {
  const initialScene = editCell(
    setFrameCount(sceneWith('3* 3 1 . 2 2 1*', '1 1 1 1'), 8),
    addStroke,
    1,
    LINE,
  );

  const checkProperty = (check) =>
    fc.assert(
      fc.asyncProperty(commandsArbitrary, async (commands) => {
        const {editor, loadStoredScene} = await openEditor(initialScene);
        for (const command of commands) await runCommand(editor, command);
        await check({editor, loadStoredScene, scene: await readScene(editor)});
      }),
      RUN_OPTIONS,
    );

  test('the stored scene equals the scene in memory', () =>
    checkProperty(async ({scene, loadStoredScene}) => {
      expect(await loadStoredScene()).toEqual(scene);
    }));

  test('undoing everything restores the initial scene', () =>
    checkProperty(async ({editor}) => {
      while (editor.store.getState().canUndo) await editor.undo();
      expect(omitUpdatedAt(await readScene(editor))).toEqual(
        omitUpdatedAt(initialScene),
      );
    }));

  test('drawing numbers, including the next, are unique in each level', () =>
    checkProperty(({scene}) => {
      for (const {id, nextDrawingNumber} of Object.values(scene.levels)) {
        const numbers = levelEdits
          .getLevelDrawings(scene, id)
          .map(({number}) => number);
        const validNumbers = new Set(
          numbers.filter((number) => number < nextDrawingNumber),
        );
        expect(numbers).toEqual([...validNumbers]);
      }
    }));

  test('every exposure references a drawing of its own level', () =>
    checkProperty(({scene}) => {
      for (const [levelId, column] of Object.entries(scene.columns)) {
        for (const {drawingId} of column) {
          expect(scene.drawings[drawingId]).toMatchObject({levelId});
        }
      }
    }));

  test('exposures do not overlap', () =>
    checkProperty(({scene}) => {
      for (const column of Object.values(scene.columns)) {
        column.slice(1).forEach(({frame}, previousIndex) => {
          expect(frame).toBeGreaterThan(lastFrameOf(column[previousIndex]));
        });
      }
    }));
});

test('undoing a retiming restores the pushed cells, the key and frameCount', async () => {
  const scene = setFrameCount(sceneWith('1 1 2* 2 3 3'), 6);
  const {editor} = await openEditor(scene);
  await editor.edit('hold', (current, cell) =>
    retiming.resizeHold(current, cell, 2),
  );
  expect(columnText(await readScene(editor))).toBe('1 1 1 1 2* 2 3 3');

  await editor.undo();

  expect(omitUpdatedAt(await readScene(editor))).toEqual(omitUpdatedAt(scene));
});
