import {ghostsUnder} from '../scene/light-table';
import {drawingIn} from '../scene/queries';

// What lies in front of the animator: all that a tool needs to know, and what the paper shows.
export default function deskOf({scene, cell, loop, heldDrawingId}, settings) {
  const counts = settings.lightTable
    ? {before: settings.onionBefore, after: settings.onionAfter}
    : {before: 0, after: 0};
  const drawing = drawingIn(scene, cell);
  const ghosts = ghostsUnder(scene, cell, counts, loop);
  // The top sheet first.
  const inReach = [drawing, ...ghosts.map((ghost) => ghost.drawing)].filter(
    Boolean,
  );
  const loose = inReach.filter(({offPeg}) => offPeg);
  const held = loose.find(({id}) => id === heldDrawingId) ?? loose[0] ?? null;
  return {scene, cell, settings, drawing, ghosts, inReach, loose, held};
}
