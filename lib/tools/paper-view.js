import {compose} from 'transformation-matrix';

import {centreOf} from '../ink/bounds';
import {clamp} from '../ink/measure';
import {
  rotationOf,
  scaleAbout,
  scaleOf,
  toMatrix,
  turnAbout,
} from '../ink/placement';

const ZOOM = {min: 0.1, max: 16};
const RIGHT_ANGLE = Math.PI / 2;
const SNAP_ANGLE = Math.PI / 36;

export const isMirrored = ({a, b, c, d}) => a * d < b * c;

export function fitView({width, height}, room) {
  const [left, top, right, bottom] = room;
  const {x, y} = centreOf(room);
  const scale = Math.min(
    Math.max(right - left, 1) / width,
    Math.max(bottom - top, 1) / height,
    ZOOM.max,
  );
  return toMatrix({
    x: Math.round(x - (width * scale) / 2),
    y: Math.round(y - (height * scale) / 2),
    rotation: 0,
    scale,
  });
}

// Keeps the zoom in range, and lets the paper settle square when it nearly is.
export function moveView({view, fit}, move, pivot) {
  const moved = compose(move, view);
  const zoom = scaleOf(moved);
  // Large paper on a phone fits only below the usual least zoom.
  const allowedZoom = clamp(zoom, Math.min(ZOOM.min, scaleOf(fit)), ZOOM.max);
  const rotation = rotationOf(moved);
  const askew = rotation - Math.round(rotation / RIGHT_ANGLE) * RIGHT_ANGLE;
  return compose(
    turnAbout(pivot, Math.abs(askew) < SNAP_ANGLE ? -askew : 0),
    scaleAbout(pivot, allowedZoom / zoom),
    moved,
  );
}
