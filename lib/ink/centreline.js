import {clamp, distance} from './measure';
import {nibAt, smoothingWindow} from './nib';

// A centreline is the few nibs that an outline needs: far apart where the
// smoothed line runs easy, and as close as the track allows round tight turns.

const EASY_TURN_COSINE = Math.cos(Math.PI / 9);
const SKID_PRESSURE = 0.02;
const SKID_LENGTH = 4;

const grainOf = ({radius}) => clamp(radius * 0.15, 0.05, 1);

function turnsTightly(before, nib, after) {
  const arriving = distance(before, nib);
  const leaving = distance(nib, after);
  const along =
    (nib.x - before.x) * (after.x - nib.x) +
    (nib.y - before.y) * (after.y - nib.y);
  return (
    along < EASY_TURN_COSINE * arriving * leaving &&
    arriving + leaving > 4 * grainOf(nib)
  );
}

function addNib(nibs, next, track, brush) {
  const waiting = [next];
  while (waiting.length > 0) {
    const before = nibs[nibs.length - 2];
    const nib = nibs[nibs.length - 1];
    const after = waiting[waiting.length - 1];
    if (
      !before ||
      after.index - before.index === 2 ||
      !turnsTightly(before, nib, after)
    ) {
      nibs.push(waiting.pop());
    } else if (after.index - nib.index >= nib.index - before.index) {
      waiting.push(nibAt(track, (nib.index + after.index) >> 1, brush));
    } else {
      const between = nibAt(track, (before.index + nib.index) >> 1, brush);
      waiting.push(nibs.pop(), between);
    }
  }
}

// A pen skids a little as it lands and lifts. Drawn, that would be a barb.
function pastSkid(track, end, way, {baseWidth}) {
  const reach = Math.max(baseWidth, SKID_LENGTH);
  for (let index = end; track[index]; index += way) {
    if (distance(track[end], track[index]) > reach) break;
    if (track[index].pressure > SKID_PRESSURE) return index;
  }
  return end;
}

export const liftOf = (track, brush) =>
  pastSkid(track, track.length - 1, -1, brush);

export function extendCentreline(nibs, track, brush, beforeIndex) {
  if (nibs.length === 0) {
    nibs.push(nibAt(track, pastSkid(track, 0, 1, brush), brush));
  }
  const stride = smoothingWindow(brush) / 2;
  const from = nibs[nibs.length - 1].index;
  // Strides start short, as the window does, so that a tiny mark keeps its shape.
  const dueAfter = ({clock}) => clock + Math.min(stride, clock);
  let due = dueAfter(track[from]);
  for (let index = from + 1; index < beforeIndex; index++) {
    if (track[index].clock < due) continue;
    due = dueAfter(track[index]);
    const last = nibs[nibs.length - 1];
    const nib = nibAt(track, index, brush);
    const change = distance(last, nib) + Math.abs(nib.radius - last.radius);
    if (change > grainOf(nib)) addNib(nibs, nib, track, brush);
  }
  return nibs;
}

export function finishCentreline(nibs, track, brush) {
  const lift = liftOf(track, brush);
  extendCentreline(nibs, track, brush, lift);
  if (nibs[nibs.length - 1].index < lift) {
    addNib(nibs, nibAt(track, lift, brush), track, brush);
  }
  return nibs;
}
