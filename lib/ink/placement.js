import {compose, rotate, scale, translate} from 'transformation-matrix';

import {distance} from './measure';

// A placement scales, turns (in radians) and then shifts a sheet of paper.
export const toMatrix = (placement) =>
  compose(
    translate(placement.x, placement.y),
    rotate(placement.rotation),
    scale(placement.scale),
  );

export const scaleOf = ({a, b}) => Math.hypot(a, b);

export const rotationOf = ({a, b}) => Math.atan2(b, a);

export const toPlacement = (matrix) => ({
  x: matrix.e,
  y: matrix.f,
  rotation: rotationOf(matrix),
  scale: scaleOf(matrix),
});

export const isSameMatrix = (one, other) =>
  one.a === other.a &&
  one.b === other.b &&
  one.c === other.c &&
  one.d === other.d &&
  one.e === other.e &&
  one.f === other.f;

export const slide = (from, to) => translate(to.x - from.x, to.y - from.y);

export const turnAbout = ({x, y}, angle) => rotate(angle, x, y);

export const scaleAbout = ({x, y}, factor) => scale(factor, factor, x, y);

export const headingOf = (from, to) => Math.atan2(to.y - from.y, to.x - from.x);

// Two fingers can meet, and a sheet scaled to nothing could never come back.
const spanOf = (from, to) => Math.max(distance(from, to), 1e-3);

// The move that keeps a sheet under one finger, or under two.
export function followFingers([from, otherFrom], [to, otherTo]) {
  if (!otherFrom) return slide(from, to);
  return compose(
    slide(from, to),
    turnAbout(from, headingOf(to, otherTo) - headingOf(from, otherFrom)),
    scaleAbout(from, spanOf(to, otherTo) / spanOf(from, otherFrom)),
  );
}
