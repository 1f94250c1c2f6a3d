import createPainter from '../../lib/paint/painter';
import makeRasterSurface from '../../lib/platform/browser/raster-surface';
import startPresenter from '../../lib/screens/paper/presenter';

// Starts the paper's render loop on a square bitmap. Like a SurfaceView, the
// bitmap receives only the pixels that the presenter reports as damaged.
export default function attachPresenter({editor, settings}, size) {
  const pixels = new Uint8ClampedArray(size * size * 4);
  const damageLog = [];
  const painter = createPainter({cacheBytes: 2 ** 20});

  function show(surface, damage) {
    const [left, top, right, bottom] = damage;
    for (let y = top; y < bottom; y++) {
      const start = 4 * (y * size + left);
      const end = 4 * (y * size + right);
      pixels.set(surface.pixels().subarray(start, end), start);
    }
    damageLog.push(damage);
  }

  const surfaceView = {show, setTransform() {}};
  const stopPresenter = startPresenter({
    editor,
    settings,
    painter,
    surfaces: {make: makeRasterSurface},
    screen: {surfaceView, width: size, height: size, pixelRatio: 1},
  });

  function dispose() {
    stopPresenter();
    painter.dispose();
  }

  return {pixels, damageLog, dispose};
}
