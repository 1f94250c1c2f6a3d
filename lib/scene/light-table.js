import {indexFrom, lastFrameOf, sliceColumn} from './column';
import {drawingIn} from './queries';

// The exposures on each side of a cell, nearest first. Inside a loop they wrap round.
function exposuresAround(scene, {levelId, frame}, loop = null) {
  const isLooped = loop !== null && loop.from <= frame && frame <= loop.to;
  const {from, to} = isLooped ? loop : {from: 1, to: scene.project.frameCount};
  const column = sliceColumn(scene.columns[levelId], from, to);
  const index = indexFrom(column, frame);
  const earlier = column.slice(0, index);
  const later = column.slice(column[index]?.frame <= frame ? index + 1 : index);
  return isLooped
    ? {before: [...later, ...earlier].reverse(), after: [...later, ...earlier]}
    : {before: earlier.reverse(), after: later};
}

function sideOf(column, frame, drawingId) {
  const gapTo = (exposure) =>
    Math.max(exposure.frame - frame, frame - lastFrameOf(exposure));
  const [nearest] = column
    .filter((exposure) => exposure.drawingId === drawingId)
    .sort((a, b) => gapTo(a) - gapTo(b));
  return nearest?.frame > frame ? 'after' : 'before';
}

// The drawings that show through under a cell, nearest first, as {drawing, side, depth}.
// `counts` says how many to each side. A drawing off its pegs always shows, to be traced.
export default function ghostsUnder(scene, cell, counts, loop) {
  const current = drawingIn(scene, cell);
  const around = exposuresAround(scene, cell, loop);
  const neighbours = ['before', 'after'].flatMap((side) =>
    [...new Set(around[side].map(({drawingId}) => drawingId))]
      .filter((id) => id !== current?.id)
      .slice(0, counts[side])
      .map((id, depth) => ({drawing: scene.drawings[id], side, depth})),
  );
  const traced = Object.values(scene.drawings)
    .filter(({levelId, offPeg}) => offPeg && levelId === cell.levelId)
    .filter((drawing) => drawing !== current)
    .map((drawing) => ({
      drawing,
      side: sideOf(scene.columns[cell.levelId], cell.frame, drawing.id),
      depth: 0,
    }));
  return [...neighbours, ...traced]
    .sort((a, b) => a.depth - b.depth)
    .filter(
      (ghost, index, all) =>
        all.findIndex(({drawing}) => drawing === ghost.drawing) === index,
    );
}
