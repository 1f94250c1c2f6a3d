import {execFileSync} from 'node:child_process';
import {cpSync, rmSync, writeFileSync} from 'node:fs';

import {expect, test} from './support';
import driveApp from './support/app';
import {drawLines, expectInkInExport, expectLines} from './support/lines';
import launchPersistentBrowser from './support/persistent-browser';
import startStaticServer from './support/static-server';

test('the site is installable', async () => {
  const {page, close} = await launchPersistentBrowser(test.info());
  const session = await page.context().newCDPSession(page);
  const {installabilityErrors} = await session.send(
    'Page.getInstallabilityErrors',
  );
  await close();
  expect(installabilityErrors).toEqual([]);
});

test.describe('after one visit', () => {
  let siteDirectory;
  let server;
  let app;

  test.beforeEach(async ({page}) => {
    siteDirectory = test.info().outputPath('site');
    cpSync('out', siteDirectory, {recursive: true});
    server = await startStaticServer(siteDirectory);
    await page.goto(server.url);
    app = await driveApp(page);
    await app.createScene({Length: 2});
    await drawLines(app, [0]);
    await app.expectStored([1]);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
  });

  test.afterEach(() => server.stop());

  // Replaces every file on the server, and waits until the browser has downloaded the update.
  async function deployUpdate(page) {
    rmSync(siteDirectory, {recursive: true});
    cpSync('public', siteDirectory, {recursive: true});
    writeFileSync(`${siteDirectory}/index.html`, '<title>Version 2</title>');
    execFileSync('node', ['scripts/build-service-worker.mjs', siteDirectory]);
    const registration = await page.evaluateHandle(async () =>
      (await navigator.serviceWorker.ready).update(),
    );
    await page.waitForFunction(({waiting}) => waiting, registration);
  }

  test('the app starts without its server', async ({page}) => {
    await server.stop();
    await page.reload();
    await app.openScene();
    await expectLines(app, [0]);
  });

  test('the app exports without its server', async ({page}) => {
    await server.stop();
    await expectInkInExport(page, app);
  });

  test('an open scene still loads its own version’s files after an update', async ({
    page,
  }) => {
    await deployUpdate(page);
    await expectInkInExport(page, app);
  });

  test('an update applies after the last tab closes', async ({
    page,
    context,
  }) => {
    await deployUpdate(page);
    await page.close();

    async function getTitleInNewTab() {
      const newPage = await context.newPage();
      await newPage.goto(server.url);
      const title = await newPage.title();
      await newPage.close();
      return title;
    }
    await expect.poll(getTitleInNewTab).toBe('Version 2');
  });
});
