import {identity} from 'transformation-matrix';

import createPainter from '../../lib/paint/painter';
import makeRasterSurface from '../../lib/platform/browser/raster-surface';
import {makeDrawing, makeStroke} from '../../lib/scene/records';

const ANTI_ALIASING_TOLERANCE = 96;

// Reading a global is slow in Jest's sandbox.
const {abs, floor} = Math;

function readBitmap(surface) {
  const pixels = surface.pixels().slice();
  const width = surface.width();
  const height = surface.height();

  const getAlpha = (x, y) =>
    pixels[4 * (floor(y) * width + floor(x)) + 3] / 255;

  // Returns the sum of alpha over column `x`.
  function measureThickness(x) {
    let thickness = 0;
    for (let y = 0; y < height; y++) thickness += getAlpha(x, y);
    return thickness;
  }

  return {pixels, width, height, getAlpha, measureThickness};
}

// Renders on a transparent background.
export function renderCels(cels, options = {}) {
  const {view = identity(), width = 200, height = 200} = options;
  const surface = makeRasterSurface(width, height);
  const painter = createPainter({cacheBytes: 1});
  for (const cel of cels) {
    painter.paintCel(surface.getCanvas(), cel, view, [0, 0, width, height]);
  }
  const bitmap = readBitmap(surface);
  painter.dispose();
  surface.dispose();
  return bitmap;
}

export function renderStroke(fields, options) {
  const strokes = [makeStroke(fields)];
  return renderCels([{drawing: makeDrawing(), strokes, opacity: 1}], options);
}

// Counts the channel values that differ by more than `tolerance` of 255.
export const countDifferences = (
  actual,
  expected,
  tolerance = ANTI_ALIASING_TOLERANCE,
) =>
  actual.pixels.filter(
    (value, index) => abs(value - expected.pixels[index]) > tolerance,
  ).length;
