import {
  FADE,
  PRESSURE,
  pressureCurves,
  SAMPLE_SIZE,
  TIME,
} from '../ink/samples';

export const HEX_COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

// Beyond any value that a tool produces, yet small enough that geometry stays finite.
export const MAX_MAGNITUDE = 1e9;

// Runs for every loaded sample, so the loop makes no calls. NaN fails each
// comparison, and so does the undefined past the end of a truncated array.
export function areSamplesInRange(points) {
  for (let offset = 0; offset < points.length; offset += SAMPLE_SIZE) {
    const x = points[offset];
    const y = points[offset + 1];
    const pressure = points[offset + PRESSURE];
    const fade = points[offset + FADE];
    const time = points[offset + TIME];
    const isInRange =
      x >= -MAX_MAGNITUDE &&
      x <= MAX_MAGNITUDE &&
      y >= -MAX_MAGNITUDE &&
      y <= MAX_MAGNITUDE &&
      time >= -MAX_MAGNITUDE &&
      time <= MAX_MAGNITUDE &&
      pressure >= 0 &&
      pressure <= 1 &&
      fade >= 0 &&
      fade <= 1;
    if (!isInRange) return false;
  }
  return true;
}

const isBetween = (value, min, max) => value >= min && value <= max;

export const isValidStroke = (stroke) =>
  HEX_COLOR_PATTERN.test(stroke.color) &&
  Object.hasOwn(pressureCurves, stroke.pressureCurve) &&
  isBetween(stroke.baseWidth, 0, MAX_MAGNITUDE) &&
  isBetween(stroke.opacity, 0, 1) &&
  isBetween(stroke.smoothing, 0, 1) &&
  stroke.bbox.every(Number.isFinite) &&
  stroke.points.length > 0 &&
  areSamplesInRange(stroke.points);
