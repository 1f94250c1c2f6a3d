import ghostsUnder from '../../lib/scene/light-table';
import {shiftDrawing} from '../../lib/scene/pegging';
import {drawingIn} from '../../lib/scene/queries';
import {cellAt, edited, sceneWith} from '../support/scenes';

// Returns the ghosts' drawing numbers, nearest first, as 'before | after'.
function formatGhosts(scene, frame, count, loop) {
  const counts = {before: count, after: count};
  const ghosts = ghostsUnder(scene, cellAt(scene, frame), counts, loop);
  const getNumbers = (side) =>
    ghosts
      .filter((ghost) => ghost.side === side)
      .map(({drawing}) => drawing.number);
  return [...getNumbers('before'), '|', ...getNumbers('after')].join(' ');
}

test.each([
  ['count drawings, not frames', '1 1 2 2 . 3 3 . . 4 5', 7, 2, '2 1 | 4 5'],
  ['surround a blank cell', '1 . 2', 2, 1, '1 | 2'],
  ['exclude the current drawing', '1 2 2* 2* 3', 3, 1, '1 | 3'],
  ['include a reused drawing once', '1 2 1', 2, 3, '1 |'],
  ['are absent at count 0', '1 2 3', 2, 0, '|'],
])('ghosts %s', (_, column, frame, count, expected) => {
  expect(formatGhosts(sceneWith(column), frame, count)).toBe(expected);
});

test.each([
  [2, '5 | 3'],
  [5, '4 | 2'],
  [6, '5 |'],
])('with a loop of frames 2–5, frame %i has ghosts %s', (frame, expected) => {
  const scene = sceneWith('1 2 3 4 5 6');
  expect(formatGhosts(scene, frame, 1, {from: 2, to: 5})).toBe(expected);
});

test.each([
  [1, '1 | 3 5'],
  [0, '| 5'],
])('an off-peg drawing is a ghost beyond count %i', (count, expected) => {
  const scene = sceneWith('1 2 3 4 5');
  const {id} = drawingIn(scene, cellAt(scene, 5));
  expect(formatGhosts(edited(scene, shiftDrawing, id), 2, count)).toBe(
    expected,
  );
});
