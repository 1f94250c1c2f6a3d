import {expect, test} from './support';
import {downloadExport, setExportOptions} from './support/exports';
import {drawLines} from './support/lines';
import {chooseSceneFile, downloadSceneFile} from './support/scene-files';

test('a full session only downloads the site’s own files', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.control('New Scene').waitFor();
  const requests = new Set();
  context.on('request', (request) =>
    requests.add(`${request.method()} ${new URL(request.url()).origin}`),
  );
  page.on('websocket', (socket) => requests.add(socket.url()));

  await page.reload();
  await app.createScene({Width: 640, Height: 360, Length: 2});
  for (const toolName of ['Pen', 'Gum eraser']) {
    await app.press(toolName);
    await drawLines(app, [6]);
  }
  await app.press('Play');
  await app.press('Stop');
  await app.press('Library');
  const download = await downloadSceneFile(page, app, 'Untitled 1');
  await app.openScene();
  for (const format of ['PNG sequence', 'GIF', 'MP4', 'Levels + X-Sheet']) {
    await app.press('Export');
    await setExportOptions(app, format);
    await downloadExport(page, app);
    await app.press('Back');
  }
  await app.press('Library');
  await chooseSceneFile(page, app, await download.path());
  await app.press('Settings');
  await expect(page.getByText('No data leaves this device')).toBeVisible();

  expect([...requests]).toEqual([`GET ${baseURL}`]);
});

// Resolves the directive that blocked a request to `url`, or rejects if none did.
function getViolatedDirective(url) {
  return new Promise((resolve, reject) => {
    globalThis.addEventListener('securitypolicyviolation', (event) =>
      resolve(event.effectiveDirective),
    );
    fetch(url, {mode: 'no-cors'}).then(
      () => reject(new Error(`Request was not blocked: ${url}`)),
      () => {},
    );
  });
}

for (const {scopeName, getScope} of [
  {scopeName: 'the page', getScope: (page) => page},
  {scopeName: 'a worker', getScope: (page) => page.workers()[0]},
]) {
  test(`the content security policy blocks a cross-origin request from ${scopeName}`, async ({
    page,
    baseURL,
  }) => {
    await page.goto('/');
    await page.getByText('No scenes yet').waitFor();
    // The test server itself, under a second origin.
    const url = baseURL.replace('localhost', 'other.localhost');
    expect(await getScope(page).evaluate(getViolatedDirective, url)).toBe(
      'connect-src',
    );
  });
}
