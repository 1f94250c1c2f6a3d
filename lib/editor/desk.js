import ghostsUnder from '../scene/light-table';
import {drawingIn} from '../scene/queries';

// Derives what the tools and the renderer need from the editor's state:
//   drawing, ghosts   the current drawing or null, and the ghosts under it
//   inReach           those drawings, topmost first
//   loose, held       the off-peg ones among them, and the selected one or null
export default function getDesk(state, settings) {
  const {scene, cell, loop, heldDrawingId, passingFrame = null} = state;
  const counts = settings.lightTable
    ? {before: settings.onionBefore, after: settings.onionAfter}
    : {before: 0, after: 0};
  const drawing = drawingIn(scene, cell);
  const ghosts =
    passingFrame === null ? ghostsUnder(scene, cell, counts, loop) : [];
  const inReach = [drawing, ...ghosts.map((ghost) => ghost.drawing)].filter(
    Boolean,
  );
  const loose = inReach.filter(({offPeg}) => offPeg);
  const held = loose.find(({id}) => id === heldDrawingId) ?? loose[0] ?? null;
  return {scene, cell, settings, drawing, ghosts, inReach, loose, held};
}
