import {expect} from '@playwright/test';
import {PNG} from 'pngjs';

import {handsOn} from './hands';
import {storedDrawings} from './stored';

// Drives the app as a person does, by the names of its controls.
export default async function driveApp(page) {
  const control = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true});
  const paper = page.getByLabel('Paper', {exact: true});

  const app = {
    ...(await handsOn(page)),
    control,
    paper,
    press: (name, role) => control(name, role).click(),
    type: (name, text) => control(name, 'textbox').fill(String(text)),

    async createScene(fields = {}) {
      await app.press('New Scene');
      for (const [name, text] of Object.entries(fields))
        await app.type(name, text);
      await app.press('Create');
      await app.seePaper();
    },

    async openScene(name = 'Untitled 1') {
      await app.press(`Open ${name}`);
      await app.seePaper();
    },

    async seePaper() {
      await paper.waitFor();
      await page.locator('canvas').first().waitFor();
    },

    async setBrush(fields) {
      await app.press('Brush');
      for (const [name, text] of Object.entries(fields))
        await app.type(name, text);
      await page.keyboard.press('Escape');
    },

    // The red, green and blue on the screen at a point of the window.
    async colorAt({x, y}) {
      const shot = await page.screenshot({
        clip: {x: Math.floor(x), y: Math.floor(y), width: 1, height: 1},
      });
      return [...PNG.sync.read(shot).data.subarray(0, 3)];
    },

    // How much of the default ink lies on white paper there, from 0 to 1.
    inkAt: async (point) =>
      (255 - Math.max(...(await app.colorAt(point)))) / (255 - 0x22),

    expectInk: (point, amount) =>
      expect.poll(() => app.inkAt(point)).toBeCloseTo(amount, 1),

    // Waits until the bottom level's stored drawings have these many strokes each, and gives them.
    async expectStored(strokeCounts) {
      let drawings;
      await expect
        .poll(async () => {
          drawings = await storedDrawings(page);
          return drawings?.map(({strokes}) => strokes.length);
        })
        .toEqual(strokeCounts);
      return drawings;
    },
  };
  return app;
}
