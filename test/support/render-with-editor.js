import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';

import createEditor from '../../lib/editor/editor';
import {EditorContext} from '../../lib/screens/session';
import createMemoryProjectStore from '../stand-ins/memory-project-store';
import {saveWhole} from './scenes';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

// Renders `element` with React Native's components and an editor on `scene`.
export async function renderWithEditor(element, scene) {
  const projectStore = createMemoryProjectStore();
  await saveWhole(projectStore, scene);
  const editor = createEditor(projectStore, scene);
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <EditorContext value={editor}>{element}</EditorContext>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
  return {editor, getScene: () => editor.store.getState().scene};
}

export const pressControl = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, {name}));

export const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
