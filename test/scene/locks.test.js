import {setHold} from '../../lib/scene/exposing';
import {addStroke} from '../../lib/scene/inking';
import {
  addCleanUpLevel,
  deleteLevel,
  moveLevel,
  renumberDrawings,
  updateLevel,
} from '../../lib/scene/level-edits';
import {refuseLockedChanges, refuseUnlessDrawable} from '../../lib/scene/locks';
import {cellAt, sceneWith, straightLine} from '../support/scenes';
import {editLevel} from '../support/sheet-edits';

const scene = editLevel(sceneWith('2 1', '.'), updateLevel, {locked: true});
const cell = cellAt(scene, 1);
const {levelId} = cell;

test.each([
  ['a stroke', addStroke(scene, cell, straightLine([0, 0], [9, 9]))],
  ['retiming', setHold(scene, cell, 3)],
  ['renumbering', renumberDrawings(scene, levelId)],
  ['deletion', deleteLevel(scene, levelId)],
])('a locked level refuses %s', (_, patch) => {
  expect(() => refuseLockedChanges(scene, patch)).toThrow('Level A is locked.');
});

test.each([
  ['renaming', updateLevel(scene, levelId, {name: 'BG'})],
  ['reordering', moveLevel(scene, levelId, 1)],
  ['a clean-up level', addCleanUpLevel(scene, cell)],
])('a locked level allows %s', (_, patch) => {
  expect(() => refuseLockedChanges(scene, patch)).not.toThrow();
});

test.each([
  [{locked: true, visible: true}, 'Level A is locked.'],
  [{locked: false, visible: false}, 'Level A is hidden.'],
])('a level with %j is not drawable', (flags, message) => {
  expect(() => refuseUnlessDrawable({name: 'A', ...flags})).toThrow(message);
});
