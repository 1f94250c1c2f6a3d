import {applyToPoint} from 'transformation-matrix';

import {rotationOf, scaleOf} from '../../lib/ink/placement';
import {PRESSURE} from '../../lib/ink/samples';
import {requireInk} from '../../lib/scene/queries';
import createEditorDriver from '../support/editor-driver';
import {createLinePath, readChannel} from '../support/samples';
import {cellAt, sceneWith} from '../support/scenes';

jest.useFakeTimers();

const X = 0;

let driver;

beforeEach(async () => {
  driver = await createEditorDriver({fingerDraws: true, hasMetStylus: true});
});

function drawStrokes(strokeCount) {
  for (let y = 0; y < strokeCount; y++) {
    driver.applyTool('pen', createLinePath([0, y], [50, y]));
  }
}

function tapFingers(fingerCount, duration = 0) {
  const fingers = Array.from({length: fingerCount}, (_, index) =>
    driver.pressPointer('finger', [300 + 60 * index, 300]),
  );
  driver.advanceTime(duration);
  fingers.forEach((finger) => finger.release());
}

// The fingers start at (300, 300) and (400, 300).
function pinchTo(firstEnd, secondEnd) {
  const first = driver.pressPointer('finger', [300, 300]);
  const second = driver.pressPointer('finger', [400, 300]);
  first.move(firstEnd);
  second.move(secondEnd);
  first.release();
  second.release();
}

function dragFinger() {
  const finger = driver.pressPointer('finger', [100, 100]);
  finger.move([160, 100]);
  finger.release();
}

describe('a tap', () => {
  beforeEach(() => drawStrokes(5));

  test('of two fingers undoes, once per tap', () => {
    [2, 2, 2, 2].forEach((fingerCount) => tapFingers(fingerCount));
    expect(driver.getStrokes()).toHaveLength(1);
  });

  test('of three fingers redoes', () => {
    driver.editor.undo();
    tapFingers(3);
    expect(driver.getStrokes()).toHaveLength(5);
  });

  test('does nothing if only the pen view reports a rejected palm', () => {
    const finger = driver.pressPointer('finger', [300, 300]);
    const {id} = driver.pressPointer('finger', [360, 300]);
    driver.input.touches.up([{id}], 0);
    driver.input.onPen({
      phase: 'cancel',
      pointerId: id,
      device: 'finger',
      samples: [],
    });
    finger.release();
    expect(driver.getStrokes()).toHaveLength(5);
  });

  test.each([
    [4, 0],
    [2, 1000],
  ])('of %i fingers for %i ms does nothing', (fingerCount, duration) => {
    tapFingers(fingerCount, duration);
    expect(driver.getStrokes()).toHaveLength(5);
  });
});

describe('a pinch', () => {
  test('leaves the scene unchanged', () => {
    drawStrokes(3);
    const {scene} = driver.getState();
    pinchTo([285, 300], [415, 300]);
    expect(driver.getState().scene).toBe(scene);
  });

  test('keeps the paper under the fingers', () => {
    pinchTo([500, 200], [600, 300]);
    const [x, y] = applyToPoint(driver.getView(), [400, 300]);
    expect(x).toBeCloseTo(600);
    expect(y).toBeCloseTo(300);
  });

  test('changes where later ink is stored', () => {
    pinchTo([500, 200], [600, 300]);
    driver.applyTool('pen', [[500, 200]]);
    const [x, y] = driver.getStrokes()[0].points;
    expect([x, y]).toEqual([300, 300]);
  });

  test.each([
    [130, 1.3],
    [5000, 16],
    [1, 0.1],
    [0, 0.1],
  ])('from 100 to %i points gives zoom %d', (span, expectedZoom) => {
    pinchTo([300, 300], [300 + span, 300]);
    expect(scaleOf(driver.getView())).toBeCloseTo(expectedZoom);
  });

  test('gives a view that follows the centre of a resized screen', () => {
    pinchTo([320, 300], [420, 300]);
    driver.editor.disc.setRoom(
      driver.getState().scene.project,
      [0, 0, 1920, 680],
    );
    expect(driver.getView().f).toBeCloseTo(-200);
  });

  test('snaps rotation to a right angle', () => {
    pinchTo([300, 300], [305, 400]);
    expect(rotationOf(driver.getView())).toBeCloseTo(Math.PI / 2, 8);
  });
});

describe('fingerDraws', () => {
  test('on: one finger draws', () => {
    dragFinger();
    expect(driver.getStrokes()).toHaveLength(1);
  });

  test('off: one finger pans', () => {
    driver.settings.setState({fingerDraws: false});
    dragFinger();
    expect(driver.getView().e).toBe(60);
    expect(driver.getDrawing()).toBeNull();
  });

  test('is turned off, with a notice, by the first stylus contact', () => {
    driver.settings.setState({hasMetStylus: false});
    drawStrokes(1);
    expect(driver.settings.getState().fingerDraws).toBe(false);
    expect(driver.getState().notice.text).toMatch(/^Stylus found/);
  });

  test('is unchanged by later stylus contacts', () => {
    drawStrokes(1);
    expect(driver.settings.getState().fingerDraws).toBe(true);
  });
});

