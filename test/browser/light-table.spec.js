import {between, expect, test} from './support';

// Drawing `index`, counted from 0, is one dot on frame 2 × index + 1.
const getDot = (index) => ({x: 200 + 80 * index, y: 500});

// Every `keyInterval`th drawing is a key.
async function drawDots({app, page}, drawingCount, keyInterval = 1) {
  await app.createScene();
  await app.setBrush({Size: 40});
  for (let index = 0; index < drawingCount; index++) {
    if (index > 0) await app.press('Next drawing');
    await app.pen.draw([getDot(index)]);
    if (index % keyInterval === 0) await page.keyboard.press('k');
  }
}

async function getColorName(app, point) {
  const [red, green] = await app.colorAt(point);
  if (red === green) return red === 255 ? 'white' : 'black';
  return red > green ? 'red' : 'green';
}

const expectDot = (app, index, colorName) =>
  expect.poll(() => getColorName(app, getDot(index))).toBe(colorName);

const goToFrame = (page, frame) =>
  page.getByLabel(`Level A, frame ${frame}:`).click();

test.describe('ghosts', () => {
  test.beforeEach(async ({app, page}) => {
    await drawDots({app, page}, 4);
    await app.press('Flip back');
  });

  test('are red before and green after', async ({app}) => {
    await expectDot(app, 1, 'red');
    await expectDot(app, 3, 'green');
    await expectDot(app, 0, 'white');
  });

  test('weaken with distance', async ({app, page}) => {
    await app.press('Light table options');
    const counts = app.control('Ghosts before', 'radiogroup');
    await counts.getByRole('radio', {name: '2'}).click();
    await page.keyboard.press('Escape');
    await expectDot(app, 0, 'red');
    const [, fartherGreen] = await app.colorAt(getDot(0));
    const [, nearerGreen] = await app.colorAt(getDot(1));
    expect(fartherGreen).toBeGreaterThan(nearerGreen);
  });

  test('are hidden when the light table is off', async ({app}) => {
    await app.press('Light table');
    await expectDot(app, 2, 'black');
    await expectDot(app, 1, 'white');
  });
});

test('Acceptance check 6: Keyframes', async ({app, page}) => {
  await drawDots({app, page}, 9, 4);
  await goToFrame(page, 3);
  await app.press('Keys', 'radio');
  const {x, y, width} = await app.control('Flip', 'slider').boundingBox();
  const path = between(
    {x: x + 20, y: y + 20},
    {x: x + width - 4, y: y + 20},
    12,
  );
  const caption = page.getByText(/^Frame \d+$/);
  const shownFrames = new Set();

  await app.fingers.down([path[0]]);
  for (const point of path) {
    await app.fingers.move([point]);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const frame = Number((await caption.textContent()).split(' ')[1]);
    shownFrames.add(frame);
    await expectDot(app, (frame - 1) / 2, 'black');
  }
  await app.fingers.up();

  expect([...shownFrames]).toEqual([1, 9, 17]);
  await expectDot(app, 1, 'black');
});

test('a tap on a flip tick goes to its frame', async ({app, page}) => {
  await drawDots({app, page}, 3);
  const {x, y} = await app.control('Flip', 'slider').boundingBox();
  await app.fingers.tap([{x: x + 20, y: y + 20}]);
  await expectDot(app, 0, 'black');
  await expectDot(app, 1, 'green');
});

test('Acceptance check 8: Off-peg and re-peg', async ({app, page}) => {
  await drawDots({app, page}, 1);
  await goToFrame(page, 9);
  await app.pen.draw([getDot(8)]);
  await page.keyboard.press('k');
  await goToFrame(page, 5);
  await app.press('Next drawing');

  await app.press('Peg');
  await app.pen.draw(between(getDot(0), getDot(4)));
  await app.press('Pen');
  await expect(page.getByText('Off peg')).toBeVisible();
  await expectDot(app, 4, 'red');
  await expectDot(app, 0, 'white');
  await app.pen.draw([getDot(4)]);
  await app.press('Return');

  await expect(page.getByText('Off peg')).toBeHidden();
  await expectDot(app, 0, 'red');
  await expectDot(app, 4, 'black');
  await expect
    .poll(async () => (await app.expectStored([1, 1, 1]))[0])
    .toMatchObject({offPeg: false, pegX: 0, offX: 0});
});

test('Acceptance check 9: Re-peg', async ({app, page}) => {
  await app.createScene({Width: 988, Height: 556});
  await app.setBrush({Size: 40});
  await app.pen.draw([{x: 400, y: 500}]);
  await app.press('Peg');
  await app.pen.draw(between({x: 400, y: 500}, {x: 500, y: 500}));
  await expect(page.getByText('Off peg')).toBeVisible();
  await app.press('Re-peg');
  await expect(page.getByText('Off peg')).toBeHidden();
  await expect
    .poll(async () => (await app.expectStored([1]))[0])
    .toMatchObject({offPeg: false, pegX: 100, offX: 0});

  await page.reload();
  await app.openScene();
  await app.expectInk({x: 500, y: 500}, 1);
  await app.expectInk({x: 400, y: 500}, 0);
});

test('tracing an inbetween over two keys takes four taps', async ({
  app,
  page,
}) => {
  await drawDots({app, page}, 2);
  await goToFrame(page, 2);
  await app.press('Peg');
  await app.press('Place between');
  await app.press('Pen');
  await expectDot(app, 0, 'white');
  await expect.poll(() => getColorName(app, getDot(0.5))).not.toBe('white');
  await app.pen.draw([getDot(0.5)]);
  await app.press('Return all');
  await expectDot(app, 0, 'red');
  await expectDot(app, 0.5, 'black');
  await expectDot(app, 1, 'green');
});
