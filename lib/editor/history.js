const MOST_STEPS = 200;

// A step is {kind, before, after, cell}: the patches that undo and redo it, and where it was made.
export default function createHistory() {
  const done = [];
  const undone = [];

  function move(from, to) {
    const step = from.pop();
    if (step) to.push(step);
    return step;
  }

  return {
    record(step) {
      undone.length = 0;
      if (done.push(step) > MOST_STEPS) done.shift();
    },
    back: () => move(done, undone),
    forward: () => move(undone, done),
    reach: () => ({canUndo: done.length > 0, canRedo: undone.length > 0}),
  };
}
