import openLibrary from '../../lib/editor/library';
import {addStroke} from '../../lib/scene/inking';
import openSqlProjectStore from '../../lib/storage/project-store';
import {cellAt, loadWhole, saveWhole, sceneWith, straightLine} from './scenes';
import openSqlite from './sqlite';

// Larger than a database page, so that saving it always grows the file.
export const LONG_LINE = straightLine([0, 0], [100, 0], {count: 400});

export const countStrokes = (scene) =>
  Object.values(scene.strokes).flat().length;

// Returns a library on real SQLite that contains `scene`, with the scene's editor.
export async function openStoredLibrary(scene = sceneWith('1')) {
  const driver = await openSqlite();
  const projectStore = await openSqlProjectStore(driver);
  await saveWhole(projectStore, scene);
  const library = await openLibrary(projectStore);
  const projectId = scene.project.id;
  const editor = await library.editorOf(projectId);

  return {
    driver,
    projectStore,
    library,
    projectId,
    editor,
    fillDisk: () => driver.read('PRAGMA max_page_count = 1'),
    freeDisk: () => driver.read('PRAGMA max_page_count = 1000000'),
    countStoredStrokes: async (id = projectId) =>
      countStrokes(await loadWhole(projectStore, id)),

    async drawStrokes(count, frame = 1) {
      for (let index = 0; index < count; index++) {
        await editor.edit(
          'stroke',
          (currentScene, cell) => addStroke(currentScene, cell, LONG_LINE),
          cellAt(scene, frame),
        );
      }
    },
  };
}
