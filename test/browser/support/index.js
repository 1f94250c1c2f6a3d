import {expect, test as base} from '@playwright/test';

import driveApp from './app';

export {between} from './hands';
export {expect};

// Each test starts at the empty Library, and fails if the console is not empty at its end.
export const test = base.extend({
  async app({page}, run) {
    const complaints = [];
    page.on('console', (message) => complaints.push(message.text()));
    page.on('pageerror', (error) => complaints.push(error.stack));
    await page.goto('/');
    await run(await driveApp(page));
    expect(complaints).toEqual([]);
  },
});
