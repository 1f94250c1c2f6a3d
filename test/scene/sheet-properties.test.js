import fc from 'fast-check';

import {
  addDrawing,
  addNextDrawing,
  clearExposure,
  duplicateDrawing,
  setHold,
  toggleKey,
} from '../../lib/scene/exposing';
import {deleteFrames, insertFrames} from '../../lib/scene/frame-edits';
import {exposureIn} from '../../lib/scene/queries';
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
import {editScene, setFrameCount} from '../support/sheet-edits';
import * as model from '../support/sheet-model';

const RUN_OPTIONS = {seed: 4, numRuns: 300};
const MODEL_PADDING = Array(40).fill('.');

// Few distinct drawings, so that holds and reuse are common.
const cellsArbitrary = fc.array(
  fc.constantFrom('.', '.', '1', '1', '2', '2', '3', '1*', '2*'),
  {
    minLength: 1,
    maxLength: 16,
    size: 'max',
  },
);

// A scene that ends with its column, and the arguments of an edit inside it.
const inputArbitrary = fc
  .tuple(cellsArbitrary, fc.nat(), fc.nat(), fc.integer({min: 1, max: 3}))
  .map(([cells, startSeed, lengthSeed, count]) => {
    const index = startSeed % cells.length;
    const end = index + 1 + (lengthSeed % Math.min(cells.length - index, 6));
    const scene = setFrameCount(sceneWith(cells.join(' ')), cells.length);
    const cell = cellAt(scene, index + 1);
    return {
      cells,
      index,
      end,
      count,
      scene,
      cell,
      range: {from: index + 1, to: end},
      exposure: exposureIn(scene, cell),
      number: String(scene.levels[cell.levelId].nextDrawingNumber),
    };
  });

const exposedInputArbitrary = inputArbitrary.filter(({exposure}) => exposure);

const checkProperty = (arbitrary, check) =>
  fc.assert(fc.property(arbitrary, check), RUN_OPTIONS);

test.each([
  {
    name: 'setHold',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell, count}) => setHold(scene, cell, count),
    editModel: (cells, {index, count}) => model.setHold(cells, index, count),
  },
  {
    name: 'addDrawing',
    edit: (scene, {cell}) => addDrawing(scene, cell),
    editModel: (cells, {index, number}) =>
      model.exposeDrawing(cells, index, number),
  },
  {
    name: 'addNextDrawing',
    edit: (scene, {cell, count}) => addNextDrawing(scene, cell, count),
    editModel: (cells, {index, number, count}) =>
      model.addNextDrawing(cells, index, number, count),
  },
  {
    name: 'duplicateDrawing',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell}) => duplicateDrawing(scene, cell),
    editModel: (cells, {index, number}) =>
      model.duplicateDrawing(cells, index, number),
  },
  {
    name: 'clearExposure',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell}) => clearExposure(scene, cell),
    editModel: (cells, {index}) => model.clearExposure(cells, index),
  },
  {
    name: 'toggleKey',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell}) => toggleKey(scene, cell),
    editModel: (cells, {index}) => model.toggleKey(cells, index),
  },
  {
    name: 'moveExposureStart',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell, exposure}) =>
      moveExposureStart(scene, cell, exposure.frame - 1),
    editModel: (cells, {index}) => model.advanceStart(cells, index),
  },
  {
    name: 'closeGap',
    edit: (scene, {cell}) => closeGap(scene, cell),
    editModel: (cells, {index}) => model.closeGap(cells, index),
  },
  {
    name: 'insertFrames',
    edit: (scene, {range}) => insertFrames(scene, range),
    editModel: (cells, {index, end}) => model.insertFrames(cells, index, end),
  },
  {
    name: 'deleteFrames',
    edit: (scene, {range}) => deleteFrames(scene, range),
    editModel: (cells, {index, end}) => model.deleteFrames(cells, index, end),
  },
  {
    name: 'repeatRange',
    arbitrary: exposedInputArbitrary,
    edit: (scene, {cell, range, index, end, count}) =>
      repeatRange(scene, cell.levelId, range, end + count * (end - index)),
    editModel: (cells, {index, end, count}) =>
      model.repeatRange(cells, index, end, count),
  },
])(
  '$name matches the array model',
  ({arbitrary = inputArbitrary, edit, editModel}) => {
    checkProperty(arbitrary, (input) => {
      const cells = [...input.cells, ...MODEL_PADDING];
      editModel(cells, input);
      const expected = cells.join(' ').replace(/[ .]+$/, '');
      expect(columnText(editScene(input.scene, edit, input))).toBe(expected);
    });
  },
);

// The column without blanks and holds: '1* 1 . 2 2*' gives ['1*', '2', '2*'].
const getDrawingSequence = (scene) =>
  columnText(scene)
    .split(' ')
    .filter((cell) => cell !== '.')
    .filter(
      (cell, index, cells) => cell !== cells[index - 1]?.replace('*', ''),
    );

describe.each([
  ['growing a hold', (scene, {cell, count}) => resizeHold(scene, cell, count)],
  [
    'shrinking a hold',
    (scene, {cell, count}) => resizeHold(scene, cell, -count),
  ],
  [
    'starting sooner',
    (scene, {cell, count}) =>
      moveExposureStart(scene, cell, cell.frame - count),
  ],
  [
    'starting later',
    (scene, {cell, count}) =>
      moveExposureStart(scene, cell, cell.frame + count),
  ],
  ['extendHold', (scene, {cell}) => extendHold(scene, cell)],
  ['holdToEnd', (scene, {cell}) => holdToEnd(scene, cell)],
  ['insertFrames', (scene, {range}) => insertFrames(scene, range)],
  [
    'setRangeStep',
    (scene, {cell, exposure, end, count}) =>
      setRangeStep(scene, cell.levelId, {from: exposure.frame, to: end}, count),
  ],
])('%s', (_, edit) => {
  test('drops no drawing or key', () => {
    checkProperty(exposedInputArbitrary, (input) => {
      const scene = editScene(input.scene, edit, input);
      expect(getDrawingSequence(scene)).toEqual(
        getDrawingSequence(input.scene),
      );
    });
  });

  test('moves no cell past frameCount', () => {
    checkProperty(exposedInputArbitrary, (input) => {
      const scene = editScene(input.scene, edit, input);
      expect(columnText(scene).split(' ').length).toBeLessThanOrEqual(
        scene.project.frameCount,
      );
    });
  });
});
