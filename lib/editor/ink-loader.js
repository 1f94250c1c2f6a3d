import {applyPatch} from '../scene/patch';

const BUDGET_BYTES = 48 * 2 ** 20;
const BYTES_PER_RECORD = 400;

const bytesOf = (strokes) =>
  strokes.reduce(
    (sum, {points}) => sum + points.byteLength + BYTES_PER_RECORD,
    0,
  );

// Brings drawings' strokes into the open scene, and lets the longest unused go.
export default function createInkLoader(projectStore, store) {
  const loading = new Map();
  // The size of each drawing, the longest unused first.
  const used = new Map();

  const setStrokes = (strokes) =>
    store.setState(({scene}) => ({scene: applyPatch(scene, {strokes})}));

  // Storage can give back only what it has been given.
  function unload(drawingIds) {
    if (drawingIds.length === 0 || !store.getState().isSaved) return;
    drawingIds.forEach((id) => used.delete(id));
    setStrokes(Object.fromEntries(drawingIds.map((id) => [id, null])));
  }

  function overBudget(wanted) {
    let excess = -BUDGET_BYTES;
    for (const bytes of used.values()) excess += bytes;
    const drawingIds = [];
    for (const [id, bytes] of used) {
      if (excess <= 0 || wanted.includes(id)) break;
      drawingIds.push(id);
      excess -= bytes;
    }
    return drawingIds;
  }

  function markUsed(id, bytes = used.get(id) ?? 0) {
    used.delete(id);
    used.set(id, bytes);
  }

  async function fetchStrokes(id) {
    try {
      const strokes = await projectStore.loadStrokes(id);
      const {scene} = store.getState();
      if (scene.drawings[id] && !scene.strokes[id]) {
        markUsed(id, bytesOf(strokes));
        setStrokes({[id]: strokes});
      }
    } finally {
      loading.delete(id);
    }
  }

  return {
    async load(drawingIds) {
      drawingIds.forEach((id) => markUsed(id));
      const {strokes} = store.getState().scene;
      const missing = drawingIds.filter((id) => !strokes[id]);
      if (missing.length === 0) return;
      for (const id of missing) {
        if (!loading.has(id)) loading.set(id, fetchStrokes(id));
      }
      await Promise.all(missing.map((id) => loading.get(id)));
      unload(overBudget(drawingIds));
    },

    // For one pass over a scene: gives the newest strokes and keeps nothing.
    read: async (drawingId) =>
      store.getState().scene.strokes[drawingId] ??
      projectStore.loadStrokes(drawingId),

    unloadAll: () => unload(Object.keys(store.getState().scene.strokes)),
  };
}
