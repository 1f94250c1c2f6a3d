import {StorageFull} from '../../services/errors';

function run(database, {sql, rows = [[]]}) {
  const statement = database.prepare(sql);
  try {
    for (const values of rows) {
      if (values.length > 0) statement.bind(values);
      statement.stepReset();
    }
  } finally {
    statement.finalize();
  }
}

// The SQL driver over an open sqlite-wasm database.
export default function createWasmDriver({capi}, database) {
  return {
    read: async (sql, values) =>
      database.selectObjects(sql, values?.length ? values : undefined),

    async write(commands) {
      try {
        database.exec('BEGIN IMMEDIATE');
        commands.forEach((command) => run(database, command));
        database.exec('COMMIT');
      } catch (error) {
        // On a full disk SQLite may have rolled back by itself.
        if (!capi.sqlite3_get_autocommit(database)) database.exec('ROLLBACK');
        throw error.resultCode === capi.SQLITE_FULL ? new StorageFull() : error;
      }
    },
  };
}
