import {boundsOfPoints, intersect, isNowhere, widen} from './bounds';
import {passesOutside} from './marks';
import {clamp, distance} from './measure';

// A fade map is a small alpha image of a rubbed stroke's fade. Filling the
// outline through it gives a gradient with no seams or banding.

const MAX_TEXEL_COUNT = 260000;
const MAX_FADE_PER_TEXEL = 0.08;
// The shader clamps to the outermost texels, so they must stay opaque.
const BORDER_TEXELS = 4;
const FADE_TOLERANCE = 0.01;
const MAX_STOP_SPACING = 10;

// Returns the indices of the gradient stops: fade is linear between them.
export function findStopIndices(samples) {
  const indices = [0];
  let stopFade = samples[0].fade;
  let slope = null;
  let length = 0;
  for (let index = 1; index < samples.length; index++) {
    const {fade} = samples[index];
    const stepLength = distance(samples[index - 1], samples[index]);
    length += stepLength;
    const error = Math.abs(stopFade + slope * length - fade);
    if (
      slope !== null &&
      (length > MAX_STOP_SPACING || error > FADE_TOLERANCE)
    ) {
      indices.push(index - 1);
      stopFade = samples[index - 1].fade;
      length = stepLength;
      slope = null;
    }
    slope ??= (fade - stopFade) / (length || 1);
  }
  indices.push(samples.length - 1);
  return indices;
}

// Covers only the faded segments within `clip`. Returns null if there are none.
function computeLayout(segments, lineWidth, clip) {
  const fadedStops = [];
  let maxSlope = 0;
  for (const {from, to} of segments) {
    if (from.sample.fade === 1 && to.sample.fade === 1) continue;
    fadedStops.push(from, to);
    const change = Math.abs(to.sample.fade - from.sample.fade);
    maxSlope = Math.max(maxSlope, change / (distance(from, to) || 1));
  }
  const fadedBounds = widen(boundsOfPoints(fadedStops), lineWidth / 2);
  const bounds = intersect(fadedBounds, clip);
  if (isNowhere(bounds)) return null;

  const [left, top, right, bottom] = bounds;
  const texelSize = Math.max(
    clamp(MAX_FADE_PER_TEXEL / maxSlope, 1, 4),
    lineWidth / 16,
    (right - left + bottom - top) / 2 / Math.sqrt(MAX_TEXEL_COUNT),
  );
  return {
    left: left - BORDER_TEXELS * texelSize,
    top: top - BORDER_TEXELS * texelSize,
    width: Math.ceil((right - left) / texelSize) + 2 * BORDER_TEXELS,
    height: Math.ceil((bottom - top) / texelSize) + 2 * BORDER_TEXELS,
    texelSize,
  };
}

// Each texel is the mean fade of nearby segments, weighted by inverse distance.
function rasteriseSegment({from, to}, layout, {weights, fades, alphas}) {
  const {left, top, width, height, texelSize} = layout;
  const x = (from.x - left) / texelSize - 0.5;
  const y = (from.y - top) / texelSize - 0.5;
  const dx = (to.x - from.x) / texelSize;
  const dy = (to.y - from.y) / texelSize;
  const lengthSquared = dx * dx + dy * dy || 1;
  const startFade = from.sample.fade;
  const fadeChange = to.sample.fade - startFade;
  const radius = Math.max(from.radius, to.radius) / texelSize + 2;
  const firstColumn = Math.max(Math.ceil(x + Math.min(dx, 0) - radius), 1);
  const lastColumn = Math.min(x + Math.max(dx, 0) + radius, width - 2);
  const firstRow = Math.max(Math.ceil(y + Math.min(dy, 0) - radius), 1);
  const lastRow = Math.min(y + Math.max(dy, 0) + radius, height - 2);
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      let fraction = ((column - x) * dx + (row - y) * dy) / lengthSquared;
      if (fraction < 0) fraction = 0;
      else if (fraction > 1) fraction = 1;
      const offsetX = column - x - dx * fraction;
      const offsetY = row - y - dy * fraction;
      const distanceSquared = offsetX * offsetX + offsetY * offsetY;
      const falloff = radius * radius - distanceSquared;
      if (falloff <= 0) continue;
      const weight = (falloff * falloff) / (distanceSquared + 1);
      const index = row * width + column;
      weights[index] += weight;
      fades[index] += weight * (startFade + fadeChange * fraction);
      alphas[index] = (255 * fades[index]) / weights[index] + 0.5;
    }
  }
}

// `polylines` are lists of marks, one mark per gradient stop. The map is valid
// within the bounds `clip`. Returns null if nothing there is faded.
export function createFadeMap(polylines, lineWidth, clip) {
  const segments = polylines.flatMap((stops) =>
    stops.slice(1).map((to, index) => ({from: stops[index], to})),
  );
  const layout = computeLayout(segments, lineWidth, clip);
  if (!layout) return null;

  const {left, top, width, height, texelSize} = layout;
  const bounds = [
    left,
    top,
    left + width * texelSize,
    top + height * texelSize,
  ];
  const buffers = {
    weights: new Float32Array(width * height),
    fades: new Float32Array(width * height),
    alphas: new Uint8Array(width * height).fill(255),
  };
  for (const segment of segments) {
    if (!passesOutside(segment.from, segment.to, bounds)) {
      rasteriseSegment(segment, layout, buffers);
    }
  }
  return {...layout, alphas: buffers.alphas};
}
