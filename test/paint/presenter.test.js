import fc from 'fast-check';

import {SAMPLE_SIZE} from '../../lib/ink/samples';
import {byId} from '../../lib/scene/records';
import {strokeArbitrary} from '../support/arbitraries';
import {countDifferences} from '../support/bitmaps';
import createEditorDriver from '../support/editor-driver';
import attachPresenter from '../support/presenter';
import {createCirclePath, createLinePath} from '../support/samples';
import {cellAt, sceneWith} from '../support/scenes';

jest.useFakeTimers();

const PROPERTY_OPTIONS = {seed: 3, numRuns: 25, endOnFailure: true};

const renderNextFrame = () => jest.advanceTimersByTime(17);

const copyBitmap = ({pixels}) => ({pixels: pixels.slice()});

// Renders after every sample, and leaves the pen down.
function dragTool(driver, tool, path) {
  driver.editor.pickTool(tool);
  const pen = driver.pressPointer('pen', path[0]);
  for (const point of path) {
    pen.move(point);
    renderNextFrame();
  }
  return pen;
}

test('a stroke does not change at pen-up', async () => {
  async function checkStroke({points, baseWidth, smoothing, pressureCurve}) {
    const brush = {penSize: baseWidth, smoothing, pressureCurve};
    const driver = await createEditorDriver({...brush, penOpacity: 0.5});
    const screen = attachPresenter(driver, 200);
    const sendEvent = (phase, samples) => {
      driver.input.onPen({phase, pointerId: 1, device: 'pen', samples});
      renderNextFrame();
    };
    for (let offset = 0; offset < points.length; offset += SAMPLE_SIZE) {
      const [x, y, pressure, , time] = points.subarray(offset);
      sendEvent(offset === 0 ? 'down' : 'move', [x, y, pressure, time]);
    }
    const preview = copyBitmap(screen);
    sendEvent('up', []);
    expect(countDifferences(screen, preview)).toBe(0);
    screen.dispose();
  }
  const property = fc.asyncProperty(strokeArbitrary, checkStroke);
  await fc.assert(property, PROPERTY_OPTIONS);
});

describe.each(['gum', 'hardEraser'])('%s', (tool) => {
  let driver;
  let screen;

  beforeEach(async () => {
    driver = await createEditorDriver();
    driver.applyTool('pen', createLinePath([10, 10], [390, 390], 200));
    screen = attachPresenter(driver, 400);
  });

  afterEach(() => screen.dispose());

  test('previews its result before pen-up', () => {
    const readCentreline = () =>
      Array.from({length: 400}, (_, xy) => screen.pixels[4 * (xy * 400 + xy)]);
    const pen = dragTool(driver, tool, createLinePath([250, 150], [150, 250]));
    const previewReds = readCentreline();
    pen.release();
    renderNextFrame();
    const errors = readCentreline().map((red, index) =>
      Math.abs(red - previewReds[index]),
    );
    expect(previewReds[200]).toBeGreaterThan(128);
    expect(Math.max(...errors)).toBeLessThan(8);
  });

  test('redraws only the area near its path', () => {
    dragTool(driver, tool, createLinePath([100, 100], [140, 140]));
    const [left, , right] = screen.damageLog.at(-1);
    expect(right - left).toBeLessThan(130);
  });
});

test.each([
  ['drawing', [[20, 20]]],
  ['lassoed part', createCirclePath([20, 20], 18)],
])(
  'the drag preview of a large %s equals its result',
  async (_, selectionPath) => {
    const driver = await createEditorDriver();
    for (let index = 0; index < 150; index++) {
      driver.applyTool('pen', [[20, index % 2 ? 20 : 80]]);
    }
    driver.applyTool('peg', selectionPath);
    const screen = attachPresenter(driver, 100);
    const pen = dragTool(driver, 'peg', createLinePath([20, 20], [70, 20], 6));
    const preview = copyBitmap(screen);
    pen.release();
    renderNextFrame();
    expect(driver.getDrawing().offX).toBe(50);
    expect(countDifferences(screen, preview)).toBe(0);
    screen.dispose();
  },
);

test('a cut that reshapes a smoothed stroke leaves no stale pixels', async () => {
  const driver = await createEditorDriver({smoothing: 1, penSize: 3});
  const wave = Array.from({length: 90}, (_, index) => [
    20 + 4 * index,
    200 + 14 * Math.sin(index / 2),
  ]);
  driver.applyTool('pen', createLinePath([20, 60], [380, 60]));
  driver.applyTool('pen', wave);
  const incremental = attachPresenter(driver, 400);
  dragTool(
    driver,
    'hardEraser',
    createLinePath([200, 40], [200, 260]),
  ).release();
  renderNextFrame();
  const full = attachPresenter(driver, 400);
  expect(countDifferences(incremental, full)).toBe(0);
  incremental.dispose();
  full.dispose();
});

test('incremental rendering equals a full render after any actions', async () => {
  const pointArbitrary = fc.tuple(fc.nat(80), fc.nat(80));
  const actionArbitrary = fc.record({
    name: fc.constantFrom('drag', 'drag', 'goTo', 'undo', 'setOpacity'),
    tool: fc.constantFrom('pen', 'pen', 'gum', 'hardEraser', 'peg'),
    from: pointArbitrary,
    to: pointArbitrary,
    frame: fc.integer({min: 1, max: 3}),
    levelIndex: fc.nat(1),
    opacity: fc.constantFrom(0.5, 1),
  });
  const handlers = {
    drag: (driver, {tool, from, to}) =>
      dragTool(driver, tool, createLinePath(from, to, 5)).release(),
    goTo: ({editor, getState}, {frame, levelIndex}) =>
      editor.goTo(cellAt(getState().scene, frame, levelIndex)),
    undo: ({editor}) => editor.undo(),
    setOpacity: ({editor}, {opacity}) =>
      editor.edit('opacity', ({levels}, {levelId}) => ({
        levels: byId([{...levels[levelId], opacity}]),
      })),
  };

  async function checkActions(actions) {
    const scene = sceneWith('1 1 2', '. 1 .');
    const driver = await createEditorDriver({scene, onionOpacity: 1});
    const incremental = attachPresenter(driver, 80);
    for (const action of actions) {
      handlers[action.name](driver, action);
      renderNextFrame();
      const full = attachPresenter(driver, 80);
      expect(countDifferences(incremental, full)).toBe(0);
      full.dispose();
    }
    incremental.dispose();
  }
  const actionsArbitrary = fc.array(actionArbitrary, {minLength: 25});
  const property = fc.asyncProperty(actionsArbitrary, checkActions);
  await fc.assert(property, PROPERTY_OPTIONS);
});
