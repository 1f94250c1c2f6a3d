import {byId} from '../scene/records';
import {clearColumns, loadColumn, saveColumns} from './cells';
import migrate from './migrations';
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
    const needed = commands.filter(({rows}) => rows.length > 0);
    if (needed.length > 0) await driver.write(needed);
  }

  const deleteProject = (id) => write([projects.remove([id])]);

  // A scene that is not whole is never listed, so one left behind only takes room.
  const tryToDelete = (ids) => Promise.allSettled(ids.map(deleteProject));

  const unfinished = await projects.select(driver, 'WHERE NOT isWhole');
  await tryToDelete(unfinished.map(({id}) => id));

  return {
    deleteProject,

    listProjects: () => projects.select(driver, 'WHERE isWhole'),

    saveBatch: (batch) => write(commandsFor(batch)),

    loadStrokes: (drawingId) =>
      strokes.select(
        driver,
        'WHERE drawingId = ? ORDER BY [order], id',
        drawingId,
      ),

    async saveProject(scene, fill) {
      const {id} = scene.project;
      await write(commandsFor({...scene, strokes: {}}));
      try {
        await fill?.((ink) => write([strokes.save(ink)]));
        await write([
          {sql: 'UPDATE projects SET isWhole = 1 WHERE id = ?', rows: [[id]]},
        ]);
      } catch (error) {
        await tryToDelete([id]);
        throw error;
      }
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
