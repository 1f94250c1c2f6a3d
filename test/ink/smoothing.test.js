import {finishCentreline} from '../../lib/ink/centreline';
import {createMarks} from '../../lib/ink/marks';
import {distance} from '../../lib/ink/measure';
import {packSamples} from '../../lib/ink/samples';
import {createTrack} from '../../lib/ink/track';
import {createCirclePath, createLinePath} from '../support/samples';
import {PEN} from '../support/scenes';

function createTimedStroke(path, duration, brush) {
  const samples = path.map(([x, y], index) => {
    const time = (index * duration) / (path.length - 1);
    return {x, y, pressure: 1, fade: 1, time};
  });
  return {...PEN, ...brush, points: packSamples(samples)};
}

const ZIGZAG = Array.from({length: 101}, (_, x) => [x, x % 2 ? -1 : 1]);

test('smoothing removes jitter', () => {
  const marks = createMarks(createTimedStroke(ZIGZAG, 400));
  for (const {y} of marks.slice(10, -10)) expect(Math.abs(y)).toBeLessThan(0.1);
});

test('smoothing leaves the end points unchanged', () => {
  const marks = createMarks(createTimedStroke(ZIGZAG, 400));
  expect(marks[0]).toMatchObject({x: 0, y: 1});
  expect(marks.at(-1)).toMatchObject({x: 100, y: 1});
});

test.each([60, 240])('a loop sampled at %i Hz keeps its radius', (rate) => {
  const path = createCirclePath([0, 0], 50, rate + 1);
  const marks = createMarks(createTimedStroke(path, 1000, {smoothing: 1}));
  for (const {x, y} of marks) expect(Math.hypot(x, y)).toBeCloseTo(50, 0);
});

test('a star whose samples arrive in one batch keeps its corners', () => {
  const pentagon = createCirclePath([0, 0], 200, 6);
  const corners = [0, 2, 4, 1, 3, 0].map((index) => pentagon[index]);
  const path = corners
    .slice(1)
    .flatMap((corner, index) => createLinePath(corners[index], corner, 40));
  const stroke = createTimedStroke(path, 60);
  const nibs = finishCentreline([], createTrack(stroke), stroke);
  for (const [x, y] of corners) {
    const distances = nibs.map((nib) => distance(nib, {x, y}));
    expect(Math.min(...distances)).toBeLessThan(5);
  }
});
