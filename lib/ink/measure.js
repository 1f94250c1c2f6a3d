export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const mix = (from, to, share) => from + (to - from) * share;

export function distance(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return Math.sqrt(dx * dx + dy * dy);
}

export const pointBetween = (from, to, share) => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
});

export const centreOfPoints = (points) => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

export function distanceToSegment(point, from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const px = point.x - from.x;
  const py = point.y - from.y;
  const share = clamp((px * dx + py * dy) / (dx * dx + dy * dy || 1), 0, 1);
  const offX = px - dx * share;
  const offY = py - dy * share;
  return Math.sqrt(offX * offX + offY * offY);
}

// Counts windings, so a lasso that runs past its start still holds what it circled.
export function isInsideLoop({x, y}, loop) {
  let windings = 0;
  let from = loop.at(-1);
  for (const to of loop) {
    const crosses = from.y <= y ? to.y > y : to.y <= y;
    if (crosses && x < mix(from.x, to.x, (y - from.y) / (to.y - from.y))) {
      windings += to.y > from.y ? 1 : -1;
    }
    from = to;
  }
  return windings !== 0;
}

// How much of the turn between two spans the first one takes. A circle through
// their ends shares it by length; the cap keeps a jitter from bowing a long span.
export const shareOfTurn = (length, otherLength) =>
  length < otherLength
    ? 1 - shareOfTurn(otherLength, length)
    : Math.min(length / (length + otherLength), (1.5 * otherLength) / length);
