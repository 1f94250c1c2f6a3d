import {compose, scale, translate} from 'transformation-matrix';

import {inkBounds, widen} from '../../lib/ink/bounds';
import {createMarks} from '../../lib/ink/marks';
import {FADE, SAMPLE_SIZE} from '../../lib/ink/samples';
import {assertProperty, strokeArbitrary} from '../support/arbitraries';
import {renderStroke} from '../support/bitmaps';
import {createCirclePath, createLinePath} from '../support/samples';
import {lineThrough, straightLine} from '../support/scenes';

const MAX_ZOOM = 16;

// Renders the bottom quarter of a circle about the origin at MAX_ZOOM, and
// returns the radius of its outer edge, in pixels, for each column.
function measureOuterRadii(stroke, radius) {
  const height = 700;
  const width = Math.floor(1.4 * radius * MAX_ZOOM);
  const centre = {x: width / 2, y: 600 - radius * MAX_ZOOM};
  const view = compose(translate(centre.x, centre.y), scale(MAX_ZOOM));
  const {getAlpha} = renderStroke(stroke, {view, width, height});
  return Array.from({length: width}, (_, x) => {
    let edgeY = height;
    for (let y = height - 1; getAlpha(x, y) < 1; y--) {
      edgeY -= 1 - getAlpha(x, y);
    }
    return Math.hypot(x + 0.5 - centre.x, edgeY - centre.y);
  });
}

test.each([
  ['soft', 20 * 0.5 ** 0.6],
  ['linear', 10],
  ['firm', 20 * 0.5 ** 1.6],
])('width follows the %s pressure curve', (pressureCurve, expectedWidth) => {
  const brush = {pressureCurve, baseWidth: 20};
  const stroke = straightLine([20, 100, 0.5], [180, 100, 0.5], brush);
  const {measureThickness} = renderStroke(stroke);
  expect(measureThickness(100)).toBeCloseTo(expectedWidth, 0);
});

test('a single sample renders as a dot', () => {
  const bitmap = renderStroke(lineThrough([[10, 10, 0.5]]), {view: scale(10)});
  expect(bitmap.measureThickness(100) / 10).toBeCloseTo(5, 1);
});

test('stray end samples at near-zero pressure render no hook', () => {
  const path = [
    [7, 12, 0.01],
    ...createLinePath([10, 10, 0.5], [90, 10, 0.5]),
    [93, 12, 0.01],
    [93, 12, 0],
  ];
  const stroke = lineThrough(path, {baseWidth: 6});
  const {getAlpha} = renderStroke(stroke, {view: scale(10), width: 1000});
  for (let x = 0; x < 1000; x++) {
    expect([getAlpha(x, 80), getAlpha(x, 119)]).toEqual([0, 0]);
  }
});

test.each([5, 500])('a 50%% stroke of %i samples has even alpha', (count) => {
  const stroke = straightLine([20, 100], [180, 100], {count, opacity: 0.5});
  const {getAlpha} = renderStroke(stroke);
  for (let x = 20; x <= 180; x++) expect(getAlpha(x, 100)).toBeCloseTo(0.5, 2);
});

test('a stroke whose fade is barely below 1 renders as full ink', () => {
  const stroke = straightLine([20, 100], [180, 100], {count: 161});
  stroke.points[3 * SAMPLE_SIZE + FADE] = 0.999;
  expect(renderStroke(stroke).getAlpha(23, 100)).toBeCloseTo(1, 2);
});

test.each([
  {radius: 100, sampleCount: 16, baseWidth: 2, smoothing: 0.3},
  {radius: 40, sampleCount: 24, baseWidth: 2, smoothing: 0},
  {radius: 1.5, sampleCount: 100, baseWidth: 0.5, smoothing: 0.3},
])(
  'a circle of radius $radius with $sampleCount samples is round at maximum zoom',
  ({radius, sampleCount, ...brush}) => {
    const path = createCirclePath([0, 0], radius, sampleCount);
    const radii = measureOuterRadii(lineThrough(path, brush), radius);
    const expectedRadius = MAX_ZOOM * (radius + brush.baseWidth / 2);
    const variation = Math.max(...radii) - Math.min(...radii);
    expect(variation).toBeLessThan(1 + expectedRadius / 1000);
    expect(Math.abs(radii[0] - expectedRadius)).toBeLessThan(
      1 + expectedRadius / 500,
    );
  },
);

test('an outline covers its smoothed centreline', () => {
  assertProperty([strokeArbitrary], (stroke) => {
    const {getAlpha} = renderStroke(stroke);
    const uncoveredMarks = createMarks(stroke).filter(
      ({x, y, radius, sample}) =>
        radius > 3 && sample.pressure > 0.02 && getAlpha(x, y) < 0.9,
    );
    expect(uncoveredMarks).toEqual([]);
  });
});

test('an outline stays within the bounds of its stroke', () => {
  assertProperty([strokeArbitrary], (stroke) => {
    const {getAlpha, width, height} = renderStroke(stroke);
    const [left, top, right, bottom] = widen(inkBounds(stroke), 1);
    let outsideCount = 0;
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const isOutside = x < left || x > right || y < top || y > bottom;
        if (isOutside && getAlpha(x, y) > 0) outsideCount++;
      }
    }
    expect(outsideCount).toBe(0);
  });
});
