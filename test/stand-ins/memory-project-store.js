import {applyPatch} from '../../lib/scene/patch';
import {StorageFull} from '../../lib/services/errors';

// A ProjectStore in memory. While `isFull` is set, it refuses writes as a full disk does.
export default function createMemoryProjectStore() {
  const scenes = new Map();
  const strokes = new Map();

  function write(scene, changedStrokes) {
    const referred = [
      ...Object.values(scene.drawings).map(
        ({levelId}) => scene.levels[levelId],
      ),
      ...[
        ...Object.values(scene.columns).flat(),
        ...Object.values(changedStrokes).filter(Boolean),
      ].map(({drawingId}) => scene.drawings[drawingId]),
    ];
    if (!referred.every(Boolean))
      throw new Error('A record refers to one that is missing.');
    scenes.set(scene.project.id, {...scene, strokes: {}});
    for (const [id, stroke] of Object.entries(changedStrokes)) {
      if (stroke) strokes.set(id, stroke);
      else strokes.delete(id);
    }
  }

  const store = {
    isFull: false,

    listProjects: async () => [...scenes.values()].map(({project}) => project),

    loadProject: async (id) => scenes.get(id) ?? null,

    loadStrokes: async (drawingId) =>
      [...strokes.values()]
        .filter((stroke) => stroke.drawingId === drawingId)
        .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),

    async saveProject(scene, fill) {
      const ink = {};
      await fill?.(async (list) =>
        list.forEach((stroke) => Object.assign(ink, {[stroke.id]: stroke})),
      );
      if (store.isFull) throw new StorageFull();
      write(scene, ink);
    },

    async saveBatch({strokes: changedStrokes = {}, ...patch}) {
      if (store.isFull) throw new StorageFull();
      write(applyPatch(scenes.get(patch.project.id), patch), changedStrokes);
    },

    async deleteProject(id) {
      const drawings = scenes.get(id)?.drawings ?? {};
      for (const stroke of strokes.values()) {
        if (drawings[stroke.drawingId]) strokes.delete(stroke.id);
      }
      scenes.delete(id);
    },
  };
  return store;
}
