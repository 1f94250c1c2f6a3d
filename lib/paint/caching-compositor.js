import {BlendMode, Skia} from '@shopify/react-native-skia';

import {NOWHERE, unite} from '../ink/bounds';
import {clippedTo, hasPixels, toRect} from './canvas';
import createCompositor from './compositor';
import {createFrameCache, getFrameKey} from './frame-cache';

const isPreview = (layers) =>
  layers.some(({wetInk, transform}) => wetInk || transform);

// A compositor that caches each frame when it moves to another, so that
// flipping and playback only copy pixels.
export default function createCachingCompositor(options) {
  const {surface, paintBackground} = options;
  const canvas = surface.getCanvas();
  const compositor = createCompositor(options);
  const cache = createFrameCache();
  const copyPaint = Skia.Paint();
  copyPaint.setBlendMode(BlendMode.Src);
  // What `surface` holds: {layers, inkBounds, runId, cacheEntry}.
  let current = null;

  function cacheCurrentFrame() {
    const {layers, inkBounds, cacheEntry} = current;
    if (cacheEntry || isPreview(layers) || !hasPixels(inkBounds)) return;
    cache.add(current, () => surface.makeImageSnapshot(toRect(inkBounds)));
  }

  function drawCachedFrame(cacheEntry) {
    if (cacheEntry === current.cacheEntry) return NOWHERE;
    const {layers, inkBounds, runId, image} = cacheEntry;
    const damage = unite(current.inkBounds, inkBounds);
    clippedTo(canvas, damage, () => paintBackground(canvas, damage));
    canvas.drawImage(image, inkBounds[0], inkBounds[1], copyPaint);
    compositor.invalidate(damage);
    current = {layers, inkBounds, runId, cacheEntry};
    return damage;
  }

  function compositeFrame(layers, runId) {
    const damage = compositor.render(layers);
    current = {layers, inkBounds: compositor.getInkBounds(), runId};
    return damage;
  }

  return {
    // `runId` is constant for one playback or flip.
    // Returns the bounds of the pixels that changed.
    render(layers, runId) {
      const isNewFrame =
        current && getFrameKey(current.layers) !== getFrameKey(layers);
      if (isNewFrame) cacheCurrentFrame();
      const canUseCache =
        (isNewFrame || current?.cacheEntry) && !isPreview(layers);
      const cacheEntry = canUseCache && cache.get(layers, runId);
      return cacheEntry
        ? drawCachedFrame(cacheEntry)
        : compositeFrame(layers, runId);
    },

    // Updates the layers behind a cached frame, so that pen-down need not wait for them.
    prepareLayers() {
      if (current?.cacheEntry) compositeFrame(current.layers, current.runId);
    },

    dispose() {
      [compositor, cache, copyPaint].forEach((part) => part.dispose());
    },
  };
}
