import {Skia} from '@shopify/react-native-skia';
import {scale} from 'transformation-matrix';

import createPainter from './painter';

// The largest size of the paper's shape that fits a box.
export function sizeWithin({width, height}, box) {
  const zoom = Math.min(box.width / width, box.height / height);
  return {
    width: Math.max(Math.round(width * zoom), 1),
    height: Math.max(Math.round(height * zoom), 1),
  };
}

// A new surface with the whole paper and some cels on it. The caller disposes of it.
export function paintMiniature(surfaces, {paper, cels, size}) {
  const surface = surfaces.make(size.width, size.height);
  const canvas = surface.getCanvas();
  const zoom = size.width / paper.width;
  // Each stroke is painted once, so there is nothing to cache.
  const painter = createPainter({cacheBytes: 1, keepsFineLines: zoom < 0.5});
  canvas.clear(Skia.Color(paper.paperColor));
  for (const cel of cels) {
    painter.paintCel(canvas, cel, scale(zoom), [0, 0, size.width, size.height]);
  }
  painter.dispose();
  return surface;
}
