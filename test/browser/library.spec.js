import {createSceneFile} from '../support/scene-files';
import {between, expect, test} from './support';
import {deleteScene} from './support/library';
import {chooseSceneFile, downloadSceneFile} from './support/scene-files';
import {getCenter} from './support/x-sheet';

const DISCARD_QUESTION = 'Discard what you typed?';

const getCards = (page) => page.getByRole('button', {name: /^More for /});

const chooseBuffer = (page, app, buffer) =>
  chooseSceneFile(page, app, {
    name: 'scene.threepeg',
    mimeType: 'application/octet-stream',
    buffer,
  });

// Adds a scene with one drawing of one stroke.
async function addScene(page, app, name) {
  await chooseBuffer(page, app, createSceneFile({scene: {name}}));
  await app.control(`Open ${name}`).waitFor();
}

async function pressMenuItem(app, sceneName, label) {
  await app.press(`More for ${sceneName}`);
  await app.press(label, 'menuitem');
}

async function deleteSceneAndWait(page, app, name) {
  await deleteScene(app, name);
  await expect(page.getByRole('dialog')).toBeHidden();
}

// Draws a horizontal stroke through the centre of the paper.
async function drawStroke(app) {
  const {x, y} = await getCenter(app.paper);
  await app.pen.draw(between({x: x - 200, y}, {x: x + 100, y}));
}

test('Acceptance check 1: Empty start', async ({app, page}) => {
  await expect(page.getByText('No scenes yet')).toBeVisible();
  await expect(app.control('New Scene')).toHaveCount(1);

  await app.createScene();

  await expect(page.getByText('1 / 48')).toBeVisible();
  await expect(page.getByText('24 fps')).toBeVisible();
  await expect(page.getByLabel(/^Level .+ options$/)).toHaveCount(1);
  await expect(page.getByLabel('Level A, frame 1: blank')).toBeVisible();
  await app.expectInk(await getCenter(app.paper), 0);
  await app.expectStored([]);
});

