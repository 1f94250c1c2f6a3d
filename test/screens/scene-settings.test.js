import {screen} from '@testing-library/react-native';

import SceneSettings from '../../lib/screens/canvas/SceneSettings';
import {
  pressControl,
  renderWithEditor,
  typeText,
} from '../support/render-with-editor';
import {sceneWith} from '../support/scenes';

jest.useFakeTimers();

const renderSettings = () =>
  renderWithEditor(<SceneSettings onClose={jest.fn()} />, sceneWith('1'));

test('saves every field', async () => {
  const {getScene} = await renderSettings();
  typeText('Name', 'Walk');
  typeText('Length', '1,200');
  pressControl('12', 'radio');
  pressControl('Cream', 'radio');
  pressControl('Save');
  expect(getScene().project).toMatchObject({
    name: 'Walk',
    frameCount: 1200,
    fps: 12,
    paperColor: '#fbf3df',
  });
});

test.each(['0', '10001', 'long'])('rejects the length "%s"', async (text) => {
  const {getScene} = await renderSettings();
  typeText('Length', text);
  pressControl('Save');
  expect(
    screen.getByText('Enter a whole number from 1 to 10,000.'),
  ).toBeOnTheScreen();
  expect(getScene().project.frameCount).toBe(48);
});

test('adds no undo step without a change', async () => {
  const {editor} = await renderSettings();
  pressControl('Save');
  expect(editor.store.getState().canUndo).toBe(false);
});
