import {readFile} from 'node:fs/promises';

import {expect} from '@playwright/test';
import {unzipSync} from 'fflate';
import {PNG} from 'pngjs';

import {downloadExport, setExportOptions} from './exports';
import {between} from './hands';

// Horizontal test lines near the centre of the paper, identified by row index.

export const getLineCenter = (index) => ({x: 500, y: 320 + 30 * index});

export function getLinePoints(index, sampleCount) {
  const {x, y} = getLineCenter(index);
  return between({x: x - 150, y}, {x: x + 150, y}, sampleCount);
}

export async function drawLines(app, indexes, sampleCount) {
  for (const index of indexes) {
    await app.pen.draw(getLinePoints(index, sampleCount));
  }
}

export async function expectLines(app, indexes) {
  for (const index of indexes) await app.expectInk(getLineCenter(index), 1);
}

// Exports frame 1 from the Canvas as a PNG, and expects it to contain ink.
export async function expectInkInExport(page, app) {
  await app.press('Export');
  await setExportOptions(app, 'PNG sequence', {'To frame': 1});
  const download = await downloadExport(page, app);
  const [png] = Object.values(unzipSync(await readFile(await download.path())));
  expect(PNG.sync.read(Buffer.from(png)).data.includes(0x22)).toBe(true);
}
