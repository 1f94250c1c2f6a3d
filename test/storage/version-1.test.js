import {readFileSync} from 'node:fs';

import {openSettings} from '../../lib/storage/settings';
import EXPECTED_SCENE from '../fixtures/version-1/expected-scene.json';
import createMemorySettingsStore from '../stand-ins/memory-settings-store';
import {createTestLibrary, getSceneContent} from '../support/scene-files';

// Version 1 of the web build wrote these fixtures, and every later version
// must read them. Never regenerate them: add a directory for the new version.
const readFixture = (fileName) =>
  readFileSync(`${__dirname}/../fixtures/version-1/${fileName}`);

test('the version-1 database loads with its scene intact', async () => {
  const {projectStore, loadScene} = await createTestLibrary(
    readFixture('threepeg.db'),
  );

  const [{id}] = await projectStore.listProjects();

  expect(getSceneContent(await loadScene(id))).toMatchObject(EXPECTED_SCENE);
});

test('the version-1 database accepts writes to every table', async () => {
  const {projectStore, library, loadScene} = await createTestLibrary(
    readFixture('threepeg.db'),
  );
  const [{id}] = await projectStore.listProjects();

  const copy = await loadScene(await library.duplicate(id, jest.fn()));

  expect(getSceneContent(copy).levels).toMatchObject(EXPECTED_SCENE.levels);
});

test('the version-1 scene file opens with its scene intact', async () => {
  const {openFile, loadScene} = await createTestLibrary();

  const id = await openFile(readFixture('scene.threepeg'));

  expect(getSceneContent(await loadScene(id))).toMatchObject(EXPECTED_SCENE);
});

test('the version-1 settings record loads with every value intact', async () => {
  const text = readFixture('settings.json').toString();
  const {version, ...expectedSettings} = JSON.parse(text);

  const settings = await openSettings(
    createMemorySettingsStore(text),
    jest.fn(),
  );

  expect(settings.getState()).toMatchObject(expectedSettings);
});
