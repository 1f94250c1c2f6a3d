import {addStroke} from '../../lib/scene/inking';
import {createTestLibrary} from './scene-files';
import {cellAt, sceneWith, straightLine} from './scenes';

// Larger than a database page, so that saving it always grows the file.
export const LONG_LINE = straightLine([0, 0], [100, 0], {count: 400});

export const countStrokes = (scene) =>
  Object.values(scene.strokes).flat().length;

// Extends createTestLibrary with a stored `scene` and its editor.
export async function openStoredLibrary(scene = sceneWith('1')) {
  const testLibrary = await createTestLibrary();
  const {driver, library, loadScene} = testLibrary;
  await library.add(scene, (saveStrokes) =>
    saveStrokes(Object.values(scene.strokes).flat()),
  );
  const projectId = scene.project.id;
  const editor = await library.editorOf(projectId);

  return {
    ...testLibrary,
    projectId,
    editor,
    fillDisk: () => driver.read('PRAGMA max_page_count = 1'),
    freeDisk: () => driver.read('PRAGMA max_page_count = 1000000'),
    countStoredStrokes: async (id = projectId) =>
      countStrokes(await loadScene(id)),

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
