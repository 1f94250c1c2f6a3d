import {compose} from 'transformation-matrix';

import {scaleAbout, turnAbout} from '../../lib/ink/placement';
import {repeg, returnToPegs, shiftDrawing} from '../../lib/scene/pegging';
import {byId, ON_PEG} from '../../lib/scene/records';
import getPegFrame from '../../lib/tools/peg-frame';
import createEditorDriver from '../support/editor-driver';
import {createCirclePath, createLinePath} from '../support/samples';

jest.useFakeTimers();

// The drawing has two horizontal strokes, centred on these points.
const UPPER = [50, 40];
const LOWER = [50, 120];
const CENTRE = [50, 80];

let driver;

beforeEach(async () => {
  driver = await createEditorDriver();
  driver.applyTool('pen', createLinePath([30, 40], [70, 40]));
  driver.applyTool('pen', createLinePath([30, 120], [70, 120]));
});

const shiftRight = ([x, y]) => [x + 100, y];
const hasInk = (point) => driver.renderFrame().getAlpha(...point) > 0.5;
const tapInk = () => driver.applyTool('peg', [UPPER]);
const dragRight = (point) =>
  driver.applyTool('peg', createLinePath(point, shiftRight(point)));
const drawLasso = (centre, radius) =>
  driver.applyTool('peg', createCirclePath(centre, radius));
const editDrawing = (makePatch, matrix) =>
  driver.editor.edit('peg', (scene) =>
    makePatch(scene, driver.getDrawing().id, matrix),
  );
const getHandles = () =>
  getPegFrame({scene: driver.getState().scene, zoom: 1}, driver.getDrawing());

function pinchToDoubleSize() {
  const first = driver.pressPointer('finger', [50, 60]);
  const second = driver.pressPointer('finger', [50, 100]);
  second.move([50, 140]);
  first.release();
  second.release();
}

describe('a whole drawing', () => {
  test('moves after a tap on its ink', () => {
    tapInk();
    dragRight(CENTRE);
    expect([UPPER, LOWER].map(shiftRight).map(hasInk)).toEqual([true, true]);
    expect([UPPER, LOWER].map(hasInk)).toEqual([false, false]);
  });

  test('returns to its original position', () => {
    dragRight(UPPER);
    editDrawing(returnToPegs);
    expect(driver.getDrawing()).toMatchObject({...ON_PEG, pegX: 0});
  });

  test('is selected by a lasso round all of its strokes', () => {
    drawLasso(CENTRE, 75);
    dragRight(CENTRE);
    editDrawing(repeg);
    expect(driver.getDrawing()).toMatchObject({offPeg: false, pegX: 100});
  });

  test('rotates about its centre by the top handle', () => {
    tapInk();
    const {x, y} = getHandles().turnHandle;
    driver.applyTool('peg', createLinePath([x, y], [190, 80], 2));
    expect(driver.getDrawing().offRotation).toBeCloseTo(Math.PI / 2);
    expect(hasInk([90, 80])).toBe(true);
  });

  test('scales about its centre by a corner handle', () => {
    tapInk();
    const [{x, y}] = getHandles().corners;
    driver.applyTool('peg', createLinePath([x, y], [2 * x - 50, 2 * y - 80]));
    expect(driver.getDrawing().offScale).toBeCloseTo(2);
    expect(hasInk([50, 160])).toBe(true);
  });

  test('takes a pinch inside its outline instead of the paper', () => {
    tapInk();
    const view = driver.getView();
    pinchToDoubleSize();
    expect(driver.getDrawing().offScale).toBeCloseTo(2);
    expect(driver.getView()).toBe(view);
  });
});

describe('a lassoed part', () => {
  beforeEach(() => {
    drawLasso(UPPER, 35);
    dragRight(UPPER);
  });

  test('moves without the rest of the drawing', () => {
    expect([UPPER, LOWER].map(shiftRight).map(hasInk)).toEqual([true, false]);
    expect([UPPER, LOWER].map(hasInk)).toEqual([false, true]);
  });

  test('does not take new ink with it on return', () => {
    driver.applyTool('pen', [[150, 180]]);
    editDrawing(returnToPegs);
    expect(hasInk([150, 180])).toBe(true);
  });

  test('re-pegs into the points of its strokes', () => {
    editDrawing(repeg);
    expect(driver.getDrawing()).toMatchObject({...ON_PEG, pegX: 0});
    expect(driver.getStrokes().map(({points}) => points[0])).toEqual([130, 30]);
  });

  test('blocks a second lasso', () => {
    drawLasso(LOWER, 35);
    expect(driver.getState().notice.text).toBe(
      'A1 is off peg. Re-peg or return it first.',
    );
    expect(driver.getStrokes()[1].offPeg).toBe(false);
  });
});

describe('on a rotated, scaled drawing', () => {
  beforeEach(() => {
    const origin = {x: 0, y: 0};
    const matrix = compose(turnAbout(origin, 1), scaleAbout(origin, 2));
    editDrawing(shiftDrawing, matrix);
    editDrawing(repeg);
    editDrawing(shiftDrawing, matrix);
    driver.applyTool('pen', createLinePath([20, 100], [180, 100]));
  });

  test('the pen draws at the pointer with the chosen width', () => {
    expect(hasInk([50, 100])).toBe(true);
    expect(driver.renderFrame().measureThickness(50)).toBeCloseTo(10, 0);
  });

  test('the hard eraser cuts at the pointer with the chosen size', () => {
    driver.applyTool('hardEraser', [[100, 100]]);
    expect([hasInk([86, 100]), hasInk([89, 100])]).toEqual([true, false]);
  });
});

describe.each([
  [{locked: true}, 'Level A is locked.'],
  [{visible: false}, 'Level A is hidden.'],
])('a level with %o', (levelFields, expectedNotice) => {
  beforeEach(() => {
    tapInk();
    driver.editor.edit('level', ({levels}, {levelId}) => ({
      levels: byId([{...levels[levelId], ...levelFields}]),
    }));
  });

  test('refuses a pinch on its off-peg drawing', () => {
    pinchToDoubleSize();
    expect(driver.getDrawing().offScale).toBe(1);
  });

  test.each(['pen', 'gum', 'hardEraser', 'peg'])('refuses the %s', (tool) => {
    const {scene} = driver.getState();
    driver.applyTool(tool, createLinePath(UPPER, LOWER));
    expect(driver.getState().scene).toBe(scene);
    expect(driver.getState().notice.text).toBe(expectedNotice);
  });
});
