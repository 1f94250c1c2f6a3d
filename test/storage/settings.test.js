import {DEFAULT_SETTINGS, openSettings} from '../../lib/storage/settings';
import createMemorySettingsStore from '../stand-ins/memory-settings-store';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const loadSettings = async (settingsStore) =>
  (await openSettings(settingsStore, jest.fn())).getState();

describe('loading settings', () => {
  it.each([null, '', '{"penSize":', 'null', '7', '[]'])(
    'uses the defaults for the record %p',
    async (json) => {
      const settingsStore = createMemorySettingsStore(json);
      expect(await loadSettings(settingsStore)).toEqual(DEFAULT_SETTINGS);
    },
  );

  it('uses the defaults when the read fails', async () => {
    const settingsStore = {get: () => Promise.reject(new Error('I/O error'))};
    expect(await loadSettings(settingsStore)).toEqual(DEFAULT_SETTINGS);
  });

  it.each([
    ['penSize', 41],
    ['defaultFps', 60],
    ['fingerDraws', 'no'],
    ['penColor', 'red'],
    ['latestColors', []],
  ])('resets only %s when it is %p', async (key, value) => {
    const json = JSON.stringify({leftHanded: true, [key]: value});
    expect(await loadSettings(createMemorySettingsStore(json))).toEqual({
      ...DEFAULT_SETTINGS,
      leftHanded: true,
    });
  });
});

describe('saving settings', () => {
  const writeError = new Error('I/O error');
  let settingsStore;
  let settings;
  let onSave;

  beforeEach(async () => {
    settingsStore = createMemorySettingsStore();
    jest.spyOn(settingsStore, 'set');
    onSave = jest.fn();
    settings = await openSettings(settingsStore, onSave);
  });

  it('persists a change', async () => {
    settings.setState({penSize: 12});
    await jest.advanceTimersByTimeAsync(0);
    expect(await loadSettings(settingsStore)).toMatchObject({penSize: 12});
  });

  it('writes only the last of several rapid changes', async () => {
    [7, 8, 9].forEach((penSize) => settings.setState({penSize}));
    await jest.runAllTimersAsync();
    expect(settingsStore.set).toHaveBeenCalledTimes(1);
    expect(await loadSettings(settingsStore)).toMatchObject({penSize: 9});
  });

  it('reports a failed write', async () => {
    settingsStore.set.mockRejectedValueOnce(writeError);
    settings.setState({penSize: 12});
    await jest.advanceTimersByTimeAsync(0);
    expect(onSave).toHaveBeenLastCalledWith(writeError);
  });

  it('retries a failed write', async () => {
    settingsStore.set.mockRejectedValueOnce(writeError);
    settings.setState({penSize: 12});
    await jest.runAllTimersAsync();
    expect(await loadSettings(settingsStore)).toMatchObject({penSize: 12});
    expect(onSave).toHaveBeenLastCalledWith(null);
  });
});
