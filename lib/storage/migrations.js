import {NewerDatabase} from '../services/errors';

// One list of statements for each version. A released version is never edited.
const VERSIONS = [
  [
    `CREATE TABLE projects (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      fps INTEGER NOT NULL,
      frameCount INTEGER NOT NULL,
      paperColor TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      thumbnailPath TEXT,
      isWhole INTEGER NOT NULL DEFAULT 0
    ) STRICT`,
    `CREATE TABLE levels (
      id TEXT PRIMARY KEY,
      projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
      name TEXT NOT NULL,
      [order] INTEGER NOT NULL,
      visible INTEGER NOT NULL,
      locked INTEGER NOT NULL,
      opacity REAL NOT NULL,
      nextDrawingNumber INTEGER NOT NULL
    ) STRICT`,
    'CREATE INDEX levelsByProject ON levels (projectId)',
    `CREATE TABLE drawings (
      id TEXT PRIMARY KEY,
      levelId TEXT NOT NULL REFERENCES levels ON DELETE CASCADE,
      number INTEGER NOT NULL,
      pegX REAL NOT NULL,
      pegY REAL NOT NULL,
      pegRotation REAL NOT NULL,
      pegScale REAL NOT NULL,
      offPeg INTEGER NOT NULL,
      offPart INTEGER NOT NULL,
      offX REAL NOT NULL,
      offY REAL NOT NULL,
      offRotation REAL NOT NULL,
      offScale REAL NOT NULL,
      UNIQUE (levelId, number),
      UNIQUE (levelId, id)
    ) STRICT`,
    `CREATE TABLE strokes (
      id TEXT PRIMARY KEY,
      drawingId TEXT NOT NULL REFERENCES drawings ON DELETE CASCADE,
      [order] INTEGER NOT NULL,
      color TEXT NOT NULL,
      baseWidth REAL NOT NULL,
      opacity REAL NOT NULL,
      pressureCurve TEXT NOT NULL,
      smoothing REAL NOT NULL,
      offPeg INTEGER NOT NULL,
      minX REAL NOT NULL,
      minY REAL NOT NULL,
      maxX REAL NOT NULL,
      maxY REAL NOT NULL,
      points BLOB NOT NULL
    ) STRICT`,
    'CREATE INDEX strokesByDrawing ON strokes (drawingId, [order], id)',
    `CREATE TABLE cells (
      id TEXT GENERATED ALWAYS AS (levelId || ':' || frame) VIRTUAL,
      levelId TEXT NOT NULL REFERENCES levels ON DELETE CASCADE,
      frame INTEGER NOT NULL,
      drawingId TEXT NOT NULL,
      isKey INTEGER NOT NULL,
      PRIMARY KEY (levelId, frame),
      FOREIGN KEY (levelId, drawingId) REFERENCES drawings (levelId, id)
    ) STRICT, WITHOUT ROWID`,
  ],
];

// These hold for a connection, or for a file's life, and are ignored in a transaction.
const PRAGMAS = ['PRAGMA foreign_keys = ON', 'PRAGMA temp_store = MEMORY'];
// Deleting a scene must give its room back to the device.
const NEW_FILE_PRAGMA = 'PRAGMA auto_vacuum = FULL';

export default async function migrate(driver) {
  const [{user_version: version}] = await driver.read('PRAGMA user_version');
  if (version > VERSIONS.length) throw new NewerDatabase();
  if (version === 0) await driver.read(NEW_FILE_PRAGMA);
  for (const pragma of PRAGMAS) await driver.read(pragma);
  if (version === VERSIONS.length) return;
  await driver.write(
    [
      ...VERSIONS.slice(version).flat(),
      `PRAGMA user_version = ${VERSIONS.length}`,
    ].map((sql) => ({sql})),
  );
}
