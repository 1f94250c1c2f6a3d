import {expect, test} from './support';
import {blockAfterWrites} from './support/faults';
import {
  deleteScene,
  duplicateScene,
  getSceneNames,
  importLargeScene,
  waitForThumbnail,
} from './support/library';
import {
  drawLines,
  expectLines,
  getLineCenter,
  getLinePoints,
} from './support/lines';
import launchPersistentBrowser from './support/persistent-browser';
import {expectValidDatabase} from './support/stored';

const DATABASE = 'threepeg.db';
const JOURNAL = 'threepeg.db-journal';

let browser;

test.beforeEach(async () => {
  browser = await launchPersistentBrowser(test.info());
});

test.afterEach(() => browser.close());

async function killAndRelaunch() {
  await browser.kill();
  browser = await launchPersistentBrowser(test.info());
  await browser.app.control('New Scene').waitFor();
  await expectValidDatabase(browser.page);
}

test('Acceptance check 10: Autosave', async () => {
  await browser.app.createScene();
  // With timers disabled, only lifting the pen can trigger a save.
  await browser.page.evaluate(() => {
    window.setTimeout = () => 0;
  });
  await drawLines(browser.app, [0, 1, 2]);
  await browser.app.expectStored([3]);
  await browser.app.pen.down(getLinePoints(3)[0]);
  await browser.app.pen.move(getLinePoints(3));

  await killAndRelaunch();
  await browser.app.openScene();
  await expectLines(browser.app, [0, 1, 2]);
});

const SAVE_KILL_POINTS = [
  {fileName: JOURNAL, writeCount: 8},
  {fileName: DATABASE, writeCount: 3},
];

SAVE_KILL_POINTS.forEach((target) => {
  test(`a save killed after ${target.writeCount} writes to ${target.fileName} is rolled back`, async () => {
    await browser.app.createScene();
    await drawLines(browser.app, [0, 1]);
    await browser.app.expectStored([2]);
    await blockAfterWrites(browser.page, target, () =>
      drawLines(browser.app, [2]),
    );

    await killAndRelaunch();
    await browser.app.openScene();
    await expectLines(browser.app, [0, 1]);
    await browser.app.expectInk(getLineCenter(2), 0);
  });
});

test('a killed import leaves no scene', async () => {
  await browser.app.control('New Scene').waitFor();
  await blockAfterWrites(
    browser.page,
    {fileName: DATABASE, writeCount: 500},
    () => importLargeScene(browser.page, browser.app),
  );

  await killAndRelaunch();
  await expect(browser.page.getByText('No scenes yet')).toBeVisible();
});

test('a killed duplicate leaves only the original', async () => {
  await importLargeScene(browser.page, browser.app);
  await waitForThumbnail(browser.app, 'Large');
  await blockAfterWrites(
    browser.page,
    {fileName: DATABASE, writeCount: 500},
    () => duplicateScene(browser.app, 'Large'),
  );

  await killAndRelaunch();
  await expect.poll(() => getSceneNames(browser.page)).toEqual(['Large']);
  await browser.app.expectStored([1000]);
});

test('a killed delete is completed on the next launch', async () => {
  await importLargeScene(browser.page, browser.app);
  await waitForThumbnail(browser.app, 'Large');
  await blockAfterWrites(
    browser.page,
    {fileName: JOURNAL, writeCount: 60},
    () => deleteScene(browser.app, 'Large'),
  );

  await killAndRelaunch();
  await expect(browser.page.getByText('No scenes yet')).toBeVisible();
});
