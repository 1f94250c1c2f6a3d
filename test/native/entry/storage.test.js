import {
  drawLine,
  hasLine,
  launchWithNewScene,
  sendPenEvent,
} from '../support/actions';
import createDevice from '../support/device';
import {CACHES_DIRECTORY} from '../support/disk';
import {launchApp} from '../support/launch-app';

const RETRY_TIMEOUT_MS = 10000;

let app;

beforeEach(async () => {
  app = await launchWithNewScene();
  await drawLine(app);
});

test('a stroke survives a kill right after the pen lifts', async () => {
  app = await launchApp(app.device);
  await app.pressControl('Open Ball');
  expect(hasLine(app.readSkiaView())).toBe(true);
});

test('a setting survives a restart', async () => {
  const name = 'Left-handed layout';
  await app.pressControl('Library');
  await app.pressControl('Settings');
  await app.pressControl(name, 'switch');
  app = await launchApp(app.device);
  await app.pressControl('Settings');
  expect(
    app.screen.queryByRole('switch', {name, checked: true}),
  ).not.toBeNull();
});

test('moving to the background saves a pending edit', async () => {
  await app.pressControl('Next drawing');
  expect(app.device.countRows('drawings')).toBe(1);
  await app.setAppState('background');
  expect(app.device.countRows('drawings')).toBe(2);
});

describe('on a full disk', () => {
  // Enough samples to need a new database page.
  const samples = Array.from({length: 500}, (_, index) => [
    50 + index / 2,
    400 + (index % 2) * 20,
    1,
    index * 4,
  ]).flat();

  beforeEach(async () => {
    app.device.setDiskFull(true);
    await sendPenEvent(app, {phase: 'down', samples});
    await sendPenEvent(app, {phase: 'up', samples: []});
  });

  test('a banner says that the stroke is not saved', () => {
    expect(app.screen.queryByText(/^Not enough storage/)).not.toBeNull();
  });

  test('saving resumes once there is space', async () => {
    expect(app.device.countRows('strokes')).toBe(1);
    app.device.setDiskFull(false);
    await app.advanceTime(RETRY_TIMEOUT_MS);
    expect(app.device.countRows('strokes')).toBe(2);
  });
});

describe('a scene file', () => {
  beforeEach(async () => {
    await app.pressControl('Library');
    await app.pressControl('More for Ball');
    await app.pressControl('Save Scene File', 'menuitem');
  });

  test('opens on another device', async () => {
    const otherDevice = await createDevice();
    otherDevice.documents.push(...app.device.documents);
    app = await launchApp(otherDevice);
    await app.pressControl('Open Scene File');
    await app.pressControl('Open Ball');
    expect(hasLine(app.readSkiaView())).toBe(true);
  });

  test('leaves no temporary copy after a round trip', async () => {
    await app.pressControl('Open Scene File');
    const paths = app.device.disk.listFiles(CACHES_DIRECTORY);
    expect(app.device.countRows('projects')).toBe(2);
    expect(paths.filter((path) => !path.startsWith('thumbnails/'))).toEqual([]);
  });
});
