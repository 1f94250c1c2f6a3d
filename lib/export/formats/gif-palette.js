import {quantize} from 'gifenc';
import tinycolor from 'tinycolor2';

// No colour maps to this index. It marks a pixel that keeps its previous colour.
export const TRANSPARENT_INDEX = 0;

const PALETTE_SIZE = 256;
const MAX_INK_COUNT = 64;
const MAX_SHADE_COUNT = 192;
const MAX_SHADES_PER_INK = 64;

function parseRgb(color) {
  const {r, g, b} = tinycolor(color).toRgb();
  return [r, g, b];
}

const mixColors = (from, to, fraction) =>
  from.map((value, channel) =>
    Math.round(value + (to[channel] - value) * fraction),
  );

function limitInkCount(inks) {
  if (inks.length <= MAX_INK_COUNT) return inks;
  const rgba = Uint8Array.from(inks.flatMap((ink) => [...ink, 255]));
  return quantize(rgba, MAX_INK_COUNT);
}

// Antialiased edges and faded lines are mixes of the paper and one ink.
function listShades(paper, inks) {
  const stepCount = Math.min(
    Math.floor(MAX_SHADE_COUNT / inks.length),
    MAX_SHADES_PER_INK,
  );
  return inks.flatMap((ink) =>
    Array.from({length: stepCount}, (_, index) =>
      mixColors(paper, ink, (index + 1) / stepCount),
    ),
  );
}

// Crossing lines are mixes of the paper and two inks. Returns a triangular grid
// of those for each pair of inks, as fine as `maxCount` colours allow.
function listCrossings(paper, inks, maxCount) {
  const pairs = inks.flatMap((ink, index) =>
    inks.slice(0, index).map((otherInk) => [ink, otherInk]),
  );
  // A grid of n rows has n × (n + 1) / 2 colours.
  const countPerPair = Math.max(maxCount / pairs.length, 1);
  const rowCount = Math.floor((Math.sqrt(1 + 8 * countPerPair) - 1) / 2);
  const colors = [];
  for (const [ink, otherInk] of pairs.slice(0, maxCount)) {
    for (let row = 1; row <= rowCount; row++) {
      for (let step = 1; step <= row; step++) {
        const mixedInk = mixColors(ink, otherInk, step / (row + 1));
        colors.push(mixColors(paper, mixedInk, (row + 1) / (rowCount + 1)));
      }
    }
  }
  return colors;
}

// `bgr` is a colour as 0xBBGGRR.
export function findNearestIndex(palette, bgr) {
  const red = bgr & 0xff;
  const green = (bgr >> 8) & 0xff;
  const blue = bgr >> 16;
  let nearestIndex;
  let minDistance = Infinity;
  for (let index = TRANSPARENT_INDEX + 1; index < palette.length; index++) {
    const color = palette[index];
    const dr = color[0] - red;
    const dg = color[1] - green;
    const db = color[2] - blue;
    const distance = dr * dr + dg * dg + db * db;
    if (distance < minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}

// Returns up to 256 [r, g, b] colours for a whole GIF; a palette per frame would
// flicker. Quantizing the pixels with gifenc would tint the paper and band fades.
export default function createPalette(paperColor, inkColors) {
  const paper = parseRgb(paperColor);
  const inks = limitInkCount(inkColors.map(parseRgb));
  // The first entry only occupies TRANSPARENT_INDEX.
  const colors = [paper, paper, ...listShades(paper, inks)];
  return colors.concat(
    listCrossings(paper, inks, PALETTE_SIZE - colors.length),
  );
}
