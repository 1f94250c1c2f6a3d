import {
  closeGap,
  extendHold,
  holdToEnd,
  moveExposureStart,
  repeatRange,
  resizeHold,
  setRangeStep,
} from '../../lib/scene/retiming';
import {cellAt, columnText, sceneWith} from '../support/scenes';
import {editCell, editLevel, setFrameCount} from '../support/sheet-edits';

describe('resizeHold', () => {
  test('keeps at least one frame', () => {
    expect(columnText(editCell(sceneWith('1 1 1 2'), resizeHold, 1, -9))).toBe(
      '1 . . 2',
    );
  });

  test('keeps the selection inside a shortened hold', () => {
    const scene = sceneWith('1 1 1');
    expect(resizeHold(scene, cellAt(scene, 3), -1).goTo.frame).toBe(2);
  });

  test('measures from the last visible frame of a shortened scene', () => {
    const scene = setFrameCount(sceneWith('1 1 1 1 1 1'), 3);
    expect(editCell(scene, resizeHold, 1, 1).project.frameCount).toBe(4);
  });
});

describe('moveExposureStart', () => {
  test.each([
    ['shortens the previous hold', '1 1 2 2 3 3', 2, '1 2 2 2 3 3'],
    ['lengthens an adjacent previous hold', '1 1 2 2 3 3', 4, '1 1 1 2 3 3'],
    ['leaves the previous drawing one frame', '1 1 2 2 3 3', -5, '1 2 2 2 3 3'],
    ['stops before the next exposure', '1 1 2 2 3 3', 9, '1 1 1 2 3 3'],
    ['keeps a preceding gap blank', '1 . 2 2', 4, '1 . . 2'],
    ['stops at frame 1', '. . 1', -5, '1 1 1'],
    ['moves a single frame into following blanks', '. . 1', 5, '. . . . 1'],
    ['moves the key', '1 1 2* 2', 2, '1 2* 2 2'],
  ])('%s', (_, column, firstFrame, expected) => {
    expect(
      columnText(editCell(sceneWith(column), moveExposureStart, 3, firstFrame)),
    ).toBe(expected);
  });
});

test.each([
  ['extendHold adds one frame', extendHold, '1 2', 1, '1 1 2'],
  ['extendHold reaches a blank cell', extendHold, '1 . . . 2', 3, '1 1 1 . 2'],
  ['holdToEnd reaches frameCount', holdToEnd, '. 1', 2, '. 1 1 1 1 1'],
  ['holdToEnd stops at the next exposure', holdToEnd, '1 . . 2', 1, '1 1 1 2'],
  [
    'closeGap shifts all later exposures',
    closeGap,
    '1 . . 2* . 3',
    3,
    '1 2* . 3',
  ],
  ['closeGap removes leading blanks', closeGap, '. . 1', 1, '1'],
])('%s', (_, makePatch, column, frame, expected) => {
  const scene = setFrameCount(sceneWith(column), 6);
  expect(columnText(editCell(scene, makePatch, frame))).toBe(expected);
});

test.each([
  ['extendHold before the first exposure', extendHold, 1],
  ['holdToEnd with no following blank', holdToEnd, 2],
  ['closeGap on an exposed cell', closeGap, 2],
  ['closeGap after the last exposure', closeGap, 4],
])('%s returns no patch', (_, makePatch, frame) => {
  const scene = sceneWith('. 1 2');
  expect(makePatch(scene, cellAt(scene, frame))).toBeNull();
});

describe('repeatRange', () => {
  const RANGE = {from: 1, to: 3};

  test.each([
    ['reuses the same drawings', '1* 2 3', 9, '1* 2 3 1* 2 3 1* 2 3'],
    ['repeats blanks', '1 2 . 3', 6, '1 2 . 1 2 . 3'],
    ['truncates the last cycle', '1 1 2', 7, '1 1 2 1 1 2 1'],
    [
      'leaves an exposure after lastFrame in place',
      '1 2 3 . . . . 4',
      6,
      '1 2 3 1 2 3 . 4',
    ],
    ['pushes the remainder of a hold', '1 2 3 3', 6, '1 2 3 1 2 3 3'],
  ])('%s', (_, column, lastFrame, expected) => {
    expect(
      columnText(editLevel(sceneWith(column), repeatRange, RANGE, lastFrame)),
    ).toBe(expected);
  });

  test('grows the scene to lastFrame', () => {
    expect(
      editLevel(sceneWith('1 2 .'), repeatRange, RANGE, 60).project.frameCount,
    ).toBe(60);
  });

  test.each([
    ['1 2 3', 10001, 'A scene cannot be longer than 10,000 frames.'],
    ['. . . 1', 6, 'These frames are blank.'],
  ])('on "%s" through frame %i is refused', (column, lastFrame, message) => {
    expect(() =>
      editLevel(sceneWith(column), repeatRange, RANGE, lastFrame),
    ).toThrow(message);
  });
});

describe('setRangeStep', () => {
  test.each([
    ['pushes when it grows', '1 2* 3 4', [1, 3], 2, '1 1 2* 2 3 3 4'],
    ['leaves blanks when it shrinks', '1 1 2 2 3', [1, 4], 1, '1 2 . . 3'],
    ['removes gaps in the range', '1 . . . 2', [1, 5], 3, '1 1 1 2 2 2'],
    [
      'skips a hold that starts before the range',
      '1 1 1 2',
      [2, 4],
      2,
      '1 1 1 2 2',
    ],
    ['keeps cells held after the range', '1 1 2 2 2', [1, 3], 1, '1 2 2 2 2'],
  ])('%s', (_, column, [from, to], step, expected) => {
    expect(
      columnText(editLevel(sceneWith(column), setRangeStep, {from, to}, step)),
    ).toBe(expected);
  });

  test('is refused if no exposure starts in the range', () => {
    expect(() =>
      editLevel(sceneWith('1 1 1'), setRangeStep, {from: 2, to: 3}, 2),
    ).toThrow('No drawing starts on these frames.');
  });
});
