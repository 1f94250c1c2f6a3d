import {loadSqlite} from '../../support/sqlite';
import {createDisk} from './disk';

const MAX_PAGE_COUNT = 2 ** 30;

// The state that outlives the app's process, and what the app sent to the system.
export default async function createDevice() {
  const {config, oo1} = await loadSqlite();
  // sqlite-wasm logs every failed statement, including the expected ones.
  config.warn = () => {};
  const database = new oo1.DB();
  const disk = createDisk();
  const {freeBytes} = disk;

  return {
    database,
    disk,
    settings: new Map(),
    documents: [],
    photos: [],
    sharedFiles: [],
    videoFrames: [],
    hasPhotoPermission: true,
    hasLeftApp: false,

    setDiskFull(isFull) {
      disk.freeBytes = isFull ? 0 : freeBytes;
      // SQLite raises a limit below the current page count to that count.
      database.exec(`PRAGMA max_page_count = ${isFull ? 1 : MAX_PAGE_COUNT}`);
    },

    countRows: (table) => database.selectValue(`SELECT count(*) FROM ${table}`),
  };
}
