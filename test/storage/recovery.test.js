import {DEFAULT_PROJECT} from '../../lib/scene/records';
import {
  NewerDatabase,
  StorageCorrupt,
  StorageFull,
} from '../../lib/services/errors';
import openSqlProjectStore from '../../lib/storage/project-store';
import openSqlite from '../support/sqlite';
import {openStoredLibrary} from '../support/stored-library';

let fixture;
let driver;
let projectStore;

beforeEach(async () => {
  fixture = await openStoredLibrary();
  ({driver, projectStore} = fixture);
  await fixture.drawStrokes(20);
  await fixture.editor.save();
});

describe('opening the database', () => {
  it('rejects a newer schema version without writing', async () => {
    await driver.read('PRAGMA user_version = 999');
    const write = jest.spyOn(driver, 'write');
    await expect(openSqlProjectStore(driver)).rejects.toThrow(NewerDatabase);
    expect(write).not.toHaveBeenCalled();
  });

  it('rejects a file that is not a database without writing', async () => {
    const invalidDriver = await openSqlite(new Uint8Array(4096).fill(7));
    const write = jest.spyOn(invalidDriver, 'write');
    await expect(openSqlProjectStore(invalidDriver)).rejects.toThrow(
      'not a database',
    );
    expect(write).not.toHaveBeenCalled();
  });

  it('succeeds when every write fails', async () => {
    jest.spyOn(driver, 'write').mockRejectedValue(new Error('disk I/O error'));
    const reopenedStore = await openSqlProjectStore(driver);
    expect(await reopenedStore.listProjects()).toHaveLength(1);
  });

  it('purges an incomplete project', async () => {
    await driver.read('UPDATE projects SET isWhole = 0');
    await openSqlProjectStore(driver);
    expect(await fixture.countRows()).toBe(0);
  });
});

describe('a damaged project', () => {
  it.each([
    ['width', 0, DEFAULT_PROJECT.width],
    ['fps', -1, DEFAULT_PROJECT.fps],
    ['frameCount', 1e9, DEFAULT_PROJECT.frameCount],
    ['paperColor', '', DEFAULT_PROJECT.paperColor],
    ['updatedAt', 'yesterday', '1970-01-01T00:00:00.000Z'],
  ])('with %s = %p is listed with %p', async (column, value, expected) => {
    await driver.read(`UPDATE projects SET ${column} = ?`, [value]);
    const [project] = await projectStore.listProjects();
    expect(project[column]).toBe(expected);
  });

  it('without levels fails to load', async () => {
    await driver.read('DELETE FROM levels');
    await expect(projectStore.loadProject(fixture.projectId)).rejects.toThrow(
      StorageCorrupt,
    );
  });

  it('with a corrupt page raises StorageCorrupt from loadStrokes', async () => {
    const [{id: drawingId}] = await driver.read('SELECT id FROM drawings');
    await driver.read(
      `UPDATE sqlite_dbpage SET data = zeroblob(length(data))
      WHERE pgno = (SELECT rootpage FROM sqlite_schema WHERE name = 'strokes')`,
    );
    await driver.read('PRAGMA shrink_memory');
    await expect(projectStore.loadStrokes(drawingId)).rejects.toThrow(
      StorageCorrupt,
    );
  });
});

describe('deleteProject', () => {
  it('succeeds at max_page_count', async () => {
    await fixture.fillDisk();
    await projectStore.deleteProject(fixture.projectId);
    expect(await fixture.countRows()).toBe(0);
  });

  it('deletes in batches when the journal fits only 3 strokes', async () => {
    const {write} = driver;
    const countStrokes = async () =>
      (await driver.read('SELECT id FROM strokes')).length;
    jest.spyOn(driver, 'write').mockImplementation(async (commands) => {
      const [{sql, rows}] = commands;
      // Deleting a parent row cascades to every stroke.
      const deletedCount = sql.includes('FROM strokes')
        ? rows.length
        : await countStrokes();
      if (sql.startsWith('DELETE') && deletedCount > 3) throw new StorageFull();
      await write(commands);
    });
    await projectStore.deleteProject(fixture.projectId);
    expect(await fixture.countRows()).toBe(0);
  });

  it('keeps the project intact when its first write fails', async () => {
    jest.spyOn(driver, 'write').mockRejectedValueOnce(new StorageFull());
    await expect(projectStore.deleteProject(fixture.projectId)).rejects.toThrow(
      StorageFull,
    );
    expect(await fixture.countStoredStrokes()).toBe(20);
  });

  it('hides the project when the later writes fail', async () => {
    const {write} = driver;
    jest
      .spyOn(driver, 'write')
      .mockImplementationOnce(write)
      .mockRejectedValue(new StorageFull());
    await projectStore.deleteProject(fixture.projectId);
    expect(await projectStore.listProjects()).toEqual([]);
  });
});
