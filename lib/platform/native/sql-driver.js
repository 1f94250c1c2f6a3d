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

let database = null;

export default function openSqlDriver() {
  // A name can be opened only once.
  database ??= open({name: 'threepeg.db'});
  return {
    async read(sql, values) {
      const {results} = await database.executeAsync(sql, values);
      return results.map(fromNative);
    },

    // Not transaction(): on a full disk, its failing rollback hides the cause.
    async write(commands) {
      try {
        await database.executeBatchAsync(commands.map(toCommand));
      } catch (error) {
        const isFull =
          /disk is full/.test(error.message) || (await isDiskFull());
        throw isFull ? new StorageFull() : error;
      }
    },
  };
}
