import {PaintStyle, Skia} from '@shopify/react-native-skia';
import {compose, translate} from 'transformation-matrix';

import {scaleOf} from '../ink/placement';
import {movedBy} from './canvas';

// A few faint rims cost far less than a blur, and look the same at this size.
const SHADOW_RIMS = [2, 4, 6];
const SHADOW_COLOR = 'rgba(0, 0, 0, 0.04)';

// The sheet of paper lying on the desk. `pixelRatio` is pixels to the point.
export default function paintPaper(
  canvas,
  {paper, deskColor, view, pixelRatio},
) {
  const sheet = {x: 0, y: 0, width: paper.width, height: paper.height};
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(deskColor));
  paint.setColor(Skia.Color(SHADOW_COLOR));
  paint.setStyle(PaintStyle.Stroke);
  movedBy(canvas, compose(translate(0, pixelRatio), view), () =>
    SHADOW_RIMS.forEach((rim) => {
      paint.setStrokeWidth((rim * pixelRatio) / scaleOf(view));
      canvas.drawRect(sheet, paint);
    }),
  );
  paint.setColor(Skia.Color(paper.paperColor));
  paint.setStyle(PaintStyle.Fill);
  movedBy(canvas, view, () => canvas.drawRect(sheet, paint));
  paint.dispose();
}
