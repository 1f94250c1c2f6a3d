import {
  createEntries,
  createStrokeJson,
  encodePoints,
  zipEntries,
} from '../../support/scene-files';
import {straightLine} from '../../support/scenes';
import {chooseSceneFile} from './scene-files';

// 1,000 strokes of 4 kB each: larger than the reserved journal.
function createLargeSceneFile() {
  const {points} = straightLine([100, 100], [300, 100], {count: 200});
  const strokes = Array(1000).fill(
    createStrokeJson({points: encodePoints(points)}),
  );
  const buffer = zipEntries({
    // Frame 1 is blank, so the thumbnail is cheap to render.
    ...createEntries({scene: {name: 'Large'}, level: {exposures: []}}),
    'drawings/0-1.json': {strokes},
  });
  return {name: 'Large.threepeg', mimeType: 'application/zip', buffer};
}

// Starts importing a 4 MB scene named "Large".
export const importLargeScene = (page, app) =>
  chooseSceneFile(page, app, createLargeSceneFile());

export const getSceneNames = (page) =>
  page
    .getByRole('button', {name: /^More for /})
    .evaluateAll((buttons) =>
      buttons.map(({ariaLabel}) => ariaLabel.replace('More for ', '')),
    );

export const waitForThumbnail = (app, sceneName) =>
  app.control(`Open ${sceneName}`).locator('img').waitFor({state: 'attached'});

export async function duplicateScene(app, sceneName) {
  await app.press(`More for ${sceneName}`);
  await app.press('Duplicate', 'menuitem');
}

export async function deleteScene(app, sceneName) {
  await app.press(`More for ${sceneName}`);
  await app.press('Delete', 'menuitem');
  await app.press('Delete');
}
