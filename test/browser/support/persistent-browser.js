import {chromium} from '@playwright/test';

import driveApp from './app';

// Launches Chromium on an on-disk profile and opens the app. Launches within one
// test share the profile. Playwright's default contexts keep OPFS in memory.
export default async function launchPersistentBrowser(testInfo) {
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
  );
  const session = await context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  const pid = processInfo.find(({type}) => type === 'browser').id;
  const [page] = context.pages();
  await page.goto('/');

  return {
    page,
    app: await driveApp(page),
    close: () => context.close(),

    // Playwright makes the browser a process group leader, so signalling -pid
    // also kills its renderer and storage processes.
    async kill() {
      const closePromise = context.waitForEvent('close');
      process.kill(-pid, 'SIGKILL');
      await closePromise;
    },
  };
}
