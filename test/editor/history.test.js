import {loadWhole} from '../support/scenes';
import {countStrokes, openStoredLibrary} from '../support/stored-library';

let fixture;
let editor;

beforeEach(async () => {
  fixture = await openStoredLibrary();
  ({editor} = fixture);
});

afterEach(() => editor.discard());

const getScene = () => editor.store.getState().scene;

function undoAll() {
  while (editor.store.getState().canUndo) editor.undo();
}

function redoAll() {
  while (editor.store.getState().canRedo) editor.redo();
}

describe('undo history', () => {
  it('keeps the latest 200 steps', async () => {
    await fixture.drawStrokes(205);
    undoAll();
    expect(countStrokes(getScene())).toBe(5);
  });

  it('redoes every undone step', async () => {
    await fixture.drawStrokes(205);
    const expected = getScene().strokes;
    undoAll();
    redoAll();
    expect(getScene().strokes).toEqual(expected);
  });

  it('drops the redo steps on a new edit', async () => {
    await fixture.drawStrokes(2);
    editor.undo();
    await fixture.drawStrokes(1);
    expect(editor.store.getState().canRedo).toBe(false);
  });

  it('goes to the frame of the undone step', async () => {
    await fixture.drawStrokes(1, 7);
    editor.goTo({frame: 20});
    editor.undo();
    expect(editor.store.getState().cell.frame).toBe(7);
  });

  it('saves an undo after the strokes were evicted', async () => {
    await fixture.drawStrokes(2);
    const expected = getScene().strokes;
    await fixture.drawStrokes(1);
    await editor.putAway();

    editor.undo();
    await editor.save();
    const stored = await loadWhole(fixture.projectStore, fixture.projectId);
    expect(stored.strokes).toEqual(expected);
  });
});
