import {PaintStyle, Skia} from '@shopify/react-native-skia';
import {LRUCache} from 'lru-cache';
import {compose, inverse} from 'transformation-matrix';

import {intersect, moveBounds, overlaps, widen} from '../ink/bounds';
import {partsOf} from '../scene/registration';
import {clippedTo, fadedTo, hasPixels, movedBy} from './canvas';
import {boundsOfCel} from './cels';
import {createFadeShader, createShape} from './shape';

// The one painter of ink, for the paper, playback, thumbnails and export.
// `keepsFineLines` draws every line at least a pixel wide, for small pictures.
export default function createPainter({cacheBytes, keepsFineLines = false}) {
  const shapes = new LRUCache({
    maxSize: cacheBytes,
    sizeCalculation: ({bytes}) => Math.min(bytes, cacheBytes),
    memoMethod: createShape,
    dispose: (shape) => shape.dispose(),
  });
  const paints = [Skia.Paint()];
  if (keepsFineLines) {
    const hairline = Skia.Paint();
    hairline.setStyle(PaintStyle.Stroke);
    hairline.setStrokeWidth(0);
    paints.push(hairline);
  }

  function drawPath(canvas, path, color, shader) {
    for (const paint of paints) {
      paint.setColor(color);
      if (shader) paint.setShader(shader);
      canvas.drawPath(path, paint);
      if (shader) paint.setShader(null);
    }
  }

  // The gum's preview reuses the cached outline, and maps fade only within `clip`.
  function paintGumPreview(canvas, {source, getFadeMap}, clip) {
    const {path, color} = shapes.memo(source);
    const shader = createFadeShader(getFadeMap(clip));
    drawPath(canvas, path, color, shader);
    shader?.dispose();
  }

  function paintStrokes(canvas, strokes, clip, tint) {
    const tintColor = tint && Skia.Color(tint);
    for (const stroke of strokes) {
      if (!overlaps(stroke.bbox, clip)) continue;
      if (stroke.source) {
        paintGumPreview(canvas, stroke, clip);
      } else {
        const {path, color, shader} = shapes.memo(stroke);
        if (tintColor) tintColor[3] = stroke.opacity;
        drawPath(canvas, path, tintColor ?? color, shader);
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
