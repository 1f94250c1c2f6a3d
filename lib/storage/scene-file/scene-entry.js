import {joinHolds, lastFrameOf} from '../../scene/column';
import {getDrawingName, levelsInOrder} from '../../scene/queries';
import {makeDrawing, makeLevel, makeProject, ON_PEG} from '../../scene/records';
import {NotASceneFile, SceneFileError} from './errors';
import {fromJsonBytes, toJsonBytes} from './json';
import {CELLS, ENTRIES, holdTo, LEVELS} from './limits';
import {FORMAT, sceneSchema, VERSION} from './scene-schema';
import {readValue} from './values';

const SUBJECT = 'The scene';

// Also drops whatever the format does not name, such as ids.
function readDescription(json) {
  const description = readValue(sceneSchema, json, SUBJECT);
  const {levels} = description;
  const exposures = levels.flatMap((level) => level.exposures);
  holdTo(LEVELS, levels.length);
  holdTo(ENTRIES, levels.flatMap((level) => level.drawings).length + 1);
  holdTo(
    CELLS,
    exposures.reduce((sum, {length}) => sum + length, 0),
  );
  return description;
}

// Returns a Map from level id to that level's drawings, sorted by number.
function groupDrawingsByLevel({levels, drawings}) {
  const groups = new Map(Object.keys(levels).map((levelId) => [levelId, []]));
  const sorted = Object.values(drawings).sort((a, b) => a.number - b.number);
  for (const drawing of sorted) groups.get(drawing.levelId).push(drawing);
  return groups;
}

// Returns the bytes of scene.json and a Map from drawing id to entry path.
export function encodeScene(scene) {
  const paths = new Map();
  const drawingsByLevel = groupDrawingsByLevel(scene);
  const levels = levelsInOrder(scene).map((level, levelIndex) => ({
    ...level,
    drawings: drawingsByLevel.get(level.id).map((drawing) => {
      const file = `drawings/${levelIndex}-${drawing.number}.json`;
      paths.set(drawing.id, file);
      return {...drawing, file};
    }),
    exposures: scene.columns[level.id].map((exposure) => ({
      ...exposure,
      drawing: scene.drawings[exposure.drawingId].number,
    })),
  }));
  const json = {format: FORMAT, version: VERSION, ...scene.project, levels};
  return {bytes: toJsonBytes(readDescription(json)), paths};
}

function columnOf(level, exposures) {
  const column = [...exposures].sort((a, b) => a.frame - b.frame);
  const overlap = column.find(
    ({frame}, index) => index > 0 && frame <= lastFrameOf(column[index - 1]),
  );
  if (overlap) {
    throw new SceneFileError(
      `Level ${level.name} has exposures that overlap on frame ${overlap.frame}.`,
    );
  }
  return joinHolds(column);
}

function addLevel({scene, paths}, {drawings, exposures, ...fields}, order) {
  const level = makeLevel({
    ...fields,
    projectId: scene.project.id,
    order,
    nextDrawingNumber: drawings.reduce(
      (next, {number}) => Math.max(next, number + 1),
      fields.nextDrawingNumber,
    ),
  });
  const levelId = level.id;
  scene.levels[levelId] = level;

  const refusal = (number, fault) =>
    new SceneFileError(`${getDrawingName(scene, {levelId, number})} ${fault}.`);

  const idsByNumber = new Map();
  for (const {file, number, ...pegs} of drawings) {
    if (idsByNumber.has(number)) throw refusal(number, 'is listed twice');
    const drawing = makeDrawing({
      levelId,
      number,
      ...pegs,
      ...(!pegs.offPeg && ON_PEG),
    });
    scene.drawings[drawing.id] = drawing;
    paths.set(drawing.id, file);
    idsByNumber.set(number, drawing.id);
  }

  scene.columns[levelId] = columnOf(
    level,
    exposures.map(({drawing: number, ...exposure}) => {
      if (!idsByNumber.has(number))
        throw refusal(number, 'is exposed, but missing from its level');
      return {...exposure, drawingId: idsByNumber.get(number)};
    }),
  );
}

// A scene under new ids, without its strokes, and each drawing's path by its id.
export function decodeScene(bytes) {
  const json = fromJsonBytes(bytes, SUBJECT);
  if (json?.format !== FORMAT) throw new NotASceneFile();
  if (Number.isFinite(json.version) && json.version > VERSION) {
    throw new SceneFileError(
      'This file was saved by a newer Threepeg. Update the app to open it.',
    );
  }
  const {format, version, createdAt, levels, ...fields} = readDescription(json);
  const project = {...makeProject(fields), ...(createdAt && {createdAt})};
  const decoded = {
    scene: {project, levels: {}, drawings: {}, columns: {}, strokes: {}},
    paths: new Map(),
  };
  levels.forEach((level, order) => addLevel(decoded, level, order));
  return decoded;
}
