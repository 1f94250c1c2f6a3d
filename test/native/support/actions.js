import {getPixel} from '../../support/decoders';
import createDevice from './device';
import {launchApp, WINDOW} from './launch-app';

// Gesture Handler's TouchEventType.
const TOUCH_EVENT_TYPES = {down: 1, move: 2, up: 3, cancel: 4};

// The paper is centred in the window.
export const CENTER = {x: WINDOW.width / 2, y: WINDOW.height / 2};
export const PAPER = {width: 130, height: 70, frameCount: 3};

export async function launchWithNewScene(name = 'Ball') {
  const app = await launchApp(await createDevice());
  await app.pressControl('New Scene');
  await app.typeText('Name', name);
  await app.typeText('Width', String(PAPER.width));
  await app.typeText('Height', String(PAPER.height));
  await app.typeText('Length', String(PAPER.frameCount));
  await app.pressControl('Create');
  return app;
}

export function sendPenEvent(app, event) {
  const [penView] = app.findViews(({type}) => type === 'PenView');
  const nativeEvent = {pointerId: 0, device: 'pen', ...event};
  return app.dispatchEvent(() => penView.props.onPen({nativeEvent}));
}

// As on a device, the paper's gesture receives each touch before the pen view does.
export async function sendTouch(app, phase, touch) {
  const {
    id = 0,
    device = 'pen',
    x,
    y,
    pressure = 1,
    otherTouchCount = 0,
  } = touch;
  const [detector] = app.findViews(({props}) => props.handlerTags);
  const isDown = phase === 'down' || phase === 'move';
  const gestureEvent = {
    handlerTag: detector.props.handlerTags[0],
    eventType: TOUCH_EVENT_TYPES[phase],
    numberOfTouches: otherTouchCount + Number(isDown),
    changedTouches: [{id, x, y}],
    allTouches: [],
  };
  const samples = phase === 'cancel' ? [] : [x, y, pressure, performance.now()];
  await app.dispatchEvent(() =>
    detector.props.onGestureHandlerTouchEvent({nativeEvent: gestureEvent}),
  );
  await sendPenEvent(app, {phase, pointerId: id, device, samples});
}

// Draws a horizontal line through CENTER.
export async function drawLine(app, pressure = 1) {
  const getTouch = (offset) => ({...CENTER, x: CENTER.x + offset, pressure});
  await sendTouch(app, 'down', getTouch(-100));
  await sendTouch(app, 'move', getTouch(0));
  await sendTouch(app, 'up', getTouch(100));
}

// Counts the dark pixels in the middle column of `image`.
export function measureLineWidth(image) {
  const x = Math.floor(image.width / 2);
  return Array.from({length: image.height}, (_, y) =>
    getPixel(image, x, y),
  ).filter(([red, , , alpha]) => red < 128 && alpha > 128).length;
}

export const hasLine = (image) => measureLineWidth(image) > 0;
