import {expect, test} from './support';
import {failWrites} from './support/faults';
import {drawLines, expectInkInExport, getLinePoints} from './support/lines';

const IO_ERROR = {name: 'InvalidStateError', message: 'Injected I/O error.'};

const getBanner = (page) => page.getByText('Saving failed');

let restoreWrites;

test.describe('with a stroke unsaved after an I/O error', () => {
  test.beforeEach(async ({app, page}) => {
    await app.createScene();
    restoreWrites = await failWrites(page, IO_ERROR);
    await drawLines(app, [0]);
    await expect(getBanner(page)).toBeVisible();
  });

  test('the banner names the error, not a full disk', async ({page}) => {
    await expect(getBanner(page)).toContainText(IO_ERROR.message);
    await expect(page.getByText('Not enough storage')).toBeHidden();
  });

  test('the banner stays until the stroke in progress ends', async ({
    app,
    page,
  }) => {
    const points = getLinePoints(1);
    await app.pen.down(points[0]);
    await restoreWrites();
    await app.expectStored([1]);
    await app.pen.move(points);
    await expect(getBanner(page)).toBeVisible();
    await app.pen.up(points.at(-1));
    await expect(getBanner(page)).toBeHidden();
  });

  test('an export includes the stroke', async ({app, page}) => {
    await expectInkInExport(page, app);
  });

  test('closing the tab asks for confirmation', async ({page}) => {
    const dialogPromise = page.waitForEvent('dialog');
    await page.close({runBeforeUnload: true});
    const dialog = await dialogPromise;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });

  test('reloading does not ask once the stroke is saved', async ({page}) => {
    await restoreWrites();
    await expect(getBanner(page)).toBeHidden();
    const dialogTypes = [];
    page.on('dialog', (dialog) => {
      dialogTypes.push(dialog.type());
      dialog.accept();
    });
    await page.reload();
    expect(dialogTypes).toEqual([]);
  });
});
