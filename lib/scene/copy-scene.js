import {byId, makeDrawing, makeLevel, makeProject} from './records';

const mapValues = (table, change) =>
  Object.fromEntries(
    Object.entries(table).map(([id, row]) => [id, change(row)]),
  );

// The same scene under new ids, without its strokes, and each drawing's copy by its old id.
export default function copyScene(scene, name) {
  const project = makeProject({...scene.project, name});
  const levels = mapValues(scene.levels, (level) =>
    makeLevel({...level, projectId: project.id}),
  );
  const drawingCopies = mapValues(scene.drawings, (drawing) =>
    makeDrawing({...drawing, levelId: levels[drawing.levelId].id}),
  );
  const columns = Object.entries(scene.columns).map(([levelId, column]) => [
    levels[levelId].id,
    column.map((exposure) => ({
      ...exposure,
      drawingId: drawingCopies[exposure.drawingId].id,
    })),
  ]);
  const copy = {
    project,
    levels: byId(Object.values(levels)),
    drawings: byId(Object.values(drawingCopies)),
    columns: Object.fromEntries(columns),
    strokes: {},
  };
  return {copy, drawingCopies};
}
