import {scale} from 'transformation-matrix';

import cut from '../../lib/ink/cut';
import {createMarks} from '../../lib/ink/marks';
import {distanceToSegment} from '../../lib/ink/measure';
import {
  assertProperty,
  createDecimalArbitrary,
  pathArbitrary,
  strokeArbitrary,
} from '../support/arbitraries';
import {countDifferences} from '../support/bitmaps';
import createEditorDriver from '../support/editor-driver';
import {createLinePath} from '../support/samples';
import {samplesAlong} from '../support/scenes';

jest.useFakeTimers();

const VERTICAL_PATH = createLinePath([100, 0], [100, 200], 2);

test.each([2, 200])(
  'a stroke of %i samples is split at the edge of the circle',
  async (sampleCount) => {
    const driver = await createEditorDriver();
    driver.applyTool('pen', createLinePath([20, 100], [180, 100], sampleCount));
    driver.applyTool('hardEraser', VERTICAL_PATH);
    const {getAlpha} = driver.renderFrame();
    const alphas = [86, 88, 111, 113].map((x) => Math.round(getAlpha(x, 100)));
    expect(driver.getStrokes()).toHaveLength(2);
    expect(alphas).toEqual([1, 0, 0, 1]);
  },
);

test('a fully covered stroke is removed', async () => {
  const driver = await createEditorDriver();
  driver.applyTool('pen', [[100, 50]]);
  driver.applyTool('hardEraser', VERTICAL_PATH);
  expect(driver.getStrokes()).toEqual([]);
});

test('a piece whose fade is 0 throughout is removed', async () => {
  const driver = await createEditorDriver({gumStrength: 1});
  driver.applyTool('pen', createLinePath([100, 100], [500, 100]));
  driver.applyTool('gum', createLinePath([50, 100], [300, 100]));
  driver.applyTool('hardEraser', createLinePath([250, 100], [550, 100]));
  expect(driver.getStrokes()).toEqual([]);
});

test('pieces keep the stacking order of their stroke', async () => {
  const driver = await createEditorDriver();
  driver.applyTool('pen', createLinePath([20, 100], [180, 100]));
  driver.settings.setState({penColor: '#ff0000'});
  driver.applyTool('pen', createLinePath([150, 50], [150, 150]));
  driver.applyTool('hardEraser', VERTICAL_PATH);
  const colors = driver.getStrokes().map(({color}) => color);
  expect(colors).toEqual(['#222222', '#222222', '#ff0000']);
});

test('the rest of a cut curve does not move', async () => {
  const driver = await createEditorDriver();
  const wave = samplesAlong(120, (fraction) => [
    20 + 160 * fraction,
    100 + 50 * Math.sin(9 * fraction),
  ]);
  const leftOfCut = {view: scale(2), width: 160, height: 400};
  driver.applyTool('pen', wave);
  const before = driver.renderFrame(leftOfCut);
  driver.applyTool('hardEraser', createLinePath([104, 0], [104, 200]));
  expect(driver.getStrokes()).toHaveLength(2);
  expect(countDifferences(driver.renderFrame(leftOfCut), before, 160)).toBe(0);
});

test('no ink remains under the path', () => {
  assertProperty(
    [strokeArbitrary, pathArbitrary, createDecimalArbitrary(1, 30)],
    (stroke, [from, to], radius) => {
      const marks = createMarks(stroke);
      const eraser = {radius, lineWidth: stroke.baseWidth};
      const remainingMarks = cut(marks, from, to, eraser)?.flat() ?? marks;
      for (const mark of remainingMarks) {
        const clearance = distanceToSegment(mark, from, to) - mark.radius;
        expect(clearance).toBeGreaterThan(radius - 0.05);
      }
    },
  );
});
