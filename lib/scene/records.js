// Ids need only differ, and Hermes has no crypto.
import {nanoid} from 'nanoid/non-secure';

import {inkBounds} from '../ink/bounds';

// A scene is immutable, and holds:
//   project    the scene's own record
//   levels     by id
//   drawings   by id
//   columns    by level id: that level's exposures, in frame order
//   strokes    by drawing id, bottom first; a drawing that is absent is not loaded

export const ON_PEG = {
  offPeg: false,
  offPart: false,
  offX: 0,
  offY: 0,
  offRotation: 0,
  offScale: 1,
};

export const DEFAULT_PROJECT = {
  width: 1920,
  height: 1080,
  fps: 24,
  frameCount: 48,
  paperColor: '#ffffff',
};

export function makeProject(fields) {
  const now = new Date().toISOString();
  return {
    ...DEFAULT_PROJECT,
    ...fields,
    id: nanoid(),
    createdAt: now,
    updatedAt: now,
    thumbnailPath: null,
  };
}

export const makeLevel = (fields) => ({
  visible: true,
  locked: false,
  opacity: 1,
  nextDrawingNumber: 1,
  ...fields,
  id: nanoid(),
});

export const makeDrawing = (fields) => ({
  pegX: 0,
  pegY: 0,
  pegRotation: 0,
  pegScale: 1,
  ...ON_PEG,
  ...fields,
  id: nanoid(),
});

export const withBounds = (stroke) => ({...stroke, bbox: inkBounds(stroke)});

export const makeStroke = (fields) =>
  withBounds({offPeg: false, ...fields, id: nanoid()});

// Ids with a shared prefix touch few pages of the index; random ids touch one each.
export const copyStrokes = (strokes, drawingId) =>
  strokes.map((stroke, order) => ({
    ...stroke,
    id: `${drawingId}:${order}`,
    drawingId,
    order,
  }));

export const byId = (rows) =>
  Object.fromEntries(rows.map((row) => [row.id, row]));

export function makeScene(fields) {
  const project = makeProject(fields);
  const level = makeLevel({projectId: project.id, name: 'A', order: 0});
  return {
    project,
    levels: byId([level]),
    drawings: {},
    columns: {[level.id]: []},
    strokes: {},
  };
}
