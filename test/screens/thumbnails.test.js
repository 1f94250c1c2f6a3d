import surfaces from '../../lib/platform/native/surfaces';
import createThumbnails from '../../lib/screens/library/thumbnails';
import {StorageFull} from '../../lib/services/errors';
import createMemoryFiles from '../stand-ins/memory-files';
import {createSceneFile, createTestLibrary} from '../support/scene-files';

let files;
let library;
let thumbnails;
let projectId;

beforeEach(async () => {
  const testLibrary = await createTestLibrary();
  library = testLibrary.library;
  files = createMemoryFiles();
  thumbnails = createThumbnails(library, {files, surfaces});
  projectId = await testLibrary.openFile(createSceneFile());
});

// Flushes the autosave timer.
afterEach(() => library.saveAll());

function requestThumbnail(signal = new AbortController().signal) {
  library.refresh();
  const [project] = library.store.getState().projects;
  return thumbnails.getThumbnailUri(project, signal);
}

test('an unchanged scene is not rendered again', async () => {
  await requestThumbnail();
  const write = jest.spyOn(files, 'write');

  await requestThumbnail();

  expect(write).not.toHaveBeenCalled();
});

test('a thumbnail is rendered again after the system clears the cache', async () => {
  await requestThumbnail();
  files.contents.clear();

  await requestThumbnail();

  expect(files.contents.size).toBe(1);
});

test('an aborted request renders nothing', async () => {
  await requestThumbnail(AbortSignal.abort());
  expect(files.contents.size).toBe(0);
});

test('a failed write does not block later requests', async () => {
  files.free = 0;
  await expect(requestThumbnail()).rejects.toThrow(StorageFull);
  files.free = Infinity;

  await requestThumbnail();

  expect(files.contents.size).toBe(1);
});

test('removing a thumbnail during its render leaves no file', async () => {
  let removal;
  function encodePng(surface) {
    removal = thumbnails.removeThumbnail(projectId);
    return surfaces.encodePng(surface);
  }
  thumbnails = createThumbnails(library, {
    files,
    surfaces: {...surfaces, encodePng},
  });

  await requestThumbnail();
  await removal;

  expect(files.contents.size).toBe(0);
});
