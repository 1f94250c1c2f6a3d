import {startFlip, stepDrawing} from '../../lib/editor/flip';
import createEditorDriver from '../support/editor-driver';
import {sceneWith} from '../support/scenes';

jest.useFakeTimers();

// `shownFrames` collects each value of `passingFrame`.
async function openColumn(column, frame = 1) {
  const {editor} = await createEditorDriver({scene: sceneWith(column)});
  const shownFrames = [];
  editor.goTo({frame});
  editor.store.subscribe(({passingFrame}, previous) => {
    if (passingFrame !== previous.passingFrame) shownFrames.push(passingFrame);
  });
  return {editor, shownFrames};
}

describe('startFlip', () => {
  test.each([
    ['keys', '1* 2 3 4* . 5 6*', [1, 4, 7]],
    ['all', '1* 1 2 . 3*', [1, 3, 5]],
    ['keys', '1 1 2 . 3', [1, 3, 5]],
  ])('through %s of "%s" shows frames %j', async (mode, column, expected) => {
    const {editor, shownFrames} = await openColumn(column, 2);
    const flip = startFlip(editor, mode);
    for (let distance = 0; distance < 200; distance += 5) {
      flip.dragTo(distance, 0);
    }
    expect(shownFrames).toEqual(expected);
  });

  test('returns to the working frame on release', async () => {
    const {editor} = await openColumn('1 2 3 4', 2);
    const flip = startFlip(editor, 'all');
    flip.dragTo(50, 0);
    flip.release();
    const state = editor.store.getState();
    expect(state).toMatchObject({passingFrame: null, cell: {frame: 2}});
  });

  test('starts on the nearest key', async () => {
    const {editor, shownFrames} = await openColumn('1* 2* 3* . . 4*', 5);
    startFlip(editor, 'keys');
    expect(shownFrames).toEqual([6]);
  });

  test('repeats while held past an end of the strip', async () => {
    const {editor, shownFrames} = await openColumn('1 2 3 4', 4);
    startFlip(editor, 'all').dragTo(-5, -1);
    jest.advanceTimersByTime(2000);
    expect(shownFrames).toEqual([4, 3, 2, 1]);
  });

  test('shows nothing on an empty level', async () => {
    const {editor, shownFrames} = await openColumn('.');
    startFlip(editor, 'all').dragTo(100, 0);
    expect(shownFrames).toEqual([]);
  });
});

test.each([
  [4, -1, 1],
  [1, -1, 1],
  [1, 1, 3],
  [3, 1, 6],
  [6, 1, 6],
])(
  'stepDrawing from frame %i by %i goes to %i',
  async (from, step, expected) => {
    const {editor} = await openColumn('1 1 2 2 . 3', from);
    stepDrawing(editor, 'all', step);
    expect(editor.store.getState().cell.frame).toBe(expected);
  },
);

describe('play', () => {
  function setDisplayInterval(interval) {
    jest
      .spyOn(global, 'requestAnimationFrame')
      .mockImplementation((callback) =>
        setTimeout(() => callback(Date.now()), interval),
      );
  }

  test('loops 48 frames in 2 s when each takes 60 ms to render', async () => {
    const {editor, shownFrames} = await openColumn('1');
    setDisplayInterval(60);
    editor.play();
    jest.advanceTimersByTime(60 + 2040);
    expect(shownFrames).toHaveLength(35);
    expect(shownFrames.slice(-2)).toEqual([48, 1]);
  });

  test('stays within the loop range', async () => {
    const {editor, shownFrames} = await openColumn('1');
    setDisplayInterval(10);
    editor.setLoop({from: 5, to: 7});
    editor.play();
    jest.advanceTimersByTime(250);
    expect(shownFrames).toEqual([5, 6, 7, 5, 6, 7]);
  });
});
