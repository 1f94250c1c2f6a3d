import {CENTER, launchWithNewScene, measureLineWidth, sendPenEvent, sendTouch} from '../../support/actions';

// Gesture Handler's State.FAILED.
const FAILED_STATE = 1;

let app;

beforeEach(async () => {
  app = await launchWithNewScene();
});

test('a dialog opened from a menu presents no view controller', async () => {
  await app.pressControl('Library');
  await app.pressControl('More for Ball');
  await app.pressControl('Rename', 'menuitem');
  expect(app.screen.queryByText('Rename scene')).not.toBeNull();
  expect(app.listModals()).toHaveLength(0);
});

test('the scene dialog hides the Canvas from VoiceOver', async () => {
  await app.pressControl('Scene settings');
  expect(app.screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});

test.each([
  ['up', 1, []],
  ['up', 0, [FAILED_STATE]],
  ['cancel', 0, [FAILED_STATE]],
])('%s with %i other touches sets the gesture states %j', async (phase, otherTouchCount, expected) => {
  await sendTouch(app, 'down', {...CENTER, otherTouchCount});
  await sendTouch(app, phase, {...CENTER, otherTouchCount});
  expect(app.setGestureState.mock.calls.map(([, state]) => state)).toEqual(expected);
});

test('a corrected Pencil force widens a dot', async () => {
  const getSamples = (pressure) => [CENTER.x, CENTER.y, pressure, 1000];
  await sendPenEvent(app, {phase: 'down', samples: getSamples(0.2)});
  const estimatedWidth = measureLineWidth(app.readSkiaView());
  await sendPenEvent(app, {phase: 'correct', samples: getSamples(1)});
  await sendPenEvent(app, {phase: 'up', samples: []});
  expect(measureLineWidth(app.readSkiaView())).toBeGreaterThan(2 * estimatedWidth);
});
