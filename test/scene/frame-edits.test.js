import {setHold} from '../../lib/scene/exposing';
import {deleteFrames, insertFrames} from '../../lib/scene/frame-edits';
import {updateLevel} from '../../lib/scene/level-edits';
import {columnText, sceneWith} from '../support/scenes';
import {
  editCell,
  editLevel,
  editScene,
  setFrameCount,
} from '../support/sheet-edits';

const RANGE = {from: 2, to: 3};
const LIMIT_MESSAGE = 'A scene cannot be longer than 10,000 frames.';

test.each([
  [
    'insertFrames adds blanks before an exposure',
    insertFrames,
    '1 2*',
    '1 . . 2*',
  ],
  ['insertFrames lengthens a hold', insertFrames, '1 1 2', '1 1 1 1 2'],
  ['deleteFrames shortens a hold', deleteFrames, '1 1 1 1 2', '1 1 2'],
  ['deleteFrames removes an enclosed exposure', deleteFrames, '1 2 2 3', '1 3'],
  [
    'deleteFrames keeps the key of a remaining hold',
    deleteFrames,
    '1 1 2* 2',
    '1 2*',
  ],
])('%s', (_, makePatch, column, expected) => {
  expect(columnText(editScene(sceneWith(column), makePatch, RANGE))).toBe(
    expected,
  );
});

describe.each([
  ['insertFrames', insertFrames, '1 . . 2 3 4', 50],
  ['deleteFrames', deleteFrames, '1 4', 46],
])('%s', (_, makePatch, expectedColumn, expectedFrameCount) => {
  const COLUMN = '1 2 3 4';

  test('changes every level except locked ones', () => {
    const locked = editLevel(sceneWith(COLUMN, COLUMN, COLUMN), updateLevel, {
      locked: true,
    });
    const scene = editScene(locked, makePatch, RANGE);
    expect([0, 1, 2].map((index) => columnText(scene, index))).toEqual([
      COLUMN,
      expectedColumn,
      expectedColumn,
    ]);
  });

  test('changes frameCount by the range length', () => {
    expect(makePatch(sceneWith(COLUMN), RANGE).project.frameCount).toBe(
      expectedFrameCount,
    );
  });
});

test('deleting every frame leaves one frame', () => {
  expect(
    deleteFrames(sceneWith('1'), {from: 1, to: 48}).project.frameCount,
  ).toBe(1);
});

test('insertFrames is refused if frameCount would pass 10,000', () => {
  const scene = setFrameCount(sceneWith('1'), 9999);
  expect(() => insertFrames(scene, RANGE)).toThrow(LIMIT_MESSAGE);
});

test('insertFrames is refused if a cell past the end would pass 10,000', () => {
  const scene = setFrameCount(editCell(sceneWith('1'), setHold, 1, 10000), 48);
  expect(() => insertFrames(scene, RANGE)).toThrow(LIMIT_MESSAGE);
});
