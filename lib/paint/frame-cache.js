import {areSameCels} from './cels';

const MAX_BYTES = 192 * 2 ** 20;

export const getFrameKey = (layers) =>
  layers.map(({cels}) => cels.map(({drawing}) => drawing.id)).join(' ');

const areSameLayers = (layers, otherLayers) =>
  layers.every(
    ({cels, opacity}, index) =>
      opacity === otherLayers[index].opacity &&
      areSameCels(cels, otherLayers[index].cels),
  );

// Images of composited frames. An entry is {layers, inkBounds, runId, image}.
export function createFrameCache() {
  // Least recently used first.
  const entries = new Map();
  let usedBytes = 0;

  function evict(key) {
    const entry = entries.get(key);
    if (!entry) return;
    entries.delete(key);
    usedBytes -= entry.byteCount;
    entry.image.dispose();
  }

  // Plain LRU would miss on every frame of a loop larger than the cache, so
  // entries are never evicted for another entry with the same `runId`.
  function reserveBytes(byteCount, runId) {
    for (const [key, entry] of entries) {
      if (usedBytes + byteCount <= MAX_BYTES || entry.runId === runId) break;
      evict(key);
    }
    return usedBytes + byteCount <= MAX_BYTES;
  }

  return {
    get(layers, runId) {
      const key = getFrameKey(layers);
      const entry = entries.get(key);
      if (!entry || !areSameLayers(entry.layers, layers)) return null;
      entry.runId = runId;
      entries.delete(key);
      entries.set(key, entry);
      return entry;
    },

    add({layers, inkBounds, runId}, createImage) {
      const key = getFrameKey(layers);
      const [left, top, right, bottom] = inkBounds;
      const byteCount = (right - left) * (bottom - top) * 4;
      evict(key);
      if (!reserveBytes(byteCount, runId)) return;
      const image = createImage();
      entries.set(key, {layers, inkBounds, runId, byteCount, image});
      usedBytes += byteCount;
    },

    dispose: () => [...entries.keys()].forEach(evict),
  };
}
