import {getPixel} from '../../support/decoders';
import {
  CENTER,
  drawLine,
  hasLine,
  launchWithNewScene,
  measureLineWidth,
  sendTouch,
} from '../support/actions';

const LEFT_FINGER = {id: 0, device: 'finger', x: CENTER.x - 40, y: CENTER.y};
const RIGHT_FINGER = {
  ...LEFT_FINGER,
  id: 1,
  x: CENTER.x + 40,
  otherTouchCount: 1,
};

let app;

beforeEach(async () => {
  app = await launchWithNewScene();
});

test('ink appears before the pen lifts', async () => {
  await sendTouch(app, 'down', {...CENTER, x: 50});
  await sendTouch(app, 'move', {...CENTER, x: 340});
  expect(getPixel(app.readSkiaView(), CENTER.x, CENTER.y)).toEqual([
    0x22, 0x22, 0x22, 255,
  ]);
});

test('the tiles cover the view without gaps', async () => {
  await drawLine(app);
  const alphas = app.readSkiaView().data.filter((_, index) => index % 4 === 3);
  expect(new Set(alphas)).toEqual(new Set([255]));
});

test('more pressure draws a wider line', async () => {
  await drawLine(app, 0.3);
  const lightWidth = measureLineWidth(app.readSkiaView());
  await drawLine(app, 1);
  expect(measureLineWidth(app.readSkiaView())).toBeGreaterThan(2 * lightWidth);
});

test('the gum lightens a line', async () => {
  await drawLine(app);
  await app.pressControl('Gum eraser');
  await drawLine(app);
  const [red] = getPixel(app.readSkiaView(), CENTER.x, CENTER.y);
  expect(red).toBeGreaterThan(0x40);
  expect(red).toBeLessThan(0xff);
});

test('a two-finger tap undoes', async () => {
  await drawLine(app);
  await sendTouch(app, 'down', LEFT_FINGER);
  await sendTouch(app, 'down', RIGHT_FINGER);
  await sendTouch(app, 'up', RIGHT_FINGER);
  await sendTouch(app, 'up', LEFT_FINGER);
  expect(hasLine(app.readSkiaView())).toBe(false);
});

test('a pinch scales the picture', async () => {
  await drawLine(app);
  const initialWidth = measureLineWidth(app.readSkiaView());
  await sendTouch(app, 'down', LEFT_FINGER);
  await sendTouch(app, 'down', RIGHT_FINGER);
  await sendTouch(app, 'move', {...RIGHT_FINGER, x: CENTER.x + 120});
  expect(measureLineWidth(app.readSkiaView()) / initialWidth).toBeCloseTo(2, 0);
});

describe('the X-Sheet', () => {
  beforeEach(async () => {
    await drawLine(app);
    await app.pressControl('Light table');
    await app.pressControl('X-Sheet');
  });

  test('shows blank paper for a blank cell', async () => {
    await app.pressControl('Level A, frame 2: blank');
    expect(hasLine(app.readSkiaView())).toBe(false);
  });

  test('holds a drawing from the cell menu', async () => {
    await app.pressControl('Level A, frame 1: A1');
    await app.pressControl('Hold to end', 'menuitem');
    await app.pressControl('Level A, frame 3: A1, held');
    expect(hasLine(app.readSkiaView())).toBe(true);
  });
});

describe('the brush options', () => {
  beforeEach(() => app.pressControl('Brush'));

  test('show a sample line', () => {
    expect(hasLine(app.readSkiaView(1))).toBe(true);
  });

  test('name each native slider', () => {
    const sliders = app.findViews(({type}) => type === 'RNCSlider');
    expect(sliders.map(({props}) => props.accessibilityLabel)).toEqual([
      'Size',
      'Opacity',
      'Smoothing',
    ]);
  });
});
