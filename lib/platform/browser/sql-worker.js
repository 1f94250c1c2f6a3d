import loadSqlite from '@sqlite.org/sqlite-wasm';

import {StorageFull} from '../../services/errors';
import files from './files';
import createWasmDriver from './wasm-driver';

const MAX_RETRY_COUNT = 50;
const RETRY_DELAY_MS = 100;
const RESERVE_PATH = 'quota-reserve';
const RESERVE_BYTES = 64 * 2 ** 10;

// The VFS reports every OPFS exception as SQLITE_IOERR and passes the original
// only to its logger. That original tells an exceeded quota from other failures.
let fileSystemError = null;
globalThis.sqlite3ApiConfig = {
  // The warnings repeat errors that are also thrown.
  warn() {},
  error(...args) {
    fileSystemError ??= args.find((arg) => arg instanceof Error);
  },
};

async function installVfs(sqlite, retryCount = 0) {
  try {
    return await sqlite.installOpfsSAHPoolVfs({
      directory: 'database',
      // Without this, a failed initialisation deletes the directory.
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
    });
  } catch (error) {
    // A closing tab releases the tab lock before its worker releases the files.
    const isLocked = error.name === 'NoModificationAllowedError';
    if (!isLocked || retryCount === MAX_RETRY_COUNT) throw error;
    await new Promise((resolve) => {
      setTimeout(resolve, RETRY_DELAY_MS);
    });
    return installVfs(sqlite, retryCount + 1);
  }
}

async function openDriver() {
  const sqlite = await loadSqlite();
  // Installing the VFS creates a temporary file, which fails on an exhausted
  // quota. The reserve file holds quota for it between launches, where it fits.
  await files.remove(RESERVE_PATH).catch(() => {});
  const {OpfsSAHPoolDb} = await installVfs(sqlite);
  await files
    .write(RESERVE_PATH, new Uint8Array(RESERVE_BYTES))
    .catch(() => {});
  return createWasmDriver(sqlite, new OpfsSAHPoolDb('/threepeg.db'));
}

const serializeError = (error) => ({
  message: error.message,
  isStorageFull:
    error instanceof StorageFull || error.name === 'QuotaExceededError',
});

const driverPromise = openDriver();

globalThis.onmessage = async ({data: {method, args}, ports: [replyPort]}) => {
  try {
    const driver = await driverPromise;
    fileSystemError = null;
    replyPort.postMessage({result: await driver[method](...args)});
  } catch (error) {
    replyPort.postMessage({error: serializeError(fileSystemError ?? error)});
  }
};

globalThis.postMessage('ready');
