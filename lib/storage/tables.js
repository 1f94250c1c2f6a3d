import * as v from 'valibot';

import {FRAME_COUNT, FRAME_RATES, PAPER_SIDE} from '../scene/limits';
import {DEFAULT_PROJECT} from '../scene/records';
import {
  createColorSchema,
  createRangeSchema,
  createOptionSchema,
} from './schemas';

// How each kind of record becomes a row and comes back.

// `keys` never change, and updating one makes SQLite scan its child tables.
function defineTable(name, {keys, columns, flags = [], flatten, restore}) {
  const fields = [...keys, ...columns, ...flags];
  const quoted = fields.map((field) => `[${field}]`);
  const updates = quoted
    .slice(keys.length)
    .map((field) => `${field} = excluded.${field}`);
  // INSERT OR REPLACE would delete the old row first, and its children with it.
  const upsert = `INSERT INTO ${name} (${quoted}) VALUES (${fields.map(() => '?')})
    ON CONFLICT (id) DO UPDATE SET ${updates}`;

  function toValues(record) {
    const row = flatten?.(record) ?? record;
    return fields.map((field) =>
      flags.includes(field) ? Number(row[field]) : row[field],
    );
  }

  function toRecord(row) {
    const record = {...row};
    for (const flag of flags) record[flag] = row[flag] === 1;
    return restore?.(record) ?? record;
  }

  return {
    async select(driver, clauses, ...values) {
      const sql = `SELECT ${quoted} FROM ${name} ${clauses}`;
      return (await driver.read(sql, values)).map(toRecord);
    },
    save: (records) => ({sql: upsert, rows: records.map(toValues)}),
    remove: (ids) => ({
      sql: `DELETE FROM ${name} WHERE id = ?`,
      rows: ids.map((id) => [id]),
    }),
  };
}

const timestampSchema = v.fallback(
  v.pipe(v.string(), v.isoTimestamp()),
  new Date(0).toISOString(),
);

// An invalid value falls back to its default, so that the Library still renders.
const projectSchema = v.looseObject({
  width: createRangeSchema(PAPER_SIDE, DEFAULT_PROJECT.width),
  height: createRangeSchema(PAPER_SIDE, DEFAULT_PROJECT.height),
  fps: createOptionSchema(FRAME_RATES, DEFAULT_PROJECT.fps),
  frameCount: createRangeSchema(FRAME_COUNT, DEFAULT_PROJECT.frameCount),
  paperColor: createColorSchema(DEFAULT_PROJECT.paperColor),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const projects = defineTable('projects', {
  keys: ['id'],
  columns: [
    'name',
    'width',
    'height',
    'fps',
    'frameCount',
    'paperColor',
    'createdAt',
    'updatedAt',
    'thumbnailPath',
  ],
  restore: (row) => v.parse(projectSchema, row),
});

export const levels = defineTable('levels', {
  keys: ['id', 'projectId'],
  columns: ['name', 'order', 'opacity', 'nextDrawingNumber'],
  flags: ['visible', 'locked'],
});

export const drawings = defineTable('drawings', {
  keys: ['id', 'levelId'],
  columns: [
    'number',
    'pegX',
    'pegY',
    'pegRotation',
    'pegScale',
    'offX',
    'offY',
    'offRotation',
    'offScale',
  ],
  flags: ['offPeg', 'offPart'],
});

export const strokes = defineTable('strokes', {
  keys: ['id', 'drawingId'],
  columns: [
    'order',
    'color',
    'baseWidth',
    'opacity',
    'pressureCurve',
    'smoothing',
    'minX',
    'minY',
    'maxX',
    'maxY',
    'points',
  ],
  flags: ['offPeg'],
  flatten: ({bbox: [minX, minY, maxX, maxY], points, ...stroke}) => ({
    ...stroke,
    minX,
    minY,
    maxX,
    maxY,
    points: new Uint8Array(points.buffer, points.byteOffset, points.byteLength),
  }),
  restore: ({minX, minY, maxX, maxY, points, ...stroke}) => ({
    ...stroke,
    bbox: [minX, minY, maxX, maxY],
    points: new Float32Array(
      points.buffer,
      points.byteOffset,
      points.length >> 2,
    ),
  }),
});
