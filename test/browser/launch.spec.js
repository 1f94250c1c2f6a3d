import {expect, test} from './support';
import driveApp from './support/app';
import {drawLines, expectLines} from './support/lines';

test('the splash screen shows the mark while the app loads', async ({page}) => {
  await page.route('**/canvaskit*.wasm', () => {});
  await page.goto('/');
  const app = await driveApp(page);
  const {width, height} = page.viewportSize();
  await expect
    .poll(() => app.colorAt({x: width / 2, y: height / 2}))
    .toEqual([0x24, 0x7b, 0xa0]);
});

test.describe('a second tab', () => {
  let secondPage;

  test.beforeEach(async ({app, page, context}) => {
    await app.createScene();
    secondPage = await context.newPage();
    await secondPage.goto('/');
    await expect(secondPage.getByText('open in another tab')).toBeVisible();
    await page.bringToFront();
  });

  test('does not stop the first tab from saving', async ({app}) => {
    await drawLines(app, [0]);
    await app.expectStored([1]);
  });

  test('takes over when the first tab closes', async ({app, page}) => {
    await drawLines(app, [0]);
    await app.expectStored([1]);
    await page.close();

    const secondApp = await driveApp(secondPage);
    await secondApp.openScene();
    await expectLines(secondApp, [0]);
    await drawLines(secondApp, [1]);
    await secondApp.expectStored([2]);
  });
});

for (const {feature, disableFeature, expected} of [
  {
    feature: 'OPFS',
    disableFeature: () => {
      navigator.storage.getDirectory = () =>
        Promise.reject(new DOMException('', 'SecurityError'));
    },
    expected: 'This browser lacks storage for files',
  },
  {
    feature: 'Web Locks',
    disableFeature: () => delete Navigator.prototype.locks,
    expected: 'This browser lacks a way to keep tabs apart',
  },
  {
    feature: 'WebAssembly',
    disableFeature: () => delete window.WebAssembly,
    expected: 'This browser lacks WebAssembly',
  },
  {
    feature: 'a secure context',
    disableFeature: () => {
      Object.defineProperty(window, 'isSecureContext', {value: false});
    },
    expected: 'only at an address that starts with https://',
  },
]) {
  test(`a browser without ${feature} gets a message instead of the app`, async ({
    page,
  }) => {
    await page.addInitScript(disableFeature);
    await page.goto('/');
    await expect(page.getByText(expected)).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
  });
}

test.describe('a failed download', () => {
  test.use({serviceWorkers: 'block'});

  for (const {asset, urlPattern} of [
    {asset: 'the SQL worker', urlPattern: /turbopack-worker/},
    {asset: 'sqlite3.wasm', urlPattern: /sqlite3.*\.wasm/},
  ]) {
    test(`of ${asset} shows an error`, async ({page, context}) => {
      await context.route(urlPattern, (route) => route.abort());
      await page.goto('/');
      await expect(page.getByRole('heading')).toHaveText(
        'Your scenes could not be opened',
      );
    });
  }
});

test.describe('persistent storage', () => {
  const EVICTION_WARNING = 'has not promised to keep them';

  test('Settings warns while it is not granted', async ({app, page}) => {
    await app.press('Settings');
    await expect(page.getByText(EVICTION_WARNING)).toBeVisible();
  });

  test('is requested when the first scene is created', async ({app, page}) => {
    await page.evaluate(() => {
      navigator.storage.persist = async () => {
        navigator.storage.persisted = async () => true;
        return true;
      };
    });
    await app.createScene();
    expect(await page.evaluate(() => navigator.storage.persisted())).toBe(true);
  });
});
