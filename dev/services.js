import browserServices from '../lib/platform/browser';
import createFrameEncoder from '../lib/platform/browser/frame-encoder';
import createZip from '../lib/platform/browser/zip';
import createMemoryFiles from '../test/stand-ins/memory-files';
import createMemoryPhotoLibrary from '../test/stand-ins/memory-photo-library';
import createMemoryProjectStore from '../test/stand-ins/memory-project-store';
import createMemorySettingsStore from '../test/stand-ins/memory-settings-store';
import bouncingBall from './bouncing-ball';

export const projectStore = createMemoryProjectStore();
export const files = createMemoryFiles();
export const photoLibrary = createMemoryPhotoLibrary();

// Nothing here outlasts the page, so the sandbox never touches real work.
export default {
  ...browserServices,
  files,
  photoLibrary,
  frameEncoder: createFrameEncoder(files),
  zip: createZip(files),
  settingsStore: createMemorySettingsStore(),
  async openProjectStore() {
    const scene = bouncingBall();
    await projectStore.saveProject(scene, (saveStrokes) =>
      saveStrokes(Object.values(scene.strokes).flat()),
    );
    return projectStore;
  },
};
