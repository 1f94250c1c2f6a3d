import {scale} from 'transformation-matrix';

import createRubbedLine from '../../lib/ink/rubbed-line';
import {FADE, SAMPLE_SIZE} from '../../lib/ink/samples';
import {
  assertProperty,
  createDecimalArbitrary,
  pathArbitrary,
  strokeArbitrary,
} from '../support/arbitraries';
import {countDifferences, renderStroke} from '../support/bitmaps';
import createEditorDriver from '../support/editor-driver';
import {
  createCirclePath,
  createLinePath,
  readChannel,
} from '../support/samples';
import {lineThrough, samplesAlong} from '../support/scenes';

jest.useFakeTimers();

const LENGTHWISE_PATH = createLinePath([-20, 100], [220, 100], 13);
const FOUR_PASSES = [40, 160, 40, 160, 40].map((y) => [100, y]);
const JITTER_PATH = samplesAlong(200, (fraction) => [
  100 + Math.sin(fraction * 90),
  100 + Math.sin(fraction * 70),
]);

const getMinFade = (stroke) => Math.min(...readChannel(stroke, FADE));

async function createDriverWithLine(settings, sampleCount) {
  const driver = await createEditorDriver(settings);
  driver.applyTool('pen', createLinePath([20, 100], [180, 100], sampleCount));
  return driver;
}

// Whether `after` holds every sample of `before`, in order, at the same fade or lower.
function containsFadedSamples(after, before) {
  let beforeOffset = 0;
  for (let offset = 0; offset < after.length; offset += SAMPLE_SIZE) {
    const isMatch =
      after[offset] === before[beforeOffset] &&
      after[offset + 1] === before[beforeOffset + 1] &&
      after[offset + FADE] <= before[beforeOffset + FADE];
    if (isMatch) beforeOffset += SAMPLE_SIZE;
  }
  return beforeOffset === before.length;
}

test.each([
  ['a pass of 2 samples', createLinePath([100, 0], [100, 200], 2)],
  ['a pass of 960 samples', createLinePath([100, 0], [100, 200], 960)],
  ['a tap', [[100, 100]]],
  ['a hold with jitter', JITTER_PATH],
])('%s at strength 0.5 leaves fade 0.5', async (_, path) => {
  const driver = await createDriverWithLine({}, 2);
  driver.applyTool('gum', path);
  expect(driver.getStrokes().map(getMinFade)).toEqual([expect.closeTo(0.5)]);
});

test('each pass within one gesture lowers fade', async () => {
  const driver = await createDriverWithLine({gumStrength: 0.2}, 2);
  driver.applyTool('gum', FOUR_PASSES);
  expect(getMinFade(driver.getStrokes()[0])).toBeCloseTo(0.2);
});

test('one gesture is one undo step', async () => {
  const driver = await createDriverWithLine();
  const originalStrokes = driver.getStrokes();
  driver.applyTool('gum', FOUR_PASSES);
  driver.editor.undo();
  expect(driver.getStrokes()).toBe(originalStrokes);
});

test('alpha follows strength × (1 − d/r) without steps', async () => {
  const driver = await createDriverWithLine();
  driver.applyTool('gum', [[100, 100]]);
  const {getAlpha} = driver.renderFrame({view: scale(8, 1), width: 1600});
  for (let x = 400; x < 1200; x++) {
    const expected = 1 - 0.5 * Math.max(0, 1 - Math.abs(x / 8 - 100) / 30);
    const step = Math.abs(getAlpha(x + 1, 100) - getAlpha(x, 100));
    expect(getAlpha(x, 100)).toBeCloseTo(expected, 1);
    expect(step).toBeLessThan(0.01);
  }
});

test.each([5, 500])(
  'a translucent stroke of %i samples fades evenly',
  async (sampleCount) => {
    const driver = await createDriverWithLine({penOpacity: 0.5}, sampleCount);
    driver.applyTool('gum', LENGTHWISE_PATH);
    const {getAlpha} = driver.renderFrame();
    for (let x = 17; x < 183; x++) expect(getAlpha(x, 100)).toBeCloseTo(0.25);
  },
);

test('a single-sample stroke fades', async () => {
  const driver = await createEditorDriver();
  driver.applyTool('pen', [[50, 100]]);
  driver.applyTool('gum', LENGTHWISE_PATH);
  expect(driver.renderFrame().getAlpha(50, 100)).toBeCloseTo(0.5);
});

test('a stroke is removed when all of its samples reach fade 0', async () => {
  const driver = await createDriverWithLine();
  driver.applyTool('gum', LENGTHWISE_PATH);
  driver.applyTool('gum', LENGTHWISE_PATH);
  expect(driver.getStrokes()).toEqual([]);
});

test('fade only decreases, and stays within [0, 1]', () => {
  const radiusArbitrary = createDecimalArbitrary(5, 80);
  const strengthArbitrary = createDecimalArbitrary(0.05, 1);
  assertProperty(
    [strokeArbitrary, pathArbitrary, radiusArbitrary, strengthArbitrary],
    (stroke, path, radius, strength) => {
      const line = createRubbedLine(stroke);
      let before = stroke.points;
      for (let index = 1; index < path.length; index++) {
        line.rubAlong(path.slice(index - 1, index + 1), {radius, strength});
        const points = line.getPoints();
        if (!points) break;
        const fades = readChannel({points}, FADE);
        expect(containsFadedSamples(points, before)).toBe(true);
        expect(fades.every((fade) => fade >= 0 && fade <= 1)).toBe(true);
        before = points;
      }
    },
  );
});

test('inserted samples do not move the outline', () => {
  const stroke = lineThrough(createCirclePath([100, 100], 70, 20));
  const line = createRubbedLine(stroke);
  const path = [0, 200].map((x) => ({x, y: 100}));
  line.rubAlong(path, {radius: 30, strength: 0});
  const options = {view: scale(3), width: 600, height: 600};
  const before = renderStroke(stroke, options);
  const after = renderStroke({...stroke, points: line.getPoints()}, options);
  expect(countDifferences(after, before, 160)).toBe(0);
});
