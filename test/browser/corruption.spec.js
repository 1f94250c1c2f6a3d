import {expect, test} from './support';
import {drawLines, expectLines} from './support/lines';
import {
  readDatabase,
  modifyDatabase,
  unloadApp,
  writeDatabase,
} from './support/stored';

test.beforeEach(async ({app, page}) => {
  await app.createScene();
  await drawLines(app, [0, 1]);
  await app.expectStored([2]);
  await unloadApp(page);
});

test('a database from a newer version is left unchanged', async ({page}) => {
  await modifyDatabase(page, 'PRAGMA user_version = 999');
  const expected = await readDatabase(page);
  await page.goto('/');
  await expect(page.getByText('saved by a newer Threepeg')).toBeVisible();
  expect(expected.equals(await readDatabase(page))).toBe(true);
});

test('a database with a corrupt header is left unchanged', async ({page}) => {
  const expected = (await readDatabase(page)).fill(0xff, 0, 100);
  await writeDatabase(page, expected);
  await page.goto('/');
  await expect(page.getByText('file is not a database')).toBeVisible();
  expect(expected.equals(await readDatabase(page))).toBe(true);
});

test('a drawing with a corrupt stroke shows its other strokes', async ({
  app,
  page,
}) => {
  await modifyDatabase(
    page,
    "UPDATE strokes SET points = x'ffffff' WHERE [order] = 0",
  );
  await page.goto('/');
  await app.press('Open Untitled 1');
  await expect(page.getByText('Drawing A1 has damaged lines')).toBeVisible();
  await expectLines(app, [1]);
});

test('a corrupt scene leaves the Library usable', async ({app, page}) => {
  await modifyDatabase(page, 'DELETE FROM levels');
  await page.goto('/');
  await app.press('Open Untitled 1');
  await expect(page.getByText('The scene is damaged')).toBeVisible();
  await app.press('Close');
  await app.createScene();
  await drawLines(app, [2]);
  await expectLines(app, [2]);
});
