import {applyToPoints} from 'transformation-matrix';

import {SAMPLE_SIZE} from './samples';

// Bounds are [left, top, right, bottom].
export const NOWHERE = [Infinity, Infinity, -Infinity, -Infinity];

export const isNowhere = (bounds) =>
  !(bounds[0] <= bounds[2] && bounds[1] <= bounds[3]);

export const overlaps = (a, b) =>
  a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

export const unite = (a, b) => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

export const intersect = (a, b) => [
  Math.max(a[0], b[0]),
  Math.max(a[1], b[1]),
  Math.min(a[2], b[2]),
  Math.min(a[3], b[3]),
];

export const widen = (bounds, margin) => [
  bounds[0] - margin,
  bounds[1] - margin,
  bounds[2] + margin,
  bounds[3] + margin,
];

export const centreOf = ([left, top, right, bottom]) => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});

export const cornersOf = ([left, top, right, bottom]) => [
  {x: left, y: top},
  {x: right, y: top},
  {x: right, y: bottom},
  {x: left, y: bottom},
];

export function boundsOfPoints(points) {
  const bounds = [...NOWHERE];
  for (let index = 0; index < points.length; index++) {
    const {x, y} = points[index];
    if (x < bounds[0]) bounds[0] = x;
    if (y < bounds[1]) bounds[1] = y;
    if (x > bounds[2]) bounds[2] = x;
    if (y > bounds[3]) bounds[3] = y;
  }
  return bounds;
}

export const containsBounds = (outer, inner) =>
  outer[0] <= inner[0] &&
  outer[1] <= inner[1] &&
  outer[2] >= inner[2] &&
  outer[3] >= inner[3];

export const getStrokesBounds = (strokes) =>
  strokes.reduce(
    (bounds, {bbox}) =>
      containsBounds(bounds, bbox) ? bounds : unite(bounds, bbox),
    NOWHERE,
  );

export const moveBounds = (bounds, matrix) =>
  isNowhere(bounds)
    ? NOWHERE
    : boundsOfPoints(applyToPoints(matrix, cornersOf(bounds)));

// The drawn line bows between far-apart samples, and smoothing overshoots a little.
const BOW_PER_STEP = 0.5;
const FULL_OVERSHOOT = 4;

export function inkBounds({points, baseWidth, smoothing}) {
  const bounds = [points[0], points[1], points[0], points[1]];
  let longestStep = 0;
  for (let at = SAMPLE_SIZE; at < points.length; at += SAMPLE_SIZE) {
    const x = points[at];
    const y = points[at + 1];
    const dx = x - points[at - SAMPLE_SIZE];
    const dy = y - points[at + 1 - SAMPLE_SIZE];
    longestStep = Math.max(longestStep, Math.sqrt(dx * dx + dy * dy));
    if (x < bounds[0]) bounds[0] = x;
    else if (x > bounds[2]) bounds[2] = x;
    if (y < bounds[1]) bounds[1] = y;
    else if (y > bounds[3]) bounds[3] = y;
  }
  return widen(
    bounds,
    baseWidth / 2 + longestStep * BOW_PER_STEP + smoothing * FULL_OVERSHOOT,
  );
}
