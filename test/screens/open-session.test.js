import openSession from '../../lib/screens/studio/open-session';
import createMemoryProjectStore from '../stand-ins/memory-project-store';
import createMemorySettingsStore from '../stand-ins/memory-settings-store';
import createMemoryFiles from '../stand-ins/memory-files';

const createServices = () => ({
  files: createMemoryFiles(),
  settingsStore: createMemorySettingsStore(),
  openProjectStore: jest.fn(async () => createMemoryProjectStore()),
});

describe('openSession', () => {
  it('returns the same session to a remounted app', async () => {
    const services = createServices();
    expect(await openSession(services)).toBe(await openSession(services));
  });

  it('retries after a failure', async () => {
    const services = createServices();
    services.openProjectStore.mockRejectedValueOnce(new Error('I/O error'));
    await expect(openSession(services)).rejects.toThrow('I/O error');
    await expect(openSession(services)).resolves.toHaveProperty('library');
  });
});
