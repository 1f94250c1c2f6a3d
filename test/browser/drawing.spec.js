import {PNG} from 'pngjs';

import {FADE, PRESSURE} from '../../lib/ink/samples';
import {readChannel} from '../support/samples';
import {between, expect, test} from './support';

const CENTRE = {x: 500, y: 500};
const HORIZONTAL_PATH = between({x: 300, y: 500}, {x: 700, y: 500});
const VERTICAL_PATH = between({x: 500, y: 450}, {x: 500, y: 550});

async function measureThickness(page, x) {
  const clip = {x, y: 470, width: 1, height: 60};
  const {data} = PNG.sync.read(await page.screenshot({clip}));
  const reds = data.filter((_, index) => index % 4 === 0);
  return reds.reduce((sum, red) => sum + (255 - red) / (255 - 0x22), 0);
}

test('Acceptance check 2: Pressure', async ({app, page}) => {
  await app.createScene({Width: 988, Height: 556});
  await expect(app.control('Fit paper')).toHaveText('100%');
  await app.setBrush({Size: 10});
  const start = {x: 200, y: 500, force: 0.1};
  const samples = between(start, {x: 900, y: 500, force: 1}, 200);
  await app.pen.draw(samples);

  const [{strokes}] = await app.expectStored([1]);
  expect(readChannel(strokes[0], PRESSURE)).toEqual(
    samples.map(({force}) => expect.closeTo(force, 3)),
  );
  expect(await measureThickness(page, 203)).toBeCloseTo(1, 0);
  expect(await measureThickness(page, 550)).toBeCloseTo(5.5, 0);
  expect(await measureThickness(page, 897)).toBeCloseTo(10, 0);
});

test.describe('with pen size 30', () => {
  test.beforeEach(async ({app}) => {
    await app.createScene();
    await app.setBrush({Size: 30});
  });

  test('Acceptance check 3: Gum eraser', async ({app}) => {
    async function getStoredMinFade() {
      const [{strokes}] = await app.expectStored([1]);
      return Math.min(...readChannel(strokes[0], FADE));
    }
    await app.pen.draw(HORIZONTAL_PATH);
    await app.press('Gum eraser');
    await app.pen.draw(VERTICAL_PATH);
    await app.expectInk(CENTRE, 0.53);
    await app.expectInk({x: 400, y: 500}, 1);
    await expect.poll(getStoredMinFade).toBeCloseTo(0.5, 1);

    const lengthwisePath = between({x: 250, y: 500}, {x: 750, y: 500});
    await app.pen.draw(lengthwisePath);
    await app.pen.draw(lengthwisePath);
    await app.expectStored([0]);
    await app.expectInk({x: 400, y: 500}, 0);
  });

  test('the hard eraser splits a stroke', async ({app, page}) => {
    await app.pen.draw(HORIZONTAL_PATH);
    await page.keyboard.press('x');
    await app.pen.draw(VERTICAL_PATH);
    await app.expectStored([2]);
    await app.expectInk(CENTRE, 0);
  });

  test('keyboard shortcuts undo and redo', async ({app, page}) => {
    await app.pen.draw(HORIZONTAL_PATH);
    await page.keyboard.press('Control+z');
    await app.expectInk(CENTRE, 0);
    await page.keyboard.press('Control+Shift+z');
    await app.expectInk(CENTRE, 1);
  });

  test('two- and three-finger taps undo and redo', async ({app}) => {
    const tapFingers = (fingerCount) =>
      app.fingers.tap(between({x: 400, y: 300}, {x: 500, y: 300}, fingerCount));
    await app.fingers.drag(HORIZONTAL_PATH);
    await tapFingers(2);
    await app.expectInk(CENTRE, 0);
    await tapFingers(3);
    await app.expectInk(CENTRE, 1);
  });

  test('ink reaches the pen before pen-up', async ({app}) => {
    await app.pen.down(HORIZONTAL_PATH[0]);
    await app.pen.move(HORIZONTAL_PATH);
    await app.expectInk(HORIZONTAL_PATH.at(-1), 1);
  });

  test('a stroke that ends outside the window is stored', async ({app}) => {
    await app.pen.draw([...HORIZONTAL_PATH, {x: 1500, y: 500}]);
    await app.expectStored([1]);
  });

  test('a mouse and a finger draw at pressure 0.5', async ({app, page}) => {
    await page.mouse.click(300, 400);
    await app.fingers.drag(HORIZONTAL_PATH);
    const [{strokes}] = await app.expectStored([2]);
    const pressures = strokes.flatMap((stroke) =>
      readChannel(stroke, PRESSURE),
    );
    expect(new Set(pressures)).toEqual(new Set([0.5]));
  });

  test('a pinch zooms without drawing or undoing', async ({app}) => {
    await app.fingers.drag(HORIZONTAL_PATH);
    await app.fingers.drag(
      between({x: 450, y: 500}, {x: 400, y: 500}, 3),
      between({x: 550, y: 500}, {x: 600, y: 500}, 3),
    );
    await expect(app.control('Fit paper')).toHaveText('103%');
    await app.expectInk({x: 880, y: 500}, 1);
    await app.expectStored([1]);
  });

  test('a palm that lands before the pen leaves no ink', async ({app}) => {
    await app.fingers.down([{x: 900, y: 700}]);
    await app.fingers.move([{x: 860, y: 680}]);
    await app.pen.draw(HORIZONTAL_PATH);
    await app.fingers.move([{x: 800, y: 600}]);
    await app.fingers.up();
    await app.expectStored([1]);
    await app.expectInk(CENTRE, 1);
    await app.expectInk({x: 880, y: 690}, 0);
  });

  test('Mirror flips the view until Fit paper', async ({app}) => {
    await app.pen.draw([{x: 300, y: 500}]);
    await app.press('Mirror');
    await app.expectInk({x: 816, y: 500}, 1);
    await app.press('Fit paper');
    await app.expectInk({x: 300, y: 500}, 1);
  });

  test('the wheel pans', async ({app, page}) => {
    await app.pen.draw([{x: 300, y: 500}]);
    await page.mouse.move(500, 500);
    await page.mouse.wheel(-200, 0);
    await app.expectInk(CENTRE, 1);
  });

  test('an edge is sharp after Ctrl+wheel to 1600%', async ({app, page}) => {
    await app.pen.draw([CENTRE]);
    await page.mouse.move(500, 500);
    await page.keyboard.down('Control');
    for (let count = 0; count < 16; count++) await page.mouse.wheel(0, -100);
    await expect(app.control('Fit paper')).toHaveText('1600%');
    await app.expectInk({x: 738, y: 500}, 1);
    await app.expectInk({x: 741, y: 500}, 0);
  });

  test('a stroke takes the values in the brush popover', async ({
    app,
    page,
  }) => {
    await app.press('Brush');
    await app.type('Opacity', ' 50 % ');
    await app.press('Firm', 'radio');
    await app.press('Mix a colour');
    await app.type('Colour value', 'F00');
    await page.keyboard.press('Escape');
    await app.pen.draw([CENTRE]);
    const [{strokes}] = await app.expectStored([1]);
    expect(strokes[0]).toMatchObject({
      baseWidth: 30,
      opacity: 0.5,
      color: '#ff0000',
      pressureCurve: 'firm',
    });
  });

  test('a size out of range shows the range', async ({app, page}) => {
    await app.press('Brush');
    await app.type('Size', '41');
    await page.keyboard.press('Tab');
    await expect(
      page.getByText('Enter a number from 0.5 to 40.'),
    ).toBeVisible();
  });
});
