import createWasmDriver from '../../lib/platform/browser/wasm-driver';

let loading = null;

// The package is an ES module that reads import.meta, so Node loads it and not the test runner.
export function loadSqlite() {
  const nodeRequire = process
    .getBuiltinModule('module')
    .createRequire(__filename);
  loading ??= nodeRequire('@sqlite.org/sqlite-wasm').default();
  return loading;
}

// Real SQLite in memory, empty or holding a database file's bytes.
export default async function openSqlite(bytes) {
  const sqlite = await loadSqlite();
  // The warnings repeat errors that are also thrown.
  sqlite.config.warn = () => {};
  const {capi, oo1, wasm} = sqlite;
  const database = new oo1.DB();
  if (bytes) {
    const copy = wasm.alloc(bytes.length);
    wasm.heap8u().set(bytes, copy);
    const flags =
      capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    capi.sqlite3_deserialize(
      database,
      'main',
      copy,
      bytes.length,
      bytes.length,
      flags,
    );
  }
  return createWasmDriver(sqlite, database);
}
