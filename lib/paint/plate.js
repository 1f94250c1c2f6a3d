import {intersect, NOWHERE, unite} from '../ink/bounds';
import {compareStrokes} from '../scene/patch';
import {CLEAR, clippedTo, hasPixels, pixelsOf, toRect} from './canvas';
import {areSameCels, boundsOfCel, liesAlike} from './cels';

// What must be painted again when one cel takes the place of another.
function differenceOf(was, now) {
  if (!was || !now || !liesAlike(was, now)) return [was, now].filter(Boolean);
  if (was.strokes === now.strokes) return [];
  const {gone, added, isOnTop} = compareStrokes(was.strokes, now.strokes);
  return [{...now, strokes: [...gone, ...added], isOnTop}];
}

// A clear plate with some cels painted on it. Given others, it repaints only where they differ.
export default function createPlate({surfaces, painter, size, view}) {
  let surface = null;
  let shown = [];
  let inked = NOWHERE;

  const pixelsOfCels = (cels) =>
    pixelsOf(
      cels.map((cel) => boundsOfCel(cel, view)).reduce(unite, NOWHERE),
      size,
    );

  function paint(cels, area, {over}) {
    surface ??= surfaces.make(size.width, size.height);
    const canvas = surface.getCanvas();
    if (!over) clippedTo(canvas, area, () => canvas.clear(CLEAR));
    cels.forEach((cel) => painter.paintCel(canvas, cel, view, area));
  }

  return {
    inked: () => inked,

    // Returns the pixels that changed.
    show(cels) {
      if (areSameCels(shown, cels)) return NOWHERE;
      const changes = Array.from(
        {length: Math.max(shown.length, cels.length)},
        (_, index) => differenceOf(shown[index], cels[index]),
      ).flat();
      const damage = pixelsOfCels(changes);
      const isNewInkOnTop = changes.every(
        ({isOnTop, drawing, opacity}) =>
          isOnTop && opacity === 1 && drawing === cels.at(-1).drawing,
      );
      if (hasPixels(damage)) {
        paint(isNewInkOnTop ? changes : cels, damage, {over: isNewInkOnTop});
        inked = isNewInkOnTop ? unite(inked, damage) : pixelsOfCels(cels);
      }
      shown = cels;
      return damage;
    },

    layOn(canvas, area) {
      const part = intersect(area, inked);
      if (!hasPixels(part)) return;
      const image = surface.makeImageSnapshot(toRect(part));
      canvas.drawImage(image, part[0], part[1]);
      image.dispose();
    },

    dispose: () => surface?.dispose(),
  };
}
