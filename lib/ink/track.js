import {mix, shareOfTurn} from './measure';
import {FADE, PRESSURE, SAMPLE_SIZE, TIME} from './samples';

// A track is the way that the pen went: a step for every sample, and more
// steps along a curve wherever samples lie too far apart to join straight.

const FLATNESS = 0.1;
const MOST_STEPS_PER_SAMPLE = 32;
const SHORTEST_TICK_MS = 0.01;

function addStep(track, x, y, pressure, fade, time) {
  const last = track[track.length - 1];
  const step = {
    x,
    y,
    pressure,
    fade,
    time,
    clock: 0,
    speedX: 0,
    speedY: 0,
    swell: 0,
  };
  if (last) {
    const dx = x - last.x;
    const dy = y - last.y;
    // Pens repeat timestamps and busy devices bunch them, so the clock
    // also advances by at least a millisecond for each unit travelled.
    const tick = Math.max(
      time - last.time,
      Math.sqrt(dx * dx + dy * dy),
      SHORTEST_TICK_MS,
    );
    step.clock = last.clock + tick;
    step.speedX = dx / tick;
    step.speedY = dy / tick;
    step.swell = (pressure - last.pressure) / tick;
  }
  track.push(step);
}

// The slope, against a span, at which the curve meets the span beside it.
// A turn of a right angle or more is a corner that the hand meant.
function leanOf(dx, dy, otherX, otherY) {
  const along = dx * otherX + dy * otherY;
  if (!(along > 0)) return 0;
  const length = Math.sqrt(dx * dx + dy * dy);
  const otherLength = Math.sqrt(otherX * otherX + otherY * otherY);
  const turn =
    (2 * (dx * otherY - dy * otherX)) / (length * otherLength + along);
  return turn * shareOfTurn(length, otherLength);
}

function addCurve(track, points, to) {
  const from = to - SAMPLE_SIZE;
  const dx = points[to] - points[from];
  const dy = points[to + 1] - points[from + 1];
  // Past either end of the points the neighbour is NaN, which leans by nothing.
  const leanIn = leanOf(
    dx,
    dy,
    points[from] - points[from - SAMPLE_SIZE],
    points[from + 1] - points[from + 1 - SAMPLE_SIZE],
  );
  const leanOut = -leanOf(
    dx,
    dy,
    points[to + SAMPLE_SIZE] - points[to],
    points[to + 1 + SAMPLE_SIZE] - points[to + 1],
  );
  const depth =
    (Math.sqrt(dx * dx + dy * dy) * (Math.abs(leanIn) + Math.abs(leanOut))) / 8;
  const steps = Math.min(
    Math.ceil(Math.sqrt(depth / FLATNESS)),
    MOST_STEPS_PER_SAMPLE,
  );
  for (let step = 1; step < steps; step++) {
    const share = step / steps;
    const bow = share * (1 - share) * mix(leanIn, leanOut, share);
    addStep(
      track,
      points[from] + dx * share - dy * bow,
      points[from + 1] + dy * share + dx * bow,
      mix(points[from + PRESSURE], points[to + PRESSURE], share),
      mix(points[from + FADE], points[to + FADE], share),
      mix(points[from + TIME], points[to + TIME], share),
    );
  }
}

const SHORTEST_CURVE_SQUARED = 3 ** 2;

export function extendTrack(track, points, fromSample, toSample) {
  const end = toSample * SAMPLE_SIZE;
  for (let at = fromSample * SAMPLE_SIZE; at < end; at += SAMPLE_SIZE) {
    const x = points[at];
    const y = points[at + 1];
    if (at > 0) {
      const dx = x - points[at - SAMPLE_SIZE];
      const dy = y - points[at + 1 - SAMPLE_SIZE];
      if (dx * dx + dy * dy > SHORTEST_CURVE_SQUARED)
        addCurve(track, points, at);
    }
    addStep(
      track,
      x,
      y,
      points[at + PRESSURE],
      points[at + FADE],
      points[at + TIME],
    );
  }
  return track;
}

export const trackOf = ({points}) =>
  extendTrack([], points, 0, points.length / SAMPLE_SIZE);
