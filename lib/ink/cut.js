import {boundsOfPoints, widen} from './bounds';
import {markBetween, passesOutside} from './marks';
import {distance, distanceToSegment, mix, pointBetween} from './measure';

const PRECISION = 0.005;
// An end that was cut at the eraser's edge is not cut again for touching it.
const GRAZE = 0.02;

// Both searches rest on this: along a span, the gap to the eraser falls, then rises.
function findInside(gapAt, precision) {
  let low = 0;
  let high = 1;
  if (gapAt(low) < -GRAZE) return low;
  if (gapAt(high) < -GRAZE) return high;
  while (high - low > precision) {
    const early = mix(low, high, 1 / 3);
    const late = mix(low, high, 2 / 3);
    const earlyGap = gapAt(early);
    if (earlyGap < -GRAZE) return early;
    if (earlyGap < gapAt(late)) high = late;
    else low = early;
  }
  return null;
}

function findEdge(gapAt, outside, inside, precision) {
  if (Math.abs(inside - outside) <= precision) return outside;
  const middle = (outside + inside) / 2;
  return gapAt(middle) < 0
    ? findEdge(gapAt, outside, middle, precision)
    : findEdge(gapAt, middle, inside, precision);
}

// Smoothing leaves a line's ends where they are, so a new end takes its drawn place.
function endBetween(from, to, share) {
  const mark = markBetween(from, to, share);
  return {...mark, sample: {...mark.sample, x: mark.x, y: mark.y}};
}

// Sweeps the hard eraser from one point to the next over a stroke's marks.
// Returns the pieces whose ink lies clear of it, or null if it touched nothing.
export default function cut(marks, from, to, {radius, lineWidth}) {
  const reach = widen(boundsOfPoints([from, to]), radius + lineWidth / 2);
  const gapOf = (point, inkRadius) =>
    distanceToSegment(point, from, to) - radius - inkRadius;
  const isClear = (mark) => gapOf(mark, mark.radius) >= -GRAZE;

  let isTouched = !isClear(marks[0]);
  const pieces = [isTouched ? [] : [marks[0]]];
  for (let index = 1; index < marks.length; index++) {
    const start = marks[index - 1];
    const end = marks[index];
    if (
      passesOutside(start, end, reach) ||
      gapOf(start, lineWidth / 2) > distance(start, end)
    ) {
      pieces.at(-1).push(end);
      continue;
    }
    const gapAt = (share) =>
      gapOf(
        pointBetween(start, end, share),
        mix(start.radius, end.radius, share),
      );
    const precision = Math.max(PRECISION / distance(start, end), 1e-12);
    const inside = findInside(gapAt, precision);
    if (inside === null) {
      pieces.at(-1).push(end);
      continue;
    }
    const edgeFrom = (outside) =>
      endBetween(start, end, findEdge(gapAt, outside, inside, precision));
    isTouched = true;
    if (isClear(start)) pieces.at(-1).push(edgeFrom(0));
    pieces.push(isClear(end) ? [edgeFrom(1), end] : []);
  }
  return isTouched ? pieces.filter((piece) => piece.length > 0) : null;
}
