// A patch is the one way to change a scene, and has a scene's shape: each table
// maps keys to their new values, or to null, and `project` replaces the record.

const TABLES = ['levels', 'drawings', 'columns', 'strokes'];

const tablesOf = (patch) => TABLES.filter((table) => patch[table]);

export function applyPatch(scene, patch) {
  const next = {...scene, project: patch.project ?? scene.project};
  for (const table of tablesOf(patch)) {
    next[table] = {...scene[table], ...patch[table]};
    for (const [key, value] of Object.entries(patch[table])) {
      if (value === null) delete next[table][key];
    }
  }
  return next;
}

export function invertPatch(scene, patch) {
  const inverse = patch.project ? {project: scene.project} : {};
  for (const table of tablesOf(patch)) {
    inverse[table] = Object.fromEntries(
      Object.keys(patch[table]).map((key) => [key, scene[table][key] ?? null]),
    );
  }
  return inverse;
}

export function mergePatches(earlier, later) {
  const merged = {...earlier, ...later};
  for (const table of tablesOf(later)) {
    merged[table] = {...earlier[table], ...later[table]};
  }
  return merged;
}

// One patch from several edits, each of which sees the work of those before it.
export const chainEdits = (scene, edits) =>
  edits.reduce(
    (patch, edit) => mergePatches(patch, edit(applyPatch(scene, patch)) ?? {}),
    {},
  );

// Strokes are immutable, so two versions of a drawing share all that did not change.
export function compareStrokes(before, after) {
  let shared = 0;
  while (shared < before.length && before[shared] === after[shared]) shared++;
  const gone = new Set(before.slice(shared));
  const added = after.slice(shared).filter((stroke) => !gone.delete(stroke));
  return {gone: [...gone], added, isOnTop: shared === before.length};
}

// What storage must write for a patch: the same, but with single strokes by their own ids.
export function toBatch(patch, inverse) {
  const strokes = {};
  for (const [drawingId, after] of Object.entries(patch.strokes ?? {})) {
    const {gone, added} = compareStrokes(
      inverse.strokes[drawingId] ?? [],
      after ?? [],
    );
    for (const {id} of gone) strokes[id] = null;
    for (const stroke of added) strokes[stroke.id] = stroke;
  }
  return {...patch, strokes};
}