test.describe('New Scene', () => {
  test('shows each error at its field', async ({app}) => {
    const invalidFields = [
      ['Name', ' ', 'Enter a name of 1 to 60 characters.'],
      ['Width', '63', 'Enter a whole number from 64 to 8,192.'],
      ['Length', 'long', 'Enter a whole number from 1 to 10,000.'],
    ];
    await app.press('New Scene');
    for (const [name, text] of invalidFields) await app.type(name, text);

    await app.press('Create');

    for (const [name, , error] of invalidFields)
      await expect(app.control(name, 'textbox')).toHaveAccessibleDescription(
        error,
      );
    await expect(app.control('Height', 'textbox')).toHaveAttribute(
      'aria-invalid',
      'false',
    );
  });

  test('creates the scene with the entered values', async ({app}) => {
    await app.press('New Scene');
    await app.type('Name', ' Walk ');
    await app.press('12', 'radio');
    await app.type('Length', '10,000');

    await app.control('Length', 'textbox').press('Enter');

    await app.press('Library');
    await expect(app.control('Open Walk')).toContainText(
      '10,000 frames · 12 fps',
    );
  });

  test('closes without a question if nothing was typed', async ({
    app,
    page,
  }) => {
    await app.press('New Scene');
    await app.press('Cancel');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('keeps typed text after Escape, Keep editing', async ({app, page}) => {
    await app.press('New Scene');
    await app.type('Name', 'Walk');

    await page.keyboard.press('Escape');
    await expect(page.getByText(DISCARD_QUESTION)).toBeVisible();
    await app.press('Keep editing');

    await expect(app.control('Name', 'textbox')).toHaveValue('Walk');
  });
});

test.describe('with one scene', () => {
  test.beforeEach(({app, page}) => addScene(page, app, 'Ball'));

  test('a new name persists across a reload', async ({app, page}) => {
    await pressMenuItem(app, 'Ball', 'Rename');
    await app.type('Name', 'Bounce');
    await app.press('Rename');
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.reload();

    await expect(getCards(page)).toHaveAccessibleName('More for Bounce');
  });

  test('discarding a typed name keeps the old one', async ({app, page}) => {
    await pressMenuItem(app, 'Ball', 'Rename');
    await app.type('Name', 'Bounce');

    await app.press('Cancel');
    await app.press('Discard');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getCards(page)).toHaveAccessibleName('More for Ball');
  });

  test('scene settings ask before discarding typed text', async ({
    app,
    page,
  }) => {
    await app.openScene('Ball');
    await app.press('Scene settings');
    await app.type('Length', 96);

    await app.press('Cancel');

    await expect(page.getByText(DISCARD_QUESTION)).toBeVisible();
  });

  test('a duplicate keeps its strokes when the original is deleted', async ({
    app,
    page,
  }) => {
    const [original] = await app.expectStored([1]);

    await pressMenuItem(app, 'Ball', 'Duplicate');
    await app.control('Open Ball copy').waitFor();
    await deleteSceneAndWait(page, app, 'Ball');

    const [copy] = await app.expectStored([1]);
    expect(copy.id).not.toBe(original.id);
    expect(copy.strokes[0].points).toEqual(original.strokes[0].points);
  });

  test('cancelling the delete confirmation keeps the scene', async ({
    app,
    page,
  }) => {
    await pressMenuItem(app, 'Ball', 'Delete');
    await app.press('Cancel');
    await page.reload();
    await expect(getCards(page)).toHaveCount(1);
  });

  test('confirming the delete removes the scene', async ({app, page}) => {
    await deleteSceneAndWait(page, app, 'Ball');
    await page.reload();
    await expect(page.getByText('No scenes yet')).toBeVisible();
  });

  test('a truncated file is rejected with its cause', async ({app, page}) => {
    await chooseBuffer(page, app, createSceneFile().subarray(0, 200));

    await expect(
      app.control('The file could not be opened', 'dialog'),
    ).toContainText('cut off');
    await app.press('Close');
    await expect(getCards(page)).toHaveCount(1);
  });

  test('the list scrolls to a duplicate', async ({app, page}) => {
    await page.setViewportSize({width: 390, height: 844});
    for (const name of ['Flag', 'Walk', 'Run']) await addScene(page, app, name);

    await pressMenuItem(app, 'Ball', 'Duplicate');

    await expect(app.control('Open Ball copy')).toBeInViewport({ratio: 1});
  });
});

test('a thumbnail is renewed after the first frame changes', async ({app}) => {
  const image = app.control('Open Untitled 1').locator('img');
  // Runs in the page. Returns the lowest channel value of any pixel.
  async function getDarkestValue(element) {
    await element.decode();
    const {naturalWidth: width, naturalHeight: height} = element;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(element, 0, 0);
    const {data} = context.getImageData(0, 0, width, height);
    return data.reduce((min, value) => Math.min(min, value));
  }
  await app.createScene();
  await app.press('Library');
  expect(await image.evaluate(getDarkestValue)).toBe(255);

  await app.openScene();
  await drawStroke(app);
  await app.press('Library');

  expect(await image.evaluate(getDarkestValue)).toBeLessThan(100);
});

test('a saved scene file restores a deleted scene', async ({app, page}) => {
  await app.createScene({Name: 'Walk'});
  await drawStroke(app);
  const [original] = await app.expectStored([1]);
  await app.press('Library');
  const download = await downloadSceneFile(page, app, 'Walk');
  await deleteSceneAndWait(page, app, 'Walk');

  await chooseSceneFile(page, app, await download.path());

  await app.openScene('Walk');
  const [restored] = await app.expectStored([1]);
  expect(restored.strokes[0].points).toEqual(original.strokes[0].points);
});

test.describe('a name with quotes, markup, slashes, emoji and right-to-left text', () => {
  const name = `"Bob's"; -- <b>&amp;</b> ../a\\b 🏀 كرة`;

  test('is displayed verbatim', async ({app, page}) => {
    await app.createScene({Name: name});
    await expect(app.control('Scene settings')).toHaveText(name);

    await page.reload();
    await expect(app.control(`Open ${name}`)).toContainText(name);

    await pressMenuItem(app, name, 'Delete');
    await expect(page.getByRole('dialog')).toContainText(`Delete “${name}”?`);
  });

  test('is sanitized in the file name', async ({app, page}) => {
    await addScene(page, app, name);

    const download = await downloadSceneFile(page, app, name);

    expect(download.suggestedFilename()).toBe(
      `_Bob's_; -- _b_&amp;__b_ .._a_b 🏀 كرة.threepeg`,
    );
  });
});
