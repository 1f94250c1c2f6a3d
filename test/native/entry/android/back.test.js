import {launchWithNewScene} from '../../support/actions';

let app;

beforeEach(async () => {
  app = await launchWithNewScene();
});

const hasLabel = (label) => app.screen.queryAllByLabelText(label).length > 0;

test.each([
  ['Brush', 'Smoothing'],
  ['Scene settings', 'Length'],
  ['X-Sheet', 'Add level'],
  ['Export', 'Start export'],
])('Back returns from %s to the Canvas', async (buttonName, contentLabel) => {
  await app.pressControl(buttonName);
  expect(hasLabel(contentLabel)).toBe(true);
  await app.pressBack();
  expect(hasLabel(contentLabel)).toBe(false);
  expect(hasLabel('Paper')).toBe(true);
});

test('Back returns from the Canvas to the Library', async () => {
  await app.pressBack();
  expect(hasLabel('Open Ball')).toBe(true);
  expect(app.device.hasLeftApp).toBe(false);
});

test('Back returns from Settings to the Library', async () => {
  await app.pressControl('Library');
  await app.pressControl('Settings');
  await app.pressBack();
  expect(hasLabel('Open Ball')).toBe(true);
});

test('Back leaves the app from the Library', async () => {
  await app.pressControl('Library');
  await app.pressBack();
  expect(app.device.hasLeftApp).toBe(true);
});