describe.each([true, false])('a palm, with fingerDraws %s,', (fingerDraws) => {
  beforeEach(() => driver.settings.setState({fingerDraws}));

  test.each([1, 2])('of %i contacts before the pen has no effect', (count) => {
    const view = driver.getView();
    const contacts = Array.from({length: count}, (_, index) =>
      driver.pressPointer('finger', [900, 700 + 30 * index]),
    );
    contacts[0].move([930, 700]);
    const pen = driver.pressPointer('pen', [100, 100]);
    contacts.push(driver.pressPointer('finger', [800, 700]));
    pen.move([200, 100]);
    pen.release();
    contacts.forEach((contact) => contact.move([990, 750]));
    contacts.forEach((contact) => contact.release());

    const strokes = driver.getStrokes();
    expect(strokes.map((stroke) => readChannel(stroke, X))).toEqual([
      [100, 200],
    ]);
    expect(driver.getView()).toBe(view);
  });

  test('that the system cancels has no effect', () => {
    const view = driver.getView();
    const palm = driver.pressPointer('finger', [900, 700]);
    palm.move([950, 700]);
    palm.cancel();
    expect(driver.getDrawing()).toBeNull();
    expect(driver.getView()).toBe(view);
  });
});

describe('while an edit waits for strokes to load', () => {
  let queueEdit;

  beforeEach(async () => {
    const scene = sceneWith('1', '1');
    const [firstId, unloadedId] = Object.keys(scene.drawings);
    driver = await createEditorDriver({
      scene: {...scene, strokes: {[firstId]: []}},
    });
    driver.editor.goTo(cellAt(scene, 1));
    drawStrokes(1);
    queueEdit = () =>
      driver.editor.edit('load', (current) =>
        requireInk(current, [unloadedId]),
      );
  });

  test.each(['gum', 'hardEraser', 'peg'])('the %s does not start', (tool) => {
    queueEdit();
    driver.editor.pickTool(tool);
    driver.pressPointer('pen', [25, 0]);
    expect(driver.editor.draft.getState()).toEqual({});
  });

  test('a pen stroke is kept', async () => {
    queueEdit();
    drawStrokes(1);
    await jest.advanceTimersByTimeAsync(0);
    expect(driver.getStrokes()).toHaveLength(2);
  });
});

describe('the pen', () => {
  test('keeps its stroke when the system cancels the contact', () => {
    const pen = driver.pressPointer('pen', [10, 10]);
    pen.move([50, 10]);
    pen.cancel();
    expect(driver.getStrokes()).toHaveLength(1);
  });

  test('creates no drawing from a non-finite contact', () => {
    driver.applyTool('pen', [[NaN, 10]]);
    expect(driver.getDrawing()).toBeNull();
  });

  test.each([
    [Infinity, 10, 1],
    [20, 10, NaN],
    [1e30, 0, 1],
  ])('drops the sample (%d, %d, %d)', (x, y, pressure) => {
    const pen = driver.pressPointer('pen', [10, 10]);
    pen.move([x, y, pressure], [30, 10]);
    pen.release();
    expect(readChannel(driver.getStrokes()[0], X)).toEqual([10, 30]);
  });

  test('clamps pressure to [0, 1]', () => {
    driver.applyTool('pen', createLinePath([10, 10, -1], [30, 10, 7], 2));
    expect(readChannel(driver.getStrokes()[0], PRESSURE)).toEqual([0, 1]);
  });

  test('replaces an estimated pressure with its correction', () => {
    const pen = driver.pressPointer('pen', [10, 10, 0.25]);
    pen.move([20, 10, 0.25], [30, 10, 0.25]);
    const samples = [20, 10, 0.75, 8];
    driver.input.onPen({phase: 'correct', pointerId: pen.id, samples});
    pen.release();
    const pressures = readChannel(driver.getStrokes()[0], PRESSURE);
    expect(pressures).toEqual([0.25, 0.75, 0.25]);
  });

  test.each([
    ['goTo', (editor) => editor.goTo({frame: 9})],
    ['undo', (editor) => editor.undo()],
  ])('blocks %s while it is down', (_, runCommand) => {
    drawStrokes(1);
    const pen = driver.pressPointer('pen', [10, 10]);
    runCommand(driver.editor);
    pen.release();
    expect(driver.getStrokes()).toHaveLength(2);
  });

  test.each([
    ['mirror', ({disc}) => disc.mirror()],
    ['a resize', ({disc}) => disc.setRoom({width: 1, height: 1}, [0, 0, 9, 9])],
  ])('is not displaced by %s while it is down', (_, changeView) => {
    const pen = driver.pressPointer('pen', [100, 100]);
    changeView(driver.editor);
    pen.move([120, 100]);
    pen.release();
    expect(readChannel(driver.getStrokes()[0], X)).toEqual([100, 120]);
  });

  test('blocks a flip while it is down', () => {
    driver.pressPointer('pen', [100, 100]);
    driver.editor.flipTo(2);
    expect(driver.getState().passingFrame).toBeNull();
  });

  test('ends a flip and draws on the working frame', () => {
    driver.editor.flipTo(2);
    drawStrokes(1);
    expect(driver.getState().passingFrame).toBeNull();
    expect(driver.getStrokes()).toHaveLength(1);
  });

  test('does not erase the working drawing during a flip', () => {
    drawStrokes(1);
    const strokes = driver.getStrokes();
    driver.editor.flipTo(2);
    driver.applyTool('hardEraser', [[25, 0]]);
    expect(driver.getStrokes()).toBe(strokes);
  });

  test('applies the gum with its eraser end', () => {
    drawStrokes(1);
    driver.pressPointer('eraser', [25, 0]).release();
    expect(driver.renderFrame().getAlpha(25, 0)).toBeCloseTo(0.5, 1);
  });

  test('stops playback without drawing', () => {
    driver.editor.play();
    drawStrokes(1);
    expect(driver.getState().isPlaying).toBe(false);
    expect(driver.getDrawing()).toBeNull();
  });
});
