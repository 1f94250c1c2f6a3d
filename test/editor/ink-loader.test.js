import {duplicateDrawing} from '../../lib/scene/exposing';
import {addStroke} from '../../lib/scene/inking';
import {drawingIn} from '../../lib/scene/queries';
import {StorageCorrupt} from '../../lib/services/errors';
import {cellAt, edited, sceneWith} from '../support/scenes';
import {LONG_LINE, openStoredLibrary} from '../support/stored-library';

// Drawings A1 and A2 have two strokes each.
const scene = [1, 1, 2, 2].reduce(
  (result, frame) =>
    edited(result, addStroke, cellAt(result, frame), LONG_LINE),
  sceneWith('1 2'),
);
const firstId = drawingIn(scene, cellAt(scene, 1)).id;
const secondId = drawingIn(scene, cellAt(scene, 2)).id;

let fixture;
let editor;

beforeEach(async () => {
  fixture = await openStoredLibrary(scene);
  ({editor} = fixture);
});

afterEach(() => editor.discard());

const getLoadedStrokes = () => editor.store.getState().scene.strokes;
const getNotice = () => editor.store.getState().notice?.text;

const clearColumn = () =>
  editor.edit('clear', (_, {levelId}) => ({columns: {[levelId]: []}}));

describe('an edit to an unloaded drawing', () => {
  it('keeps the stored strokes', async () => {
    await fixture.drawStrokes(1);
    expect(getLoadedStrokes()[firstId]).toHaveLength(3);
  });

  it('can be undone when it replaces the strokes without reading them', async () => {
    await editor.edit('erase', () => ({strokes: {[firstId]: []}}));
    editor.undo();
    expect(getLoadedStrokes()[firstId]).toEqual(scene.strokes[firstId]);
  });

  it('applies before the edits that were requested after it', async () => {
    await Promise.all([1, 2, 3].map((frame) => fixture.drawStrokes(1, frame)));
    const undoneFrames = Array.from({length: 3}, () => {
      editor.undo();
      return editor.store.getState().cell.frame;
    });
    expect(undoneFrames).toEqual([3, 2, 1]);
  });
});

describe('above the cache limit', () => {
  beforeEach(() => {
    // 30 MB a drawing: one fits in the cache, two do not.
    const points = new Float32Array(7500000);
    jest
      .spyOn(fixture.projectStore, 'loadStrokes')
      .mockImplementation(async (id) => [{...scene.strokes[id][0], points}]);
  });

  test('the least recently used drawing is evicted', async () => {
    await editor.loadInk([firstId]);
    await editor.loadInk([secondId]);
    expect(Object.keys(getLoadedStrokes())).toEqual([secondId]);
  });

  test('a drawing with unsaved edits is not evicted', async () => {
    await fixture.fillDisk();
    await fixture.drawStrokes(1);
    await editor.loadInk([secondId]);
    expect(Object.keys(getLoadedStrokes())).toContain(firstId);
  });
});

describe('an invalid stroke row', () => {
  const [invalidStroke, validStroke] = scene.strokes[firstId];

  const corruptStroke = (assignment) =>
    fixture.driver.read(`UPDATE strokes SET ${assignment} WHERE id = ?`, [
      invalidStroke.id,
    ]);

  it.each([
    ['no samples', "points = x''"],
    ['a truncated sample', 'points = substr(points, 1, 31)'],
    ['NaN samples', `points = x'${'ff'.repeat(20)}'`],
    ['an unknown curve', "pressureCurve = 'toString'"],
    ['an invalid colour', "color = 'nope'"],
    ['a negative width', 'baseWidth = -1'],
    ['infinite bounds', 'maxX = 9e999'],
  ])('with %s is omitted', async (_, assignment) => {
    await corruptStroke(assignment);
    await editor.loadInk([firstId]);
    expect(getLoadedStrokes()[firstId]).toEqual([validStroke]);
  });

  it('shows a notice', async () => {
    await corruptStroke("points = x''");
    await editor.loadInk([firstId]);
    expect(getNotice()).toBe(
      'Drawing A1 has damaged lines, which are left out.',
    );
  });

  it('stays in the database when its drawing is edited', async () => {
    await corruptStroke("points = x''");
    await fixture.drawStrokes(1);
    await editor.save();
    expect(await fixture.projectStore.loadStrokes(firstId)).toHaveLength(3);
  });
});

describe('a drawing that fails to load', () => {
  let loadError;

  beforeEach(async () => {
    loadError = new Error('disk I/O error');
    const {loadStrokes} = fixture.projectStore;
    jest
      .spyOn(fixture.projectStore, 'loadStrokes')
      .mockImplementation((id) =>
        id === firstId && loadError
          ? Promise.reject(loadError)
          : loadStrokes(id),
      );
    await editor.loadInk([firstId, secondId]);
  });

  it('shows a notice', () => {
    expect(getNotice()).toBe('Drawing A1 could not be read. disk I/O error');
  });

  it('does not affect other drawings', () => {
    expect(getLoadedStrokes()[secondId]).toEqual(scene.strokes[secondId]);
  });

  it('refuses edits', async () => {
    await fixture.drawStrokes(1);
    expect(getNotice()).toMatch('cannot be changed');
    expect(editor.store.getState().isSaved).toBe(true);
  });

  it('cannot be duplicated as a blank drawing', async () => {
    await editor.edit('duplicate drawing', duplicateDrawing);
    expect(getNotice()).toMatch('cannot be changed or copied');
    expect(editor.store.getState().isSaved).toBe(true);
  });

  it('loads again when the scene is reopened', async () => {
    loadError = null;
    await editor.putAway();
    await editor.loadInk([firstId]);
    expect(getLoadedStrokes()[firstId]).toEqual(scene.strokes[firstId]);
  });

  it('fails a duplicate on an I/O error, even if not exposed', async () => {
    await clearColumn();
    await expect(
      fixture.library.duplicate(fixture.projectId, jest.fn()),
    ).rejects.toThrow('Drawing A1 could not be read');
  });

  it('fails a duplicate if corrupt and exposed', async () => {
    loadError = new StorageCorrupt();
    await expect(
      fixture.library.duplicate(fixture.projectId, jest.fn()),
    ).rejects.toThrow('Drawing A1 is damaged. Clear it from the X-Sheet');
  });

  it('is duplicated blank if corrupt and not exposed', async () => {
    loadError = new StorageCorrupt();
    await clearColumn();
    const copyId = await fixture.library.duplicate(
      fixture.projectId,
      jest.fn(),
    );
    expect(await fixture.countStoredStrokes(copyId)).toBe(2);
  });
});
