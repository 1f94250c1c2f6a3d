import {isArrayBuffer} from 'node:util/types';

// Nitro converts only these types. A typed array or undefined throws.
function toSqliteValue(value) {
  if (isArrayBuffer(value)) return new Uint8Array(value);
  if (value === null || /boolean|number|string/.test(typeof value))
    return value;
  throw new TypeError(`Cannot convert ${value} to an SQLiteValue.`);
}

const toResultRow = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof Uint8Array ? value.buffer : value,
    ]),
  );

// The NitroSQLite hybrid object, over an open sqlite-wasm database.
export default function createSqliteModule(database) {
  const runQuery = (query, params = []) =>
    database.selectObjects(
      query,
      params.length > 0 ? params.map(toSqliteValue) : undefined,
    );

  return {
    open() {},

    executeAsync: async (name, query, params) => ({
      results: runQuery(query, params).map(toResultRow),
    }),

    async executeBatchAsync(name, commands) {
      if (commands.length === 0)
        throw new Error('No SQL batch commands provided');
      try {
        runQuery('BEGIN EXCLUSIVE TRANSACTION');
        // As in the real module, `params: []` skips the command.
        for (const {query, params = [[]]} of commands) {
          params.forEach((values) => runQuery(query, values));
        }
        runQuery('COMMIT');
      } catch (error) {
        try {
          runQuery('ROLLBACK');
        } catch {
          // On a full disk SQLite has already rolled back.
        }
        // The real module's errors have a message and no result code.
        throw new Error(error.message);
      }
    },
  };
}
