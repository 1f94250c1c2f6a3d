import {open} from 'react-native-nitro-sqlite';

import {StorageFull} from '../../services/errors';
import {isDiskFull} from './files';

// The library takes only a true ArrayBuffer, and copies it only when its turn comes.
const toNative = (value) =>
  value instanceof Uint8Array ? value.slice().buffer : value;

function fromNative(row) {
  for (const [column, value] of Object.entries(row)) {
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value);
  }
  return row;
}

// A command with an empty list of params would be skipped.
const toCommand = ({sql, rows}) =>
  rows
    ? {query: sql, params: rows.map((values) => values.map(toNative))}
    : {query: sql};

// Errors carry no result code. SQLite reports ENOSPC from fsync() or open() as
// an I/O or open error, so those count only if the device has no free space.
async function isStorageFullError({message}) {
  if (message.includes('disk is full')) return true;
  return /disk I\/O error|unable to open/.test(message) && isDiskFull();
}

let database = null;

export default function openSqlDriver() {
  // A name can be opened only once.
  database ??= open({name: 'threepeg.db'});
  return {
    async read(sql, values) {
      // `results` is a native getter that would convert every row a second time.
      const {rows} = await database.executeAsync(sql, values);
      return Array.from({length: rows.length}, (_, index) =>
        fromNative(rows.item(index)),
      );
    },

    // Not transaction(): on a full disk, its failing rollback hides the cause.
    async write(commands) {
      try {
        await database.executeBatchAsync(commands.map(toCommand));
      } catch (error) {
        throw (await isStorageFullError(error)) ? new StorageFull() : error;
      }
    },
  };
}
