import {clamp} from '../ink/measure';
import {indexFrom, lastFrameOf} from '../scene/column';
import {flipStops} from '../scene/queries';

const POINTS_PER_DRAWING = 24;
const ROLL_MS = 125;

export function nearestStop(stops, frame) {
  const after = Math.min(indexFrom(stops, frame), stops.length - 1);
  const isBeforeNearer =
    after > 0 &&
    frame - lastFrameOf(stops[after - 1]) <= stops[after].frame - frame;
  return isBeforeNearer ? after - 1 : after;
}

export function stepDrawing(editor, flipThrough, way) {
  const {scene, cell} = editor.store.getState();
  const stops = flipStops(scene, cell.levelId, flipThrough);
  const stop =
    way > 0
      ? stops.find(({frame}) => frame > cell.frame)
      : stops[indexFrom(stops, cell.frame) - 1];
  if (stop) editor.goTo({frame: stop.frame});
}

// Lifts the stack of drawings, to roll through them and let them fall back.
export function startFlip(editor, flipThrough) {
  const {scene, cell} = editor.store.getState();
  const stops = flipStops(scene, cell.levelId, flipThrough);
  let index = nearestStop(stops, cell.frame);
  let draggedSteps = 0;
  let rolling = {way: 0};

  function turn(steps) {
    index = clamp(index + steps, 0, stops.length - 1);
    editor.flipTo(stops[index]?.frame ?? null);
  }

  turn(0);

  return {
    // `overEnd` is -1 or 1 while the finger is past an end of the strip, and else 0.
    dragTo(distance, overEnd) {
      const steps = Math.round(distance / POINTS_PER_DRAWING);
      if (steps !== draggedSteps) turn(steps - draggedSteps);
      draggedSteps = steps;
      if (overEnd === rolling.way) return;
      clearInterval(rolling.timer);
      rolling = {
        way: overEnd,
        timer: overEnd && setInterval(() => turn(overEnd), ROLL_MS),
      };
    },

    release() {
      clearInterval(rolling.timer);
      editor.stop();
    },
  };
}
