import {mix, shareOfTurn} from './measure';
import {FADE, PRESSURE, SAMPLE_SIZE, TIME} from './samples';

// A track is a polyline through a stroke's samples, with extra vertices
// interpolated where samples are far apart. It is a flat array: each vertex is
// a sample's five values, then the clock that smoothing uses in place of time.
export const CLOCK = SAMPLE_SIZE;
export const VERTEX_SIZE = SAMPLE_SIZE + 1;

// At or below this pressure, at pen-down and pen-up, positions are unreliable.
export const MIN_RELIABLE_PRESSURE = 0.02;

const MAX_SMOOTHING_WINDOW_MS = 120;
const MIN_CLOCK_STEP_MS = 0.01;
const MAX_STRAIGHT_LENGTH_SQUARED = 3 ** 2;
const FLATNESS_TOLERANCE = 0.1;
const MAX_SUBDIVISION_COUNT = 32;

export const getSmoothingWindow = ({smoothing}) =>
  smoothing * MAX_SMOOTHING_WINDOW_MS;

export const countVertices = (track) => track.length / VERTEX_SIZE;

export function getSample(track, index) {
  const offset = index * VERTEX_SIZE;
  return {
    x: track[offset],
    y: track[offset + 1],
    pressure: track[offset + PRESSURE],
    fade: track[offset + FADE],
    time: track[offset + TIME],
  };
}

export const getSamples = (track, startIndex, endIndex) =>
  Array.from({length: endIndex - startIndex}, (_, index) =>
    getSample(track, startIndex + index),
  );

// Returns the curve's slope relative to the chord (dx, dy) at `endOffset`,
// given the adjacent sample at `neighbourOffset`. Returns 0 if that sample is
// missing or unreliable, or if the turn is 90° or more, which is a corner.
function getEndSlope(dx, dy, points, endOffset, neighbourOffset) {
  if (!(points[neighbourOffset + PRESSURE] > MIN_RELIABLE_PRESSURE)) return 0;
  const neighbourDx = points[neighbourOffset] - points[endOffset];
  const neighbourDy = points[neighbourOffset + 1] - points[endOffset + 1];
  const dot = dx * neighbourDx + dy * neighbourDy;
  if (dot <= 0) return 0;
  const cross = dx * neighbourDy - dy * neighbourDx;
  const length = Math.sqrt(dx * dx + dy * dy);
  const neighbourLength = Math.sqrt(
    neighbourDx * neighbourDx + neighbourDy * neighbourDy,
  );
  const turn = (2 * cross) / (length * neighbourLength + dot);
  return turn * shareOfTurn(length, neighbourLength);
}

// Appends vertices on a cubic between the sample at `toOffset` and the previous one.
function interpolateSegment(track, points, toOffset, duration) {
  const fromOffset = toOffset - SAMPLE_SIZE;
  const dx = points[toOffset] - points[fromOffset];
  const dy = points[toOffset + 1] - points[fromOffset + 1];
  const previousOffset = fromOffset - SAMPLE_SIZE;
  const nextOffset = toOffset + SAMPLE_SIZE;
  const startSlope = getEndSlope(-dx, -dy, points, fromOffset, previousOffset);
  const endSlope = -getEndSlope(dx, dy, points, toOffset, nextOffset);
  const length = Math.sqrt(dx * dx + dy * dy);
  const sagitta = (length * (Math.abs(startSlope) + Math.abs(endSlope))) / 8;
  if (sagitta <= FLATNESS_TOLERANCE) return;

  const subdivisionCount = Math.min(
    Math.ceil(Math.sqrt(sagitta / FLATNESS_TOLERANCE)),
    MAX_SUBDIVISION_COUNT,
  );
  const startClock = track.at(-1);
  for (let index = 1; index < subdivisionCount; index++) {
    const fraction = index / subdivisionCount;
    const deviation =
      fraction * (1 - fraction) * mix(startSlope, endSlope, fraction);
    track.push(
      points[fromOffset] + dx * fraction - dy * deviation,
      points[fromOffset + 1] + dy * fraction + dx * deviation,
      mix(points[fromOffset + PRESSURE], points[toOffset + PRESSURE], fraction),
      mix(points[fromOffset + FADE], points[toOffset + FADE], fraction),
      mix(points[fromOffset + TIME], points[toOffset + TIME], fraction),
      startClock + duration * fraction,
    );
  }
}

// Appends the samples in [startIndex, endIndex) to `track`.
export function extendTrack(track, stroke, startIndex, endIndex) {
  const {points} = stroke;
  // Smoothing already rounds the joins of segments this much shorter than its window.
  const maxStraightDuration = getSmoothingWindow(stroke) / 6;
  const startOffset = startIndex * SAMPLE_SIZE;
  const endOffset = endIndex * SAMPLE_SIZE;
  const previousOffset = Math.max(startOffset - SAMPLE_SIZE, 0);
  let previousX = points[previousOffset];
  let previousY = points[previousOffset + 1];
  let previousTime = points[previousOffset + TIME];
  let clock = track.at(-1) ?? 0;
  for (let offset = startOffset; offset < endOffset; offset += SAMPLE_SIZE) {
    const x = points[offset];
    const y = points[offset + 1];
    const pressure = points[offset + PRESSURE];
    const time = points[offset + TIME];
    const dx = x - previousX;
    const dy = y - previousY;
    const lengthSquared = dx * dx + dy * dy;
    let duration = time - previousTime;
    if (duration < MIN_CLOCK_STEP_MS) duration = MIN_CLOCK_STEP_MS;
    // Timestamps repeat or arrive batched, so allow at least 1 ms per unit of length.
    if (duration * duration < lengthSquared) {
      duration = Math.sqrt(lengthSquared);
    }
    if (
      duration > maxStraightDuration &&
      lengthSquared > MAX_STRAIGHT_LENGTH_SQUARED
    ) {
      interpolateSegment(track, points, offset, duration);
    }
    if (offset > 0) clock += duration;
    track.push(x, y, pressure, points[offset + FADE], time, clock);
    previousX = x;
    previousY = y;
    previousTime = time;
  }
  return track;
}

export const createTrack = (stroke) =>
  extendTrack([], stroke, 0, stroke.points.length / SAMPLE_SIZE);
