import {StorageFull} from '../../lib/services/errors';
import {countStrokes, openStoredLibrary} from '../support/stored-library';

let fixture;
let editor;

beforeEach(async () => {
  fixture = await openStoredLibrary();
  ({editor} = fixture);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

// Starts a save whose write stays pending. Returns a function that fails the write.
async function startFailingSave() {
  let rejectWrite;
  jest.spyOn(fixture.projectStore, 'saveBatch').mockReturnValueOnce(
    new Promise((resolve, reject) => {
      rejectWrite = reject;
    }),
  );
  const savePromise = editor.save();
  await jest.advanceTimersByTimeAsync(0);
  return () => {
    rejectWrite(new Error('disk I/O error'));
    return savePromise;
  };
}

describe('autosave', () => {
  it('saves an edit after 1 s', async () => {
    await fixture.drawStrokes(1);
    await jest.advanceTimersByTimeAsync(999);
    expect(await fixture.countStoredStrokes()).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(await fixture.countStoredStrokes()).toBe(1);
  });

  it('is not postponed by continuous editing', async () => {
    await fixture.drawStrokes(1);
    await jest.advanceTimersByTimeAsync(900);
    await fixture.drawStrokes(1);
    await jest.advanceTimersByTimeAsync(100);
    expect(await fixture.countStoredStrokes()).toBe(2);
  });

  it('writes all pending edits in one transaction', async () => {
    const write = jest.spyOn(fixture.driver, 'write');
    await fixture.drawStrokes(5);
    await jest.runAllTimersAsync();
    expect(write).toHaveBeenCalledTimes(1);
  });

  it('reports isSaved only after the write', async () => {
    await fixture.drawStrokes(1);
    expect(fixture.library.store.getState().isSaved).toBe(false);
    await editor.save();
    expect(fixture.library.store.getState().isSaved).toBe(true);
  });

  it('reports the error of a failed write', async () => {
    await fixture.drawStrokes(1);
    const failWrite = await startFailingSave();
    await failWrite();
    expect(fixture.library.store.getState().saveError.message).toBe(
      'disk I/O error',
    );
  });

  it('does not restore a stroke that was undone during a failed write', async () => {
    await fixture.drawStrokes(2);
    const failWrite = await startFailingSave();
    editor.undo();
    await failWrite();
    await editor.save();
    expect(await fixture.countStoredStrokes()).toBe(1);
  });
});

describe('with 10 strokes saved and 2 rejected by SQLITE_FULL', () => {
  beforeEach(async () => {
    await fixture.drawStrokes(10);
    await editor.save();
    await fixture.fillDisk();
    await fixture.drawStrokes(2);
    await editor.save();
  });

  test('the library reports StorageFull', () => {
    expect(fixture.library.store.getState().saveError).toBeInstanceOf(
      StorageFull,
    );
  });

  test('the database keeps 10 strokes', async () => {
    expect(await fixture.countStoredStrokes()).toBe(10);
  });

  test('closing the scene keeps 12 strokes in memory', async () => {
    await editor.putAway();
    expect(countStrokes(editor.store.getState().scene)).toBe(12);
  });

  test('saving resumes without another edit once space is free', async () => {
    await jest.advanceTimersByTimeAsync(10000);
    await fixture.freeDisk();
    await jest.advanceTimersByTimeAsync(3000);
    expect(await fixture.countStoredStrokes()).toBe(12);
    expect(fixture.library.store.getState().saveError).toBeNull();
  });

  test('a duplicate has 12 strokes', async () => {
    await fixture.freeDisk();
    const copyId = await fixture.library.duplicate(
      fixture.projectId,
      jest.fn(),
    );
    expect(await fixture.countStoredStrokes(copyId)).toBe(12);
  });

  test('a scene file has 12 strokes', async () => {
    const bytes = await fixture.saveFile(fixture.projectId);
    const otherDevice = await openStoredLibrary();
    const importedId = await otherDevice.openFile(bytes);
    expect(await otherDevice.countStoredStrokes(importedId)).toBe(12);
  });

  test('deleting the scene discards its unsaved edits', async () => {
    await fixture.library.remove(fixture.projectId);
    await jest.runAllTimersAsync();
    expect(fixture.library.store.getState().saveError).toBeNull();
    expect(await fixture.driver.read('SELECT id FROM projects')).toEqual([]);
  });
});
