import {applyPatch} from '../scene/patch';
import {countFramesOf, getDrawingName} from '../scene/queries';
import {isValidStroke} from '../scene/stroke-validation';
import {UNREADABLE} from '../scene/unreadable-ink';
import {StorageCorrupt} from '../services/errors';

const CACHE_LIMIT_BYTES = 48 * 2 ** 20;
const STROKE_OVERHEAD_BYTES = 400;

const byteSizes = new WeakMap();

function getByteSize(strokes = []) {
  if (!byteSizes.has(strokes)) {
    const byteSize = strokes.reduce(
      (sum, {points}) => sum + points.byteLength + STROKE_OVERHEAD_BYTES,
      0,
    );
    byteSizes.set(strokes, byteSize);
  }
  return byteSizes.get(strokes);
}

// Loads strokes into `store`'s scene by drawing, and evicts the least recently used.
export default function createInkLoader(projectStore, store, showNotice) {
  const pendingLoads = new Map();
  // In insertion order: least recently used first.
  const usedIds = new Set();

  const getScene = () => store.getState().scene;

  const setStrokes = (strokes) =>
    store.setState({scene: applyPatch(getScene(), {strokes})});

  // Does nothing while there are unsaved edits, since memory has the only copy.
  function evictDrawings(drawingIds) {
    if (drawingIds.length === 0 || !store.getState().isSaved) return;
    drawingIds.forEach((id) => usedIds.delete(id));
    setStrokes(Object.fromEntries(drawingIds.map((id) => [id, null])));
  }

  function trimCache(requiredIds) {
    const {strokes} = getScene();
    let totalBytes = 0;
    for (const id of usedIds) totalBytes += getByteSize(strokes[id]);
    const evictedIds = [];
    for (const id of usedIds) {
      if (totalBytes <= CACHE_LIMIT_BYTES || requiredIds.includes(id)) break;
      evictedIds.push(id);
      totalBytes -= getByteSize(strokes[id]);
    }
    evictDrawings(evictedIds);
  }

  // Omits invalid strokes from the result, and leaves their rows untouched.
  async function fetchStrokes(drawingId) {
    const name = getDrawingName(getScene(), getScene().drawings[drawingId]);
    const strokes = await projectStore.loadStrokes(drawingId).catch((cause) => {
      const message =
        cause instanceof StorageCorrupt
          ? `${name} is damaged. Clear it from the X-Sheet to carry on without it.`
          : `${name} could not be read. ${cause.message}`;
      throw new Error(message, {cause});
    });
    const validStrokes = strokes.filter(isValidStroke);
    if (validStrokes.length < strokes.length) {
      showNotice(`${name} has damaged lines, which are left out.`);
    }
    return validStrokes;
  }

  async function loadDrawing(drawingId) {
    const strokes = await fetchStrokes(drawingId).catch((error) => {
      showNotice(error.message);
      return UNREADABLE;
    });
    pendingLoads.delete(drawingId);
    // An undo during the fetch may have set newer strokes or removed the drawing.
    const scene = getScene();
    if (scene.drawings[drawingId] && !scene.strokes[drawingId]) {
      setStrokes({[drawingId]: strokes});
    }
  }

  return {
    // Never rejects: a drawing that fails to load becomes UNREADABLE.
    async loadDrawings(drawingIds) {
      for (const id of drawingIds) {
        usedIds.delete(id);
        usedIds.add(id);
      }
      const {drawings, strokes} = getScene();
      const missingIds = drawingIds.filter(
        (id) => drawings[id] && !strokes[id],
      );
      if (missingIds.length === 0) return;
      for (const id of missingIds) {
        if (!pendingLoads.has(id)) pendingLoads.set(id, loadDrawing(id));
      }
      await Promise.all(missingIds.map((id) => pendingLoads.get(id)));
      trimCache(drawingIds);
    },

    // Resolves the current strokes, unsaved edits included, without caching them.
    // Rejects on a failed read, so that no copy or export silently lacks a drawing.
    async readStrokes(drawingId) {
      const scene = getScene();
      const strokes = scene.strokes[drawingId];
      if (strokes && strokes !== UNREADABLE) return strokes;
      try {
        return await fetchStrokes(drawingId);
      } catch (error) {
        // A corrupt drawing that no frame shows must not block backups forever.
        const isSkippable =
          error.cause instanceof StorageCorrupt &&
          countFramesOf(scene, scene.drawings[drawingId]) === 0;
        if (isSkippable) return [];
        throw error;
      }
    },

    evictAll: () => evictDrawings(Object.keys(getScene().strokes)),
  };
}
