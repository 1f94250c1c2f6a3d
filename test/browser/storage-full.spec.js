import {readFileSync} from 'node:fs';

import {createTestLibrary} from '../support/scene-files';
import {countStrokes} from '../support/stored-library';
import {expect, test} from './support';
import {exhaustQuota} from './support/faults';
import {
  deleteScene,
  duplicateScene,
  importLargeScene,
  waitForThumbnail,
} from './support/library';
import {drawLines, expectLines} from './support/lines';
import launchPersistentBrowser from './support/persistent-browser';
import {downloadSceneFile} from './support/scene-files';
import {readDatabase, expectValidDatabase, unloadApp} from './support/stored';

const SAVED_LINES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
// Enough samples to overflow a database page, so that the file must grow.
const LONG_SAMPLE_COUNT = 250;

let browser;
let page;
let app;
let restoreQuota;

const getBanner = () => page.getByText('Not enough storage to save');

// The precache would count against the quota that exhaustQuota sets.
test.use({serviceWorkers: 'block'});

test.describe('with 10 strokes saved and 2 over the quota', () => {
  test.beforeEach(async () => {
    browser = await launchPersistentBrowser(test.info());
    ({page, app} = browser);
    await app.createScene();
    await drawLines(app, SAVED_LINES, 3);
    await app.press('Library');
    await importLargeScene(page, app);
    await waitForThumbnail(app, 'Large');

    // Chromium grants open files spare capacity, so the quota applies only after a reopen.
    await unloadApp(page);
    restoreQuota = await exhaustQuota(page);
    await page.goto('/');
    await app.openScene();
    await drawLines(app, [10], LONG_SAMPLE_COUNT);
    await expect(getBanner()).toBeVisible();
    await drawLines(app, [11]);
  });

  test.afterEach(() => browser.close());

  test('the saved strokes stay intact', async () => {
    await app.expectStored([10]);
    await expectValidDatabase(page);
  });

  test('saving resumes without another edit once the quota is restored', async () => {
    await restoreQuota();
    await app.expectStored([12]);
    await expect(getBanner()).toBeHidden();
  });

  test('the unsaved strokes survive a visit to another scene', async () => {
    await app.press('Library');
    await app.openScene('Large');
    await expect(getBanner()).toBeVisible();
    await app.press('Library');
    await app.openScene();
    // Hiding the banner moves the paper back to where lines 9 and 10 were drawn.
    await restoreQuota();
    await expect(getBanner()).toBeHidden();
    await expectLines(app, [9, 10]);
  });

  test('deleting another scene frees enough space to save', async () => {
    await app.press('Library');
    await deleteScene(app, 'Large');
    await expect(getBanner()).toBeHidden();
    await app.expectStored([12]);
    await expect(async () => {
      expect((await readDatabase(page)).length).toBeLessThan(200000);
    }).toPass();
  });

  test('Duplicate reports the full disk', async () => {
    await app.press('Library');
    await duplicateScene(app, 'Untitled 1');
    await expect(page.getByText('Not enough storage. Free some')).toBeVisible();
  });

  test('Save Scene File includes the unsaved strokes', async () => {
    await app.press('Library');
    const download = await downloadSceneFile(page, app, 'Untitled 1');
    const {openFile, loadScene} = await createTestLibrary();
    const id = await openFile(readFileSync(await download.path()));
    expect(countStrokes(await loadScene(id))).toBe(12);
  });
});
