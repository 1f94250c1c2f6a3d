import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createStore} from 'zustand';

import NewSceneSheet from '../../lib/screens/library/NewSceneSheet';
import {SessionContext} from '../../lib/screens/session';
import {StorageFull} from '../../lib/services/errors';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};
const SESSION = {settings: createStore(() => ({defaultFps: 25}))};

// The dialog's fade-in would otherwise outlive the test.
jest.useFakeTimers();

const renderSheet = (onCreate) =>
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <SessionContext value={SESSION}>
        <NewSceneSheet
          name="Untitled 1"
          onCreate={onCreate}
          onClose={jest.fn()}
        />
      </SessionContext>
    </SafeAreaInsetsContext>,
  );

const getNameField = () => screen.getByLabelText('Name');
const createPendingPromise = () => new Promise(() => {});

test('the frame rate defaults to the one in Settings', () => {
  const onCreate = jest.fn(createPendingPromise);
  renderSheet(onCreate);

  fireEvent.press(screen.getByLabelText('Create'));

  expect(onCreate).toHaveBeenCalledWith(expect.objectContaining({fps: 25}));
});

test('submitting twice creates one scene', () => {
  const onCreate = jest.fn(createPendingPromise);
  renderSheet(onCreate);

  fireEvent(getNameField(), 'submitEditing');
  fireEvent(getNameField(), 'submitEditing');

  expect(onCreate).toHaveBeenCalledTimes(1);
});

test('the typed name is kept when storage is full', async () => {
  renderSheet(() => Promise.reject(new StorageFull()));
  fireEvent.changeText(getNameField(), 'Walk');

  fireEvent.press(screen.getByLabelText('Create'));

  await screen.findByText(/could not be created\. Not enough storage/);
  expect(getNameField()).toHaveDisplayValue('Walk');
});
