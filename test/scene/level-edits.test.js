import {clearExposure} from '../../lib/scene/exposing';
import InkNotLoaded from '../../lib/scene/ink-not-loaded';
import {addStroke} from '../../lib/scene/inking';
import {
  addCleanUpLevel,
  addLevel,
  deleteLevel,
  moveLevel,
  renumberDrawings,
  updateLevel,
} from '../../lib/scene/level-edits';
import {drawingIn, levelsInOrder} from '../../lib/scene/queries';
import {cellAt, columnText, sceneWith, straightLine} from '../support/scenes';
import {
  createSceneWithLevels,
  editCell,
  editLevel,
} from '../support/sheet-edits';

const getLevelNames = (scene) => levelsInOrder(scene).map(({name}) => name);

describe('addLevel', () => {
  test('names levels A to Z, then AA', () => {
    const scene = createSceneWithLevels(28);
    expect(getLevelNames(scene).slice(24)).toEqual(['Y', 'Z', 'AA', 'AB']);
  });

  test('skips a name used in another letter case', () => {
    const scene = editLevel(sceneWith('.'), updateLevel, {name: 'a'});
    expect(getLevelNames(editCell(scene, addLevel, 1))).toEqual(['a', 'B']);
  });

  test('adds the level on top after a deletion', () => {
    const scene = editLevel(sceneWith('.', '.', '.'), deleteLevel);
    expect(getLevelNames(editCell(scene, addLevel, 1))).toEqual([
      'B',
      'C',
      'A',
    ]);
  });
});

test.each([
  [1, ['B', 'A', 'C']],
  [-1, ['A', 'B', 'C']],
])('moveLevel by %i from the bottom gives %j', (indexOffset, expected) => {
  const scene = editLevel(sceneWith('.', '.', '.'), moveLevel, indexOffset);
  expect(getLevelNames(scene)).toEqual(expected);
});

test('updateLevel returns no patch for unchanged fields', () => {
  const scene = sceneWith('.');
  expect(updateLevel(scene, cellAt(scene, 1).levelId, {name: 'A'})).toBeNull();
});

describe('deleteLevel', () => {
  test('leaves no records of the level', () => {
    const scene = editLevel(sceneWith('1 2', '.'), deleteLevel);
    const {id} = levelsInOrder(scene)[0];
    expect(scene).toEqual({
      project: scene.project,
      levels: {[id]: expect.objectContaining({name: 'B'})},
      columns: {[id]: []},
      drawings: {},
      strokes: {},
    });
  });

  test('requires the strokes to be loaded', () => {
    const scene = {...sceneWith('1', '.'), strokes: {}};
    expect(() => editLevel(scene, deleteLevel)).toThrow(InkNotLoaded);
  });

  test('is refused for the only level', () => {
    expect(() => editLevel(sceneWith('1'), deleteLevel)).toThrow(
      'A scene needs at least one level.',
    );
  });
});

describe('renumberDrawings', () => {
  test('numbers drawings by first exposure', () => {
    expect(
      columnText(editLevel(sceneWith('1* 7 4 7 2*'), renumberDrawings)),
    ).toBe('1* 2 3 2 4*');
  });

  test('numbers unexposed drawings last', () => {
    const scene = sceneWith('1 2 3');
    const {id} = drawingIn(scene, cellAt(scene, 1));
    const cleared = editCell(scene, clearExposure, 1);
    expect(editLevel(cleared, renumberDrawings).drawings[id].number).toBe(3);
  });

  test('resets nextDrawingNumber', () => {
    const scene = editLevel(sceneWith('9 5'), renumberDrawings);
    expect(levelsInOrder(scene)[0].nextDrawingNumber).toBe(3);
  });
});

describe('addCleanUpLevel', () => {
  const rough = editCell(
    sceneWith('1* 1 3 . 1', '.'),
    addStroke,
    1,
    straightLine([0, 0], [9, 9]),
  );
  const scene = editCell(rough, addCleanUpLevel, 1);

  test('inserts the level directly above the rough', () => {
    expect(getLevelNames(scene)).toEqual(['A', 'C', 'B']);
  });

  test('copies the column', () => {
    expect(columnText(scene, 1)).toBe('1* 1 3 . 1');
  });

  test('creates blank drawings', () => {
    expect(scene.strokes[drawingIn(scene, cellAt(scene, 1, 1)).id]).toEqual([]);
  });

  test('dims and locks the rough', () => {
    expect(levelsInOrder(scene)[0]).toMatchObject({locked: true, opacity: 0.3});
  });
});
