import {act, renderHook} from '@testing-library/react-native';
import {AppState} from 'react-native';

import persistence from '../../lib/platform/native/persistence';
import usePersistence from '../../lib/screens/studio/use-persistence';
import {ServicesContext} from '../../lib/services/context';
import {openStoredLibrary} from '../support/stored-library';

const services = {persistence};

function Wrapper({children}) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

afterEach(() => jest.useRealTimers());

test.each(['background', 'inactive'])(
  'the AppState %p saves pending edits without a timer',
  async (appState) => {
    const {library, drawStrokes, countStoredStrokes} =
      await openStoredLibrary();
    jest.useFakeTimers();
    renderHook(() => usePersistence(library), {wrapper: Wrapper});
    await drawStrokes(1);

    const [, listener] = AppState.addEventListener.mock.lastCall;
    await act(() => listener(appState));
    expect(await countStoredStrokes()).toBe(1);
  },
);
