import {byId} from '../scene/records';
import {StorageCorrupt} from '../services/errors';
import {clearColumns, loadColumn, saveColumns} from './cells';
import reserveJournal from './journal';
import migrate from './migrations';
import purgeProject from './purge-project';
import {drawings, levels, projects, strokes} from './tables';

const kept = (table = {}) => Object.values(table).filter(Boolean);

const removed = (table = {}) =>
  Object.keys(table).filter((id) => table[id] === null);

// Renumbered drawings swap numbers, which would clash halfway through.
const freeNumbers = (records) => ({
  sql: 'UPDATE drawings SET number = -number WHERE id = ?',
  rows: records.map(({id}) => [id]),
});

// Children go before their parents do, and come after them.
const commandsFor = ({project, columns = {}, ...batch}) => [
  strokes.remove(removed(batch.strokes)),
  clearColumns(Object.keys(columns)),
  drawings.remove(removed(batch.drawings)),
  levels.remove(removed(batch.levels)),
  projects.save(project ? [project] : []),
  levels.save(kept(batch.levels)),
  freeNumbers(kept(batch.drawings)),
  drawings.save(kept(batch.drawings)),
  saveColumns(columns),
  strokes.save(kept(batch.strokes)),
];

// The ProjectStore over a SQL driver, which has read(sql, values) and
// write(commands). A write runs each command's `sql` once for each of its
// `rows`, or once if it names none, all in one transaction.
export default async function openSqlProjectStore(driver) {
  await migrate(driver);

  async function write(commands) {
    const nonEmptyCommands = commands.filter(({rows}) => rows.length > 0);
    if (nonEmptyCommands.length > 0) await driver.write(nonEmptyCommands);
  }

  // Queries ignore a project whose isWhole is 0, so this write is the atomic
  // step of an insert or delete that spans several transactions.
  const setIsWhole = (id, isWhole) =>
    write([
      {
        sql: 'UPDATE projects SET isWhole = ? WHERE id = ?',
        rows: [[Number(isWhole), id]],
      },
    ]);

  const incompleteProjects = await projects.select(driver, 'WHERE NOT isWhole');
  await reserveJournal(driver);
  for (const {id} of incompleteProjects) await purgeProject(driver, id);

  return {
    listProjects: () => projects.select(driver, 'WHERE isWhole'),

    saveBatch: (batch) => write(commandsFor(batch)),

    async loadStrokes(drawingId) {
      try {
        return await strokes.select(
          driver,
          'WHERE drawingId = ? ORDER BY [order], id',
          drawingId,
        );
      } catch (error) {
        // The native driver exposes SQLITE_CORRUPT only as message text.
        const isCorrupt = error.message.includes('disk image is malformed');
        throw isCorrupt ? new StorageCorrupt(error.message) : error;
      }
    },

    async saveProject(scene, fill) {
      const {id} = scene.project;
      await write(commandsFor({...scene, strokes: {}}));
      try {
        await fill?.((records) => write([strokes.save(records)]));
        await setIsWhole(id, true);
      } catch (error) {
        await purgeProject(driver, id);
        throw error;
      }
    },

    async deleteProject(id) {
      await setIsWhole(id, false);
      await purgeProject(driver, id);
    },

    async loadProject(id) {
      const [project] = await projects.select(
        driver,
        'WHERE id = ? AND isWhole',
        id,
      );
      if (!project) return null;
      const [levelList, drawingList] = await Promise.all([
        levels.select(driver, 'WHERE projectId = ?', id),
        drawings.select(
          driver,
          'WHERE levelId IN (SELECT id FROM levels WHERE projectId = ?)',
          id,
        ),
      ]);
      if (levelList.length === 0) {
        throw new StorageCorrupt(
          'The scene is damaged: its levels are missing.',
        );
      }
      const columns = await Promise.all(
        levelList.map(async (level) => [
          level.id,
          await loadColumn(driver, level.id),
        ]),
      );
      return {
        project,
        levels: byId(levelList),
        drawings: byId(drawingList),
        columns: Object.fromEntries(columns),
        strokes: {},
      };
    },
  };
}
