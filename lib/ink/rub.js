import {boundsOfPoints, widen} from './bounds';
import {markBetween, passesOutside} from './marks';
import {distance, distanceToSegment} from './measure';

const MARKS_PER_RADIUS = 6;
// A trembling hand must not count as pass after pass.
const TURNING_DEPTH = 0.2;
const FAINTEST_FADE = 0.02;

// Depth is 1 − d/r. A mark loses ink only while the gum comes nearer, so one
// pass takes strength × its greatest depth, at any speed or sample rate.
function press(mark, depth, strength) {
  mark.pass ??= {depth: 0, isClosing: true};
  const {pass, sample} = mark;
  const rise = depth - pass.depth;
  if (Math.abs(rise) >= TURNING_DEPTH) pass.isClosing = rise > 0;
  if (depth === 0) {
    mark.pass = null;
  } else if (pass.isClosing && rise > 0) {
    pass.depth = depth;
    const fade = sample.fade - strength * rise;
    sample.fade = fade < FAINTEST_FADE ? 0 : fade;
  } else if (!pass.isClosing && rise < 0) {
    pass.depth = depth;
  }
}

// Moves the gum along a path over a stroke's marks, which it changes in place.
// Returns whether any lost ink.
export default function rub(marks, path, {radius, strength}) {
  const reach = widen(boundsOfPoints(path), radius);
  const depthAt = (gap) => Math.max(0, 1 - gap / radius);
  let hasRubbed = false;
  for (let index = 0; index < marks.length; index++) {
    const mark = marks[index];
    while (
      index + 1 < marks.length &&
      !passesOutside(mark, marks[index + 1], reach) &&
      distance(mark, marks[index + 1]) > radius / MARKS_PER_RADIUS
    ) {
      marks.splice(index + 1, 0, markBetween(mark, marks[index + 1], 0.5));
    }
    if (passesOutside(mark, mark, reach)) continue;
    const {fade} = mark.sample;
    for (let at = 1; at < path.length; at++) {
      const closest = distanceToSegment(mark, path[at - 1], path[at]);
      press(mark, depthAt(closest), strength);
      press(mark, depthAt(distance(mark, path[at])), strength);
    }
    hasRubbed ||= mark.sample.fade < fade;
  }
  return hasRubbed;
}
