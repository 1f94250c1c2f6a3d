import Refusal from './refusal';

function refuseIfLocked({name, locked}) {
  if (locked) throw new Refusal(`Level ${name} is locked.`);
}

// For the tools, so that they refuse as the pen lands and not as it lifts.
export function refuseUnlessDrawable(level) {
  refuseIfLocked(level);
  if (!level.visible) throw new Refusal(`Level ${level.name} is hidden.`);
}

// A lock guards a level's cells, drawings and ink, but not its name or place.
export function refuseLockedChanges(scene, patch) {
  const drawingIds = Object.keys({...patch.drawings, ...patch.strokes});
  [
    ...Object.keys(patch.columns ?? {}),
    ...drawingIds.map((id) => scene.drawings[id]?.levelId),
  ]
    .flatMap((levelId) => scene.levels[levelId] ?? [])
    .forEach(refuseIfLocked);
}
