import {getDrawingName, requireInk} from './queries';
import Refusal from './refusal';

// Sentinel for a drawing whose strokes failed to load. It renders blank and is read-only.
export const UNREADABLE = [];

export function requireReadableInk(scene, drawingIds) {
  requireInk(scene, drawingIds);
  const unreadableId = drawingIds.find(
    (id) => scene.strokes[id] === UNREADABLE,
  );
  if (unreadableId) {
    const name = getDrawingName(scene, scene.drawings[unreadableId]);
    throw new Refusal(
      `${name} could not be read, so it cannot be changed or copied.`,
    );
  }
}

// Throws unless the strokes that `patch` replaces are loaded: saving and
// undoing it both depend on them.
export function requireReplacedInk(scene, patch) {
  const isAdded = (id) => !scene.drawings[id] && patch.drawings?.[id];
  const drawingIds = Object.keys(patch.strokes ?? {});
  requireReadableInk(
    scene,
    drawingIds.filter((id) => !isAdded(id)),
  );
}
