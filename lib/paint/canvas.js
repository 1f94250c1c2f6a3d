import {ClipOp, Skia} from '@shopify/react-native-skia';

import {intersect} from '../ink/bounds';

export const CLEAR = Float32Array.of(0, 0, 0, 0);

export const toRect = ([left, top, right, bottom]) => ({
  x: left,
  y: top,
  width: right - left,
  height: bottom - top,
});

// The whole pixels of a surface that something within these bounds can touch.
export const pixelsOf = ([left, top, right, bottom], {width, height}) =>
  intersect(
    [
      Math.floor(left) - 1,
      Math.floor(top) - 1,
      Math.ceil(right) + 1,
      Math.ceil(bottom) + 1,
    ],
    [0, 0, width, height],
  );

export const hasPixels = ([left, top, right, bottom]) =>
  left < right && top < bottom;

export function clippedTo(canvas, area, draw) {
  canvas.save();
  canvas.clipRect(toRect(area), ClipOp.Intersect, false);
  draw();
  canvas.restore();
}

export function movedBy(canvas, {a, b, c, d, e, f}, draw) {
  canvas.save();
  canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
  draw();
  canvas.restore();
}

// Fades what is drawn as one, so that lines do not darken where they cross.
export function fadedTo(canvas, opacity, draw) {
  if (opacity === 1) {
    draw();
    return;
  }
  const paint = Skia.Paint();
  paint.setAlphaf(opacity);
  canvas.saveLayer(paint);
  paint.dispose();
  draw();
  canvas.restore();
}
