import createEditorDriver from '../support/editor-driver';
import {createLinePath} from '../support/samples';

jest.useFakeTimers();

describe.each([
  ['gum', 30],
  ['hardEraser', 12],
])('%s', (tool, expectedRadius) => {
  test('creates no drawing on a blank cell', async () => {
    const driver = await createEditorDriver();
    driver.applyTool(tool, createLinePath([0, 0], [100, 100]));
    expect(driver.getDrawing()).toBeNull();
  });

  test('adds no undo step when it touches no ink', async () => {
    const driver = await createEditorDriver();
    driver.applyTool('pen', [[500, 500]]);
    driver.applyTool(tool, createLinePath([0, 0], [100, 100]));
    expect(driver.editor.undo()).toBe('stroke');
  });

  test('shows its circle at the pointer', async () => {
    const driver = await createEditorDriver();
    driver.editor.pickTool(tool);
    driver.pressPointer('pen', [100, 80]);
    const {ring} = driver.editor.draft.getState();
    expect(ring).toEqual({x: 100, y: 80, radius: expectedRadius});
  });
});
