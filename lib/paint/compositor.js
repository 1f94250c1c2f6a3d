import {NOWHERE, unite} from '../ink/bounds';
import {clippedTo, fadedTo, hasPixels} from './canvas';
import createRasterLayer from './raster-layer';
import createWetLayer from './wet-layer';

// Composites layers onto `surface` for one `view`, redrawing only damaged pixels.
// A layer is {cels, opacity, wetInk, dirtyAreas, transform}; each is cached on
// `getLayerSurface(index)`, which the caller owns.
export default function createCompositor({
  surface,
  getLayerSurface,
  painter,
  view,
  paintBackground,
}) {
  const size = {width: surface.width(), height: surface.height()};
  const canvas = surface.getCanvas();
  const rasterLayers = [];
  const opacities = [];
  const wetLayer = createWetLayer({size, view});
  let damage = [0, 0, size.width, size.height];

  function invalidate(area) {
    if (hasPixels(area)) damage = unite(damage, area);
  }

  function updateLayer(layer, index) {
    const getSurface = () => getLayerSurface(index);
    rasterLayers[index] ??= createRasterLayer({
      getSurface,
      painter,
      size,
      view,
    });
    invalidate(rasterLayers[index].update(layer));
    if (layer.opacity !== opacities[index]) {
      invalidate(rasterLayers[index].getInkBounds());
    }
    opacities[index] = layer.opacity;
  }

  function drawLayer({opacity = 1, wetInk}, index) {
    fadedTo(canvas, opacity, () => {
      rasterLayers[index].drawTo(canvas, damage);
      if (wetInk) wetLayer.drawTo(canvas, damage);
    });
  }

  return {
    invalidate,

    getInkBounds: () =>
      rasterLayers
        .map((layer) => layer.getInkBounds())
        .filter(hasPixels)
        .reduce(unite, NOWHERE),

    // `layers` is bottom first, and has the same length on every call.
    // Returns the bounds of the pixels that changed.
    render(layers) {
      layers.forEach(updateLayer);
      invalidate(wetLayer.update(layers.find(({wetInk}) => wetInk)?.wetInk));
      if (!hasPixels(damage)) return NOWHERE;
      clippedTo(canvas, damage, () => {
        paintBackground(canvas, damage);
        layers.forEach(drawLayer);
      });
      const renderedArea = damage;
      damage = NOWHERE;
      return renderedArea;
    },

    dispose: wetLayer.dispose,
  };
}
