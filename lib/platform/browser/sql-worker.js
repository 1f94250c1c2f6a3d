import loadSqlite from '@sqlite.org/sqlite-wasm';

import {StorageFull} from '../../services/errors';
import createWasmDriver from './wasm-driver';

async function open() {
  const sqlite = await loadSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({
    directory: 'database',
    // Without this, a failed start deletes the whole folder.
    preserveOnInitFailure: true,
  });
  return createWasmDriver(sqlite, new pool.OpfsSAHPoolDb('/threepeg.db'));
}

const opening = open();

globalThis.onmessage = async ({data: {call, values}, ports: [reply]}) => {
  try {
    const driver = await opening;
    reply.postMessage({result: await driver[call](...values)});
  } catch (error) {
    reply.postMessage({
      message: error.message,
      isFull: error instanceof StorageFull,
    });
  }
};
