import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';

import {addStroke} from '../../../lib/scene/inking';
import {applyPatch} from '../../../lib/scene/patch';
import {drawingIn, levelsInOrder} from '../../../lib/scene/queries';
import {byId, makeScene} from '../../../lib/scene/records';
import {createTestLibrary, getSceneContent} from '../../support/scene-files';
import {
  cellAt,
  edited,
  PEN,
  saveWhole,
  sceneWith,
  straightLine,
} from '../../support/scenes';

const LINE = straightLine([10, 20, 0.1], [700.3, 400.7, 1]);
const OFF_PEG = {
  offPeg: true,
  offX: 100.1,
  offY: -1 / 3,
  offRotation: -0.7,
  offScale: 0.25,
};

const addLine = (scene, fields) =>
  edited(scene, addStroke, cellAt(scene, 1), {...LINE, ...fields});

const updateProject = (scene, fields) =>
  applyPatch(scene, {project: {...scene.project, ...fields}});

const updateLevel = (scene, fields) =>
  applyPatch(scene, {levels: byId([{...levelsInOrder(scene)[0], ...fields}])});

const updateDrawing = (scene, fields) =>
  applyPatch(scene, {
    drawings: byId([{...drawingIn(scene, cellAt(scene, 1)), ...fields}]),
  });

const clearColumn = (scene) =>
  applyPatch(scene, {columns: {[levelsInOrder(scene)[0].id]: []}});

const SCENE = addLine(sceneWith('1* 1 2 . 3', '. 1 1'));

let source;
let destination;

beforeEach(async () => {
  source = await createTestLibrary();
  destination = await createTestLibrary();
});

async function saveScene(scene, onProgress) {
  await saveWhole(source.projectStore, scene);
  return source.saveFile(scene.project.id, onProgress);
}

const openScene = async (file) =>
  destination.loadScene(await destination.openFile(file));

async function expectExactRoundTrip(scene) {
  const actual = await openScene(await saveScene(scene));
  expect(getSceneContent(actual)).toEqual(getSceneContent(scene));
}

test.each([
  ['a scene without drawings', makeScene({name: 'Empty'})],
  ['drawings without strokes', sceneWith('1 2')],
  ['keys inside a hold', sceneWith('1* 1 1* 1')],
  ['reused drawings', sceneWith('1 2 . 1 7 2')],
  ['cells past the end', updateProject(SCENE, {frameCount: 2})],
  ['cleared drawings', clearColumn(SCENE)],
  ['nextDrawingNumber', updateLevel(SCENE, {nextDrawingNumber: 41})],
  ['the order of levels', updateLevel(SCENE, {order: 5})],
  ['levels that share a name', updateLevel(SCENE, {name: 'B'})],
  [
    'level options',
    updateLevel(SCENE, {visible: false, locked: true, opacity: 0.35}),
  ],
  [
    'scene settings',
    updateProject(SCENE, {
      width: 64,
      height: 8192,
      fps: 25,
      frameCount: 10000,
      paperColor: '#fbf3df',
    }),
  ],
  ['a non-ASCII name', updateProject(SCENE, {name: '"<b>" a/b\\c 🏀 كرة'})],
  [
    'a re-pegged drawing',
    updateDrawing(SCENE, {
      pegX: 0.1 + 0.2,
      pegY: -40,
      pegRotation: Math.PI / 7,
      pegScale: 20,
    }),
  ],
  ['an off-peg drawing', updateDrawing(SCENE, OFF_PEG)],
  [
    'an off-peg part',
    updateDrawing(addLine(SCENE, {offPeg: true}), {...OFF_PEG, offPart: true}),
  ],
])('a round trip preserves %s', (_, scene) => expectExactRoundTrip(scene));

test('a round trip preserves every sample of random strokes', () => {
  const fraction = fc.float({min: 0, max: 1, noNaN: true});
  const value = fc.float({min: -1e6, max: 1e6, noNaN: true});
  const stroke = fc.record({
    color: fc.stringMatching(/^#[0-9a-f]{6}$/),
    baseWidth: fc.double({min: 0.025, max: 800, noNaN: true}),
    opacity: fraction,
    pressureCurve: fc.constantFrom('soft', 'linear', 'firm'),
    smoothing: fraction,
    points: fc
      .array(fc.tuple(value, value, fraction, fraction, value), {minLength: 1})
      .map((samples) => Float32Array.from(samples.flat())),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(stroke), (strokes) =>
      expectExactRoundTrip(strokes.reduce(addLine, sceneWith('1'))),
    ),
    {seed: 1, numRuns: 50},
  );
});

test('a round trip preserves a drawing larger than the read buffer', () =>
  expectExactRoundTrip(
    addLine(SCENE, straightLine([0, 0, 0], [1920, 1080, 1], {count: 30000})),
  ));

test('a saved file includes edits that are not in the database', async () => {
  await saveWhole(source.projectStore, SCENE);
  const editor = await source.library.editorOf(SCENE.project.id);
  await editor.edit('stroke', (scene) =>
    addStroke(scene, cellAt(scene, 1), LINE),
  );
  await editor.discard();

  const actual = await openScene(await source.saveFile(SCENE.project.id));

  expect(getSceneContent(actual)).toEqual(getSceneContent(addLine(SCENE)));
});

test('opening a file does not replace the scene it was saved from', async () => {
  await source.openFile(await saveScene(SCENE));

  expect(await source.projectStore.listProjects()).toHaveLength(2);
  expect(await source.loadScene(SCENE.project.id)).toEqual(SCENE);
});

test('entries are named by level index and drawing number', async () => {
  expect(Object.keys(unzipSync(await saveScene(SCENE)))).toEqual([
    'scene.json',
    'drawings/0-1.json',
    'drawings/0-2.json',
    'drawings/0-3.json',
    'drawings/1-1.json',
  ]);
});

test('points are saved as little-endian float32 in base64', async () => {
  const points = Float32Array.of(1, 2, 0.5, 1, 0);
  const entries = unzipSync(await saveScene(addLine(sceneWith('1'), {points})));

  expect(JSON.parse(strFromU8(entries['drawings/0-1.json']))).toEqual({
    strokes: [{...PEN, offPeg: false, points: 'AACAPwAAAEAAAAA/AACAPwAAAAA='}],
  });
});

test('saving reports progress after each drawing', async () => {
  const onProgress = jest.fn();
  await saveScene(SCENE, onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('opening reports progress after each drawing', async () => {
  const onProgress = jest.fn();
  await destination.openFile(await saveScene(SCENE), onProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75, 1]);
});
