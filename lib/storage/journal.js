const RESERVED_BYTES = 512 * 2 ** 10;

// Deleting rows needs a rollback journal, which cannot be created on a full
// disk. So the journal file is kept between transactions, and preallocated.
export default async function reserveJournal(driver) {
  await driver.read('PRAGMA journal_mode = PERSIST');
  await driver.read(`PRAGMA journal_size_limit = ${2 * RESERVED_BYTES}`);
  try {
    // SQL has no preallocation statement. Overwriting a committed blob copies
    // it to the journal, which grows the file by the blob's size.
    await driver.write([
      {
        sql: `CREATE TABLE IF NOT EXISTS padding AS SELECT zeroblob(${RESERVED_BYTES}) AS bytes`,
      },
    ]);
    await driver.write([
      {sql: `UPDATE padding SET bytes = randomblob(${RESERVED_BYTES})`},
      {sql: 'DROP TABLE padding'},
    ]);
  } catch {
    // An unwritable database must still open. The first save reports the error.
  }
}
