import {Skia} from '@shopify/react-native-skia';
import {compose} from 'transformation-matrix';

import {moveBounds, NOWHERE, overlaps, unite} from '../ink/bounds';
import {fadedTo, movedBy, pixelsOf} from './canvas';

// The layer for the stroke in progress. It caches paths, not pixels.
export default function createWetLayer({size, view}) {
  const paint = Skia.Paint();
  let currentInk = null;
  // One {path, pixelBounds} for each segment of the line, the tail last.
  const segments = [];

  const getMatrix = () => compose(view, currentInk.matrix);

  const createSegment = ({outline, bounds}) => ({
    path: Skia.Path.MakeFromCmds(outline),
    pixelBounds: pixelsOf(moveBounds(bounds, getMatrix()), size),
  });

  // Returns the bounds of the pixels that changed.
  function update(wetInk = null) {
    const removed = segments.splice(wetInk === currentInk ? -1 : 0);
    removed.forEach(({path}) => path.dispose());
    currentInk = wetInk;
    const keptCount = segments.length;
    if (wetInk) {
      const {finalSegments, tail} = wetInk.line.getSegments();
      const added = [...finalSegments.slice(keptCount), tail];
      segments.push(...added.map(createSegment));
      paint.setColor(Skia.Color(wetInk.brush.color));
    }
    return [...removed, ...segments.slice(keptCount)]
      .map(({pixelBounds}) => pixelBounds)
      .reduce(unite, NOWHERE);
  }

  return {
    update,

    drawTo(canvas, area) {
      const drawSegments = () =>
        segments
          .filter(({pixelBounds}) => overlaps(pixelBounds, area))
          .forEach(({path}) => canvas.drawPath(path, paint));
      fadedTo(canvas, currentInk.brush.opacity, () =>
        movedBy(canvas, getMatrix(), drawSegments),
      );
    },

    dispose() {
      update(null);
      paint.dispose();
    },
  };
}
