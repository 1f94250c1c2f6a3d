import {packSamples} from '../../lib/ink/samples';
import {exposureAt, joinHolds, lastFrameOf} from '../../lib/scene/column';
import {applyPatch} from '../../lib/scene/patch';
import {levelsInOrder} from '../../lib/scene/queries';
import {
  byId,
  makeDrawing,
  makeLevel,
  makeProject,
} from '../../lib/scene/records';

export const PEN = {
  color: '#222222',
  baseWidth: 10,
  opacity: 1,
  pressureCurve: 'linear',
  smoothing: 0.3,
};

// A stroke's fields from [x, y, pressure] samples, 4 ms apart.
export const lineThrough = (samples, brush) => ({
  ...PEN,
  ...brush,
  points: packSamples(
    samples.map(([x, y, pressure = 1], index) => ({
      x,
      y,
      pressure,
      fade: 1,
      time: index * 4,
    })),
  ),
});

export const samplesAlong = (count, sampleAt) =>
  Array.from({length: count}, (_, index) => sampleAt(index / (count - 1)));

export const straightLine = (from, to, {count = 20, ...brush} = {}) =>
  lineThrough(
    samplesAlong(count, (share) =>
      from.map((value, axis) => value + (to[axis] - value) * share),
    ),
    brush,
  );

// A scene from columns as an animator would write them: '1* 1 2 . 3' is a key
// held for two frames, a drawing, a blank and a drawing. Levels are A, B, C…
export function sceneWith(...columns) {
  const project = makeProject({name: 'Test'});
  const scene = {project, levels: {}, drawings: {}, columns: {}, strokes: {}};
  return columns.reduce((built, text, order) => {
    const cells = text
      .split(' ')
      .map((cell) => ({number: parseInt(cell, 10), isKey: cell.endsWith('*')}));
    const numbers = [
      ...new Set(cells.map(({number}) => number).filter(Boolean)),
    ];
    const level = makeLevel({
      projectId: project.id,
      name: String.fromCharCode(65 + order),
      order,
      nextDrawingNumber: Math.max(0, ...numbers) + 1,
    });
    const drawings = numbers.map((number) =>
      makeDrawing({levelId: level.id, number}),
    );
    const exposures = cells.flatMap(({number, isKey}, index) =>
      number
        ? {
            frame: index + 1,
            length: 1,
            drawingId: drawings[numbers.indexOf(number)].id,
            isKey,
          }
        : [],
    );
    return applyPatch(built, {
      levels: byId([level]),
      drawings: byId(drawings),
      columns: {[level.id]: joinHolds(exposures)},
      strokes: Object.fromEntries(drawings.map(({id}) => [id, []])),
    });
  }, scene);
}

export const cellAt = (scene, frame, levelIndex = 0) => ({
  levelId: levelsInOrder(scene)[levelIndex].id,
  frame,
});

// A column written as sceneWith reads it.
export function columnText(scene, levelIndex = 0) {
  const column = scene.columns[cellAt(scene, 1, levelIndex).levelId];
  const length = column.length > 0 ? lastFrameOf(column.at(-1)) : 0;
  return Array.from({length}, (_, index) => {
    const exposure = exposureAt(column, index + 1);
    if (!exposure) return '.';
    const isKey = exposure.isKey && exposure.frame === index + 1;
    return `${scene.drawings[exposure.drawingId].number}${isKey ? '*' : ''}`;
  }).join(' ');
}

export const edited = (scene, makePatch, ...values) =>
  applyPatch(scene, makePatch(scene, ...values));

export const saveWhole = (projectStore, scene) =>
  projectStore.saveProject(scene, (saveStrokes) =>
    saveStrokes(Object.values(scene.strokes).flat()),
  );

export async function loadWhole(projectStore, id) {
  const scene = await projectStore.loadProject(id);
  const strokes = {};
  for (const drawingId of Object.keys(scene.drawings))
    strokes[drawingId] = await projectStore.loadStrokes(drawingId);
  return {...scene, strokes};
}
