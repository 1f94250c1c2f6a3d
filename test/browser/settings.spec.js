import {between, expect, test} from './support';

async function openCanvas(app) {
  await app.press('Back');
  await app.createScene();
  await app.setBrush({Size: 40});
}

async function createTestPadPath(app, force) {
  const {x, y} = await app.control('Test pad', 'img').boundingBox();
  const start = {x: x + 20, y: y + 20, force};
  return between(start, {x: x + 300, y: y + 90, force}, 40);
}

test.beforeEach(({app}) => app.press('Settings'));

test('the left-handed layout puts the tools on the right', async ({app}) => {
  await app.press('Left-handed layout', 'switch');
  await openCanvas(app);
  expect((await app.control('Pen').boundingBox()).x).toBeGreaterThan(1200);
});

test('new scenes use the default fps', async ({app, page}) => {
  await app.press('12', 'radio');
  await openCanvas(app);
  await expect(page.getByText('12 fps')).toBeVisible();
});

test('a finger pans when Finger draws is off', async ({app, page}) => {
  await app.press('Finger draws', 'switch');
  await openCanvas(app);
  await page.mouse.click(800, 500);
  await app.fingers.drag(between({x: 700, y: 400}, {x: 750, y: 400}, 4));
  await app.expectInk({x: 850, y: 500}, 1);
});

test('ghost settings persist over a restart', async ({app, page}) => {
  await app.press('Orange, blue', 'radio');
  await app.type('Ghost opacity', '100');
  await openCanvas(app);
  await page.mouse.click(800, 500);
  await app.expectStored([1]);

  await page.reload();
  await app.openScene();
  await app.press('Next drawing');
  await expect.poll(() => app.colorAt({x: 800, y: 500})).toEqual([230, 97, 0]);
});

test('calibration sets the brush to the suggested curve', async ({app}) => {
  await app.pen.draw(await createTestPadPath(app, 0.25));
  await app.press('Use Soft');
  await openCanvas(app);
  await app.press('Brush');
  await expect(app.control('Soft', 'radio')).toBeChecked();
});

test('calibration rejects a finger', async ({app, page}) => {
  const path = await createTestPadPath(app, 1);
  await app.fingers.drag(path.slice(0, 3));
  await expect(page.getByText('Only a stylus has pressure.')).toBeVisible();
});
