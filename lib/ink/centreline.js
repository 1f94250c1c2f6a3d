import {distance} from './measure';
import getNib from './nib';
import {PRESSURE} from './samples';
import {
  CLOCK,
  countVertices,
  getSample,
  getSmoothingWindow,
  MIN_RELIABLE_PRESSURE,
  VERTEX_SIZE,
} from './track';

// A centreline is the subset of a track's nibs that its outline needs: sparse
// where curvature is low, and up to one per vertex in tight turns.

// Limits on three consecutive nibs, and tighter ones on a vertex that is skipped.
const MAX_TURN_TANGENT = Math.tan(Math.PI / 6);
const MAX_SAGITTA = 2;
const MAX_SKIPPED_TURN_TANGENT = Math.tan(Math.PI / 12);
const MAX_SKIPPED_SAGITTA = 0.5;
const MAX_SKIPPED_WIDTH_ERROR = 0.1;
const MIN_TRIM_LENGTH = 4;

// Whether `length` is too small to see on a line as wide as `nib`.
const isNegligible = (length, nib) =>
  length < 1 && (length < 0.05 || length < 0.15 * nib.radius);

function isTightTurn(previous, nib, next) {
  const inX = nib.x - previous.x;
  const inY = nib.y - previous.y;
  const outX = next.x - nib.x;
  const outY = next.y - nib.y;
  const cross = Math.abs(inX * outY - inY * outX);
  const dot = inX * outX + inY * outY;
  if (cross < MAX_TURN_TANGENT * dot) {
    return cross > MAX_SAGITTA * distance(previous, next);
  }
  const length = distance(previous, nib) + distance(nib, next);
  return !isNegligible(length / 4, nib);
}

// Bisects the segments beside a tight turn until the turn is gentle or no vertex is left.
function appendNib(nibs, newNib, track, brush) {
  const pending = [newNib];
  while (pending.length > 0) {
    const previous = nibs[nibs.length - 2];
    const nib = nibs[nibs.length - 1];
    const next = pending[pending.length - 1];
    if (
      !previous ||
      next.index - previous.index === 2 ||
      !isTightTurn(previous, nib, next)
    ) {
      nibs.push(pending.pop());
    } else if (next.index - nib.index >= nib.index - previous.index) {
      pending.push(getNib(track, (nib.index + next.index) >> 1, brush));
    } else {
      const middle = getNib(track, (previous.index + nib.index) >> 1, brush);
      pending.push(nibs.pop(), middle);
    }
  }
}

// Returns the offset of the first vertex `interval` ms after `offset`, or of
// the last vertex. Like the smoothing window, the interval starts at 0.
function advanceOffset(track, offset, interval) {
  const clock = track[offset + CLOCK];
  const targetClock = clock + (clock < interval ? clock : interval);
  const lastOffset = track.length - VERTEX_SIZE;
  let next = offset + VERTEX_SIZE;
  while (next < lastOffset && track[next + CLOCK] < targetClock) {
    next += VERTEX_SIZE;
  }
  return next < lastOffset ? next : lastOffset;
}

// Whether the vertex at offset `middle` adds nothing to those at `start` and `end`.
function isRedundant(track, start, middle, end, baseWidth) {
  const inX = track[middle] - track[start];
  const inY = track[middle + 1] - track[start + 1];
  const outX = track[end] - track[middle];
  const outY = track[end + 1] - track[middle + 1];
  const cross = Math.abs(inX * outY - inY * outX);
  const dot = inX * outX + inY * outY;
  const chordX = inX + outX;
  const chordY = inY + outY;
  const pressureError =
    track[middle + PRESSURE] -
    (track[start + PRESSURE] + track[end + PRESSURE]) / 2;
  return (
    cross < MAX_SKIPPED_TURN_TANGENT * dot &&
    cross <
      MAX_SKIPPED_SAGITTA * Math.sqrt(chordX * chordX + chordY * chordY) &&
    Math.abs(pressureError) * baseWidth < MAX_SKIPPED_WIDTH_ERROR
  );
}

function getNextIndex(track, index, brush) {
  const interval = getSmoothingWindow(brush) / 2;
  if (interval === 0) return index + 1;
  const start = index * VERTEX_SIZE;
  const middle = advanceOffset(track, start, interval);
  const end = advanceOffset(track, middle, interval);
  const canSkip = isRedundant(track, start, middle, end, brush.baseWidth);
  return (canSkip ? end : middle) / VERTEX_SIZE;
}

// Skips a short run of unreliable vertices at one end, which would render as a hook.
function trimEnd(track, endIndex, direction, {baseWidth}) {
  const maxLength = Math.max(baseWidth, MIN_TRIM_LENGTH);
  const end = getSample(track, endIndex);
  const count = countVertices(track);
  for (let index = endIndex; index >= 0 && index < count; index += direction) {
    const sample = getSample(track, index);
    if (distance(end, sample) > maxLength) break;
    if (sample.pressure > MIN_RELIABLE_PRESSURE) return index;
  }
  return endIndex;
}

export const getLastReliableIndex = (track, brush) =>
  trimEnd(track, countVertices(track) - 1, -1, brush);

// Appends to `nibs` those that lie before `endIndex`.
export function extendCentreline(nibs, track, brush, endIndex) {
  if (nibs.length === 0) {
    nibs.push(getNib(track, trimEnd(track, 0, 1, brush), brush));
  }
  let index = getNextIndex(track, nibs[nibs.length - 1].index, brush);
  while (index < endIndex) {
    const last = nibs[nibs.length - 1];
    const nib = getNib(track, index, brush);
    const change = distance(last, nib) + Math.abs(nib.radius - last.radius);
    if (!isNegligible(change, nib)) appendNib(nibs, nib, track, brush);
    index = getNextIndex(track, index, brush);
  }
}

export function finishCentreline(nibs, track, brush) {
  const lastIndex = getLastReliableIndex(track, brush);
  extendCentreline(nibs, track, brush, lastIndex);
  if (nibs[nibs.length - 1].index < lastIndex) {
    appendNib(nibs, getNib(track, lastIndex, brush), track, brush);
  }
  return nibs;
}
