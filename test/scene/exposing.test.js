import {
  addDrawing,
  addNextDrawing,
  clearExposure,
  duplicateDrawing,
  exposeDrawing,
  setHold,
  toggleKey,
} from '../../lib/scene/exposing';
import InkNotLoaded from '../../lib/scene/ink-not-loaded';
import {addStroke} from '../../lib/scene/inking';
import {drawingIn} from '../../lib/scene/queries';
import {cellAt, columnText, sceneWith, straightLine} from '../support/scenes';
import {editCell, setFrameCount} from '../support/sheet-edits';

const LINE = straightLine([0, 0], [100, 0]);

const getStrokes = (scene, frame) =>
  scene.strokes[drawingIn(scene, cellAt(scene, frame)).id];

describe('setHold', () => {
  test.each([
    ['pushes adjacent exposures', '1 1 2 2 3 3', 3, '1 1 1 2 2 3 3'],
    ['fills blanks without pushing', '1 . . 2', 3, '1 1 1 2'],
    ['stops pushing at a gap', '1 2 . . 3', 2, '1 1 2 . 3'],
    ['leaves blanks when it shrinks', '1 1 2 2 3 3', 1, '1 . 2 2 3 3'],
    ['moves keys with their exposures', '1* 2* 2*', 2, '1* 1 2* 2*'],
  ])('%s', (_, column, length, expected) => {
    expect(columnText(editCell(sceneWith(column), setHold, 1, length))).toBe(
      expected,
    );
  });

  test('grows the scene to fit the hold', () => {
    expect(editCell(sceneWith('1'), setHold, 1, 10000).project.frameCount).toBe(
      10000,
    );
  });

  test('grows the scene to fit pushed exposures', () => {
    const scene = setFrameCount(sceneWith('1 2 3'), 3);
    expect(editCell(scene, setHold, 1, 3).project.frameCount).toBe(5);
  });

  test.each([
    ['the hold', '1', 10001],
    ['a pushed exposure', '1 2', 10000],
  ])('is refused if %s would pass frame 10,000', (_, column, length) => {
    expect(() => editCell(sceneWith(column), setHold, 1, length)).toThrow(
      'A scene cannot be longer than 10,000 frames.',
    );
  });
});

describe('addDrawing', () => {
  test.each([
    ['is one frame long on a blank cell', '1 . . 2', 2, '1 3 . 2'],
    ['takes the rest of a hold', '1 1 1 2', 2, '1 3 3 2'],
    ['keeps the key of a replaced first cell', '1* 1', 1, '2* 2'],
  ])('%s', (_, column, frame, expected) => {
    expect(columnText(editCell(sceneWith(column), addDrawing, frame))).toBe(
      expected,
    );
  });
});

describe('addNextDrawing', () => {
  test.each([
    ['1', 1, 2, '1 1 2 2'],
    ['1', 1, 1, '1 2'],
    ['1', 1, 3, '1 1 1 2 2 2'],
    ['1 1 1 1 1 5', 1, 2, '1 1 6 6 6 5'],
    ['1 2 . . . 3', 1, 2, '1 1 4 4 2 3'],
    ['1 . 1', 1, 2, '1 1 2 2 1'],
    ['1 .', 2, 2, '1 2 2'],
    ['1 1 1 1', 2, 2, '1 2 2 2'],
  ])(
    'on "%s" at frame %i with step %i gives "%s"',
    (column, frame, step, expected) => {
      expect(
        columnText(editCell(sceneWith(column), addNextDrawing, frame, step)),
      ).toBe(expected);
    },
  );

  test('selects the new drawing', () => {
    const scene = sceneWith('1');
    expect(addNextDrawing(scene, cellAt(scene, 1), 2).goTo).toEqual(
      cellAt(scene, 3),
    );
  });
});

describe('duplicateDrawing', () => {
  test.each([
    ['takes the rest of a hold', '1 1 1 2', 2, '1 3 3 2'],
    ['follows the hold from a first cell', '1* 1 2 . . 3', 1, '1* 1 4 4 2 3'],
  ])('%s', (_, column, frame, expected) => {
    expect(
      columnText(editCell(sceneWith(column), duplicateDrawing, frame)),
    ).toBe(expected);
  });

  test('copies the strokes', () => {
    const source = editCell(sceneWith('1'), addStroke, 1, LINE);
    const scene = editCell(source, duplicateDrawing, 1);
    expect(getStrokes(scene, 2)).toMatchObject([LINE]);
  });

  test('makes a copy that is edited independently', () => {
    const duplicated = editCell(sceneWith('1'), duplicateDrawing, 1);
    const scene = editCell(duplicated, addStroke, 2, LINE);
    expect(getStrokes(scene, 1)).toEqual([]);
  });

  test('requires the strokes to be loaded', () => {
    const scene = {...sceneWith('1'), strokes: {}};
    expect(() => editCell(scene, duplicateDrawing, 1)).toThrow(InkNotLoaded);
  });
});

describe('clearExposure', () => {
  test.each([
    ['blanks a whole exposure from its first cell', 1, '. . . 2'],
    ['blanks the rest of a hold from a held cell', 2, '1* . . 2'],
  ])('%s', (_, frame, expected) => {
    expect(
      columnText(editCell(sceneWith('1* 1 1 2'), clearExposure, frame)),
    ).toBe(expected);
  });

  test('keeps the drawing for reuse', () => {
    const scene = sceneWith('1 2');
    const {id} = drawingIn(scene, cellAt(scene, 1));
    const cleared = editCell(scene, clearExposure, 1);
    expect(columnText(editCell(cleared, exposeDrawing, 3, id))).toBe('. 2 1');
  });
});

describe('toggleKey', () => {
  test.each([
    ['marks a first cell', '1 1', 1, '1* 1'],
    ['unmarks a key', '1* 1', 1, '1 1'],
    ['marks a held cell', '1* 1 1', 2, '1* 1* 1'],
  ])('%s', (_, column, frame, expected) => {
    expect(columnText(editCell(sceneWith(column), toggleKey, frame))).toBe(
      expected,
    );
  });

  test('rejoins a hold when the key inside it is unmarked', () => {
    const scene = editCell(sceneWith('1 1* 1'), toggleKey, 2);
    expect(Object.values(scene.columns)).toMatchObject([
      [{frame: 1, length: 3}],
    ]);
  });

  test('is refused on a blank cell', () => {
    expect(() => editCell(sceneWith('.'), toggleKey, 1)).toThrow(
      'A blank cell cannot be a key.',
    );
  });
});

test.each([
  ['toggleKey', toggleKey],
  ['addDrawing', addDrawing],
  ['duplicateDrawing', duplicateDrawing],
])('%s inside a hold that passes the end keeps frameCount', (_, makePatch) => {
  const scene = setFrameCount(sceneWith('1 1 1 1 1'), 3);
  expect(editCell(scene, makePatch, 2).project.frameCount).toBe(3);
});
