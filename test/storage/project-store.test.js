import {setHold} from '../../lib/scene/exposing';
import {addStroke} from '../../lib/scene/inking';
import {applyPatch, invertPatch, toBatch} from '../../lib/scene/patch';
import {drawingIn} from '../../lib/scene/queries';
import {byId} from '../../lib/scene/records';
import {StorageFull} from '../../lib/services/errors';
import openSqlProjectStore from '../../lib/storage/project-store';
import createMemoryProjectStore from '../stand-ins/memory-project-store';
import {
  cellAt,
  edited,
  loadWhole,
  saveWhole,
  sceneWith,
  straightLine,
} from '../support/scenes';
import openSqlite from '../support/sqlite';

async function inSqlite() {
  const driver = await openSqlite();
  return {
    store: await openSqlProjectStore(driver),
    fillDisk: () => driver.read('PRAGMA max_page_count = 1'),
  };
}

function inMemory() {
  const store = createMemoryProjectStore();
  return {store, fillDisk: () => Object.assign(store, {isFull: true})};
}

const line = straightLine([0.5, 0, 0.1], [100, 50, 0.9]);
const longLine = straightLine([0, 0], [100, 0], {count: 4000});

describe.each([
  ['SQLite', inSqlite],
  ['the stand-in', inMemory],
])('the ProjectStore in %s', (_, open) => {
  let store;
  let fillDisk;
  let scene;

  const stored = () => loadWhole(store, scene.project.id);
  const batchFor = (patch) =>
    toBatch({project: scene.project, ...patch}, invertPatch(scene, patch));

  beforeEach(async () => {
    ({store, fillDisk} = await open());
    scene = sceneWith('1* 1 1* 2 . 1', '. 1');
    scene = edited(scene, addStroke, cellAt(scene, 1), line);
    await saveWhole(store, scene);
  });

  it('gives back a scene as it was saved, and its strokes only when asked', async () => {
    expect(await store.listProjects()).toEqual([scene.project]);
    expect(await store.loadProject(scene.project.id)).toEqual({
      ...scene,
      strokes: {},
    });
    expect(await stored()).toEqual(scene);
  });

  it.each([
    [
      'a stroke on a blank cell',
      () => addStroke(scene, cellAt(scene, 5), line),
    ],
    ['a hold that grows the scene', () => setHold(scene, cellAt(scene, 1), 60)],
    [
      'a name that looks like SQL',
      () => ({
        project: {...scene.project, name: `'); DROP TABLE projects; --"`},
      }),
    ],
    [
      'a changed level, keeping what it holds',
      () => ({
        levels: byId(
          Object.values(scene.levels).map((level) => ({
            ...level,
            locked: true,
          })),
        ),
      }),
    ],
    [
      'drawings that swap numbers',
      () => ({
        drawings: byId([
          {...drawingIn(scene, cellAt(scene, 1)), number: 2},
          {...drawingIn(scene, cellAt(scene, 4)), number: 1},
        ]),
      }),
    ],
  ])('saves %s, and its undoing', async (__, makePatch) => {
    const patch = makePatch();
    await store.saveBatch(batchFor(patch));
    expect(await stored()).toEqual(applyPatch(scene, patch));

    await store.saveBatch(
      toBatch({project: scene.project, ...invertPatch(scene, patch)}, patch),
    );
    expect(await stored()).toEqual(scene);
  });

  it('applies none of a batch that it cannot apply whole', async () => {
    const batch = batchFor(addStroke(scene, cellAt(scene, 5), line));
    await expect(store.saveBatch({...batch, drawings: {}})).rejects.toThrow();
    expect(await stored()).toEqual(scene);
  });

  it('raises StorageFull on a full disk, and keeps the good copy', async () => {
    await fillDisk();
    const batch = batchFor(addStroke(scene, cellAt(scene, 5), longLine));
    await expect(store.saveBatch(batch)).rejects.toBeInstanceOf(StorageFull);
    expect(await stored()).toEqual(scene);
  });

  it('adds nothing when the strokes of a new scene fail to arrive', async () => {
    const other = sceneWith('1');
    const failing = () => Promise.reject(new Error('Cut off'));
    await expect(store.saveProject(other, failing)).rejects.toThrow('Cut off');
    expect(await store.listProjects()).toEqual([scene.project]);
    expect(await store.loadProject(other.project.id)).toBeNull();
  });

  it('deletes a scene with its strokes, and no other', async () => {
    const other = sceneWith('1');
    await saveWhole(store, other);
    await store.deleteProject(scene.project.id);
    expect(await store.listProjects()).toEqual([other.project]);
    expect(
      await store.loadStrokes(drawingIn(scene, cellAt(scene, 1)).id),
    ).toEqual([]);
  });
});
