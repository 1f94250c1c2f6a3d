import {Skia} from '@shopify/react-native-skia';
import {compose} from 'transformation-matrix';

import {moveBounds, NOWHERE, overlaps, unite} from '../ink/bounds';
import {fadedTo, movedBy, pixelsOf} from './canvas';

// The layer for the line under the pen, used as a plate is.
export default function createWetLayer({size, view}) {
  const paint = Skia.Paint();
  let shown = null;
  // The line's stretches as paths, the tail last.
  const stretches = [];

  const toCanvas = () => compose(view, shown.matrix);

  const pathOf = ({outline, bounds}) => ({
    path: Skia.Path.MakeFromCmds(outline),
    pixels: pixelsOf(moveBounds(bounds, toCanvas()), size),
  });

  function show(wetInk = null) {
    const dropped = stretches.splice(wetInk === shown ? -1 : 0);
    dropped.forEach(({path}) => path.dispose());
    shown = wetInk;
    const keptCount = stretches.length;
    if (wetInk) {
      const {settled, tail} = wetInk.line.outline();
      stretches.push(...[...settled.slice(keptCount), tail].map(pathOf));
      paint.setColor(Skia.Color(wetInk.brush.color));
    }
    return [...dropped, ...stretches.slice(keptCount)]
      .map(({pixels}) => pixels)
      .reduce(unite, NOWHERE);
  }

  return {
    show,

    layOn(canvas, area) {
      const paintStretches = () =>
        stretches
          .filter(({pixels}) => overlaps(pixels, area))
          .forEach(({path}) => canvas.drawPath(path, paint));
      fadedTo(canvas, shown.brush.opacity, () =>
        movedBy(canvas, toCanvas(), paintStretches),
      );
    },

    dispose() {
      show(null);
      paint.dispose();
    },
  };
}
