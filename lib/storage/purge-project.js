import {StorageFull} from '../services/errors';
import {levels, projects, strokes} from './tables';

const LEVEL_IDS = 'SELECT id FROM levels WHERE projectId = ?';
const DRAWING_IDS = `SELECT id FROM drawings WHERE levelId IN (${LEVEL_IDS})`;
const STROKE_IDS = `SELECT id FROM strokes WHERE drawingId IN (${DRAWING_IDS})`;

// Resolves false if the transaction's journal does not fit on the disk.
async function tryDelete(driver, table, ids) {
  try {
    await driver.write([table.remove(ids)]);
    return true;
  } catch (error) {
    if (error instanceof StorageFull) return false;
    throw error;
  }
}

// Bisects `ids` until each transaction fits. Skips a single row that does not.
async function deleteInBatches(driver, table, ids) {
  if (ids.length === 0) return;
  const isDeleted = await tryDelete(driver, table, ids);
  if (isDeleted || ids.length === 1) return;
  const middleIndex = Math.floor(ids.length / 2);
  await deleteInBatches(driver, table, ids.slice(middleIndex));
  await deleteInBatches(driver, table, ids.slice(0, middleIndex));
}

async function deleteRows(driver, projectId) {
  if (await tryDelete(driver, projects, [projectId])) return;
  // The cascading delete needs a journal about as large as the scene.
  const selectIds = async (sql) =>
    (await driver.read(sql, [projectId])).map(({id}) => id);
  await deleteInBatches(driver, strokes, await selectIds(STROKE_IDS));
  await deleteInBatches(driver, levels, await selectIds(LEVEL_IDS));
  await tryDelete(driver, projects, [projectId]);
}

// Deletes the rows of a project whose isWhole is 0. Never rejects.
export default async function purgeProject(driver, projectId) {
  try {
    await deleteRows(driver, projectId);
  } catch {
    // The remaining rows are never listed, and the next launch retries.
  }
}
