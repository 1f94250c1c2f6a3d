import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {open} from 'react-native-nitro-sqlite';

import openSqlDriver from '../../lib/platform/native/sql-driver';
import {StorageFull} from '../../lib/services/errors';

jest.mock('@dr.pogodin/react-native-fs', () => ({getFSInfo: jest.fn()}));
jest.mock('react-native-nitro-sqlite', () => ({open: jest.fn()}));

const GIB = 2 ** 30;

const database = {executeAsync: jest.fn(), executeBatchAsync: jest.fn()};
open.mockReturnValue(database);
const driver = openSqlDriver();

describe('the native SQL driver', () => {
  it.each([
    ['database or disk is full', GIB, true],
    ['disk I/O error', 0, true],
    ['unable to open database file', 0, true],
    ['disk I/O error', GIB, false],
    ['FOREIGN KEY constraint failed', 0, false],
    ['database disk image is malformed', 0, false],
  ])(
    'maps %p with %d bytes free to StorageFull: %p',
    async (message, freeSpace, expected) => {
      getFSInfo.mockResolvedValue({freeSpace});
      database.executeBatchAsync.mockRejectedValueOnce(new Error(message));
      await expect(
        driver.write([{sql: 'DELETE FROM strokes'}]),
      ).rejects.toThrow(expected ? StorageFull : message);
    },
  );

  it('binds a Uint8Array view as an ArrayBuffer of the same length', async () => {
    const view = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);
    await driver.write([
      {sql: 'UPDATE strokes SET points = ?', rows: [[view]]},
    ]);
    const [[{params}]] = database.executeBatchAsync.mock.lastCall;
    expect(params).toStrictEqual([[Uint8Array.of(2, 3).buffer]]);
  });

  it('omits params for a command without rows', async () => {
    await driver.write([{sql: 'DELETE FROM strokes'}]);
    expect(database.executeBatchAsync).toHaveBeenLastCalledWith([
      {query: 'DELETE FROM strokes'},
    ]);
  });

  it('reads a blob as a Uint8Array', async () => {
    const points = Uint8Array.of(1, 2);
    database.executeAsync.mockResolvedValueOnce({
      rows: {length: 1, item: () => ({points: points.buffer})},
    });
    expect(await driver.read('SELECT points FROM strokes')).toEqual([{points}]);
  });
});
