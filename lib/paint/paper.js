import {PaintStyle, Skia} from '@shopify/react-native-skia';
import {compose, inverse, translate} from 'transformation-matrix';

import {containsBounds, moveBounds} from '../ink/bounds';
import {scaleOf} from '../ink/placement';
import {movedBy, toRect} from './canvas';

// Stacked translucent borders cost far less than a blur, and look the same at this size.
const SHADOW_WIDTHS = [2, 4, 6];
const SHADOW_COLOR = 'rgba(0, 0, 0, 0.04)';

// Paints the desk and the blank paper on `canvas`, which is clipped to `area`.
export default function paintPaper(
  canvas,
  area,
  {paper, deskColor, view, pixelRatio},
) {
  const paperBounds = [0, 0, paper.width, paper.height];
  if (containsBounds(paperBounds, moveBounds(area, inverse(view)))) {
    canvas.clear(Skia.Color(paper.paperColor));
    return;
  }
  const paperRect = toRect(paperBounds);
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(deskColor));
  paint.setColor(Skia.Color(SHADOW_COLOR));
  paint.setStyle(PaintStyle.Stroke);
  movedBy(canvas, compose(translate(0, pixelRatio), view), () =>
    SHADOW_WIDTHS.forEach((width) => {
      paint.setStrokeWidth((width * pixelRatio) / scaleOf(view));
      canvas.drawRect(paperRect, paint);
    }),
  );
  paint.setColor(Skia.Color(paper.paperColor));
  paint.setStyle(PaintStyle.Fill);
  movedBy(canvas, view, () => canvas.drawRect(paperRect, paint));
  paint.dispose();
}
