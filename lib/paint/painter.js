import {PaintStyle, Skia} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';
import {compose, inverse} from 'transformation-matrix';

import {intersect, moveBounds, overlaps, widen} from '../ink/bounds';
import {partsOf} from '../scene/registration';
import {clippedTo, fadedTo, hasPixels, movedBy} from './canvas';
import {boundsOfCel} from './cels';
import shapeOf from './shape';

// The one painter of ink, for the paper, playback, thumbnails and export.
// `keepsFineLines` draws every line at least a pixel wide, for small pictures.
export default function createPainter({cacheBytes, keepsFineLines = false}) {
  const shapes = new LRUCache({
    maxSize: cacheBytes,
    sizeCalculation: ({bytes}) => Math.min(bytes, cacheBytes),
    memoMethod: shapeOf,
    dispose: (shape) => shape.dispose(),
  });
  const paints = [Skia.Paint()];
  if (keepsFineLines) {
    const hairline = Skia.Paint();
    hairline.setStyle(PaintStyle.Stroke);
    hairline.setStrokeWidth(0);
    paints.push(hairline);
  }

  function paintStrokes(canvas, strokes, visible, tint) {
    const tinted = tint && Skia.Color(tint);
    for (const stroke of strokes) {
      if (!overlaps(stroke.bbox, visible)) continue;
      const {path, shader, color} = shapes.memo(stroke);
      if (tinted) tinted[3] = stroke.opacity;
      for (const paint of paints) {
        paint.setColor(tinted ?? color);
        if (shader) paint.setShader(shader);
        canvas.drawPath(path, paint);
        if (shader) paint.setShader(null);
      }
    }
  }

  return {
    // `view` takes the paper to the canvas; only `area` of the canvas is touched.
    paintCel(canvas, cel, view, area) {
      const inked = intersect(area, widen(boundsOfCel(cel, view), 2));
      if (!hasPixels(inked)) return;
      const paintPart = ({strokes, matrix}) => {
        const toCanvas = compose(view, matrix);
        const visible = moveBounds(widen(inked, 1), inverse(toCanvas));
        movedBy(canvas, toCanvas, () =>
          paintStrokes(canvas, strokes, visible, cel.tint),
        );
      };
      clippedTo(canvas, inked, () =>
        fadedTo(canvas, cel.opacity, () =>
          partsOf(cel.drawing, cel.strokes).forEach(paintPart),
        ),
      );
    },

    dispose() {
      shapes.clear();
      paints.forEach((paint) => paint.dispose());
    },
  };
}
