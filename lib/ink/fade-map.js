import {boundsOfPoints, widen} from './bounds';
import {passesOutside} from './marks';
import {clamp, distance} from './measure';
import {nibAt} from './nib';

const MOST_TEXELS = 260000;
const FADE_PER_TEXEL = 0.08;
const FADE_TOLERANCE = 0.01;
const LONGEST_SPAN = 10;

// The nibs between which the fade changes evenly.
function fadeStops(track, brush) {
  const stopAt = (index) => {
    const {x, y, radius} = nibAt(track, index, brush);
    return {x, y, radius, fade: track[index].fade};
  };
  const stops = [stopAt(0)];
  let from = track[0];
  let slope = null;
  let length = 0;
  for (let index = 1; index < track.length; index++) {
    const step = track[index];
    const stride = distance(track[index - 1], step);
    length += stride;
    if (
      slope !== null &&
      (length > LONGEST_SPAN ||
        Math.abs(from.fade + slope * length - step.fade) > FADE_TOLERANCE)
    ) {
      stops.push(stopAt(index - 1));
      from = track[index - 1];
      length = stride;
      slope = null;
    }
    slope ??= (step.fade - from.fade) / (length || 1);
  }
  stops.push(stopAt(track.length - 1));
  return stops;
}

// Covers only the rubbed part of the line, with a rim of full ink round it.
function layOutMap(stops, lineWidth) {
  const rubbed = [];
  let steepest = 0;
  for (let index = 1; index < stops.length; index++) {
    const from = stops[index - 1];
    const to = stops[index];
    if (from.fade < 1 || to.fade < 1) rubbed.push(from, to);
    const slope = Math.abs(to.fade - from.fade) / (distance(from, to) || 1);
    steepest = Math.max(steepest, slope);
  }
  const [left, top, right, bottom] = widen(
    boundsOfPoints(rubbed),
    lineWidth / 2,
  );
  const texel = Math.max(
    clamp(FADE_PER_TEXEL / steepest, 1, 4),
    lineWidth / 16,
    (right - left + bottom - top) / 2 / Math.sqrt(MOST_TEXELS),
  );
  const rim = 4;
  return {
    left: left - rim * texel,
    top: top - rim * texel,
    width: Math.ceil((right - left) / texel) + 2 * rim,
    height: Math.ceil((bottom - top) / texel) + 2 * rim,
    texel,
  };
}

// Each texel is a mean of the fade on the spans near it, led by the nearest.
function spreadSpan({left, top, width, height, texel}, from, to, sums) {
  const {weights, fades, alphas} = sums;
  const x = (from.x - left) / texel - 0.5;
  const y = (from.y - top) / texel - 0.5;
  const dx = (to.x - from.x) / texel;
  const dy = (to.y - from.y) / texel;
  const lengthSquared = dx * dx + dy * dy || 1;
  const reach = Math.max(from.radius, to.radius) / texel + 2;
  const firstColumn = Math.max(Math.ceil(x + Math.min(dx, 0) - reach), 1);
  const lastColumn = Math.min(x + Math.max(dx, 0) + reach, width - 2);
  const firstRow = Math.max(Math.ceil(y + Math.min(dy, 0) - reach), 1);
  const lastRow = Math.min(y + Math.max(dy, 0) + reach, height - 2);
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      let share = ((column - x) * dx + (row - y) * dy) / lengthSquared;
      if (share < 0) share = 0;
      else if (share > 1) share = 1;
      const offX = column - x - dx * share;
      const offY = row - y - dy * share;
      const farness = offX * offX + offY * offY + 0.25;
      const weight = 1 / (farness * farness * farness);
      const at = row * width + column;
      weights[at] += weight;
      fades[at] += weight * (from.fade + (to.fade - from.fade) * share);
      alphas[at] = (255 * fades[at]) / weights[at] + 0.5;
    }
  }
}

// A small alpha image that carries a rubbed stroke's fade. Filling the one
// outline through it gives a ramp with no beads or bands.
export default function fadeMapOf(track, brush) {
  const stops = fadeStops(track, brush);
  const map = layOutMap(stops, brush.baseWidth);
  const {left, top, width, height, texel} = map;
  const sums = {
    weights: new Float32Array(width * height),
    fades: new Float32Array(width * height),
    alphas: new Uint8Array(width * height).fill(255),
  };
  const bounds = [left, top, left + width * texel, top + height * texel];
  for (let index = 1; index < stops.length; index++) {
    if (!passesOutside(stops[index - 1], stops[index], bounds)) {
      spreadSpan(map, stops[index - 1], stops[index], sums);
    }
  }
  return {...map, alphas: sums.alphas};
}
