import {decodeGif, decodePngSequence, decodeZip} from '../../support/decoders';
import {drawLine, hasLine, launchWithNewScene} from '../support/actions';

// Every character after "Take" needs percent-encoding in a file URI.
const SCENE_NAME = 'Take #2 é 5%';

let app;

beforeEach(async () => {
  app = await launchWithNewScene(SCENE_NAME);
  await drawLine(app);
  await app.pressControl('Export');
});

// Resolves the file that reaches the share sheet.
async function exportAs(formatLabel) {
  await app.pressControl(formatLabel, 'radio');
  await app.pressControl('Start export');
  return app.device.sharedFiles[0];
}

test('a PNG sequence has one image per frame', async () => {
  const {bytes} = await exportAs('PNG sequence');
  expect(decodePngSequence(bytes).map(hasLine)).toEqual([true, false, false]);
});

test('a GIF has one image per run of equal frames', async () => {
  const {bytes} = await exportAs('GIF');
  expect(decodeGif(bytes).frames.map(hasLine)).toEqual([true, false]);
});

test('an MP4 is encoded from every frame', async () => {
  const {name} = await exportAs('MP4');
  expect(name).toBe(`${SCENE_NAME}.mp4`);
  expect(app.device.videoFrames.map(hasLine)).toEqual([true, false, false]);
});

test('a levels export keeps its directory structure', async () => {
  const {bytes} = await exportAs('Levels + X-Sheet');
  expect(Object.keys(decodeZip(bytes)).sort()).toEqual([
    'A/A_0001.png',
    `${SCENE_NAME}.xdts`,
  ]);
});

test('dismissing the share sheet shows no error', async () => {
  await exportAs('GIF');
  expect(app.screen.queryByRole('alert')).toBeNull();
});

test('a file can still be shared after Save to Files', async () => {
  await exportAs('GIF');
  await app.pressControl('Save to Files');
  await app.pressControl('Share');
  expect(app.device.sharedFiles[1].bytes).toEqual(
    app.device.documents[0].bytes,
  );
});

test('Save to Photos adds the exported file', async () => {
  const {bytes} = await exportAs('GIF');
  await app.pressControl('Save to Photos');
  expect(app.device.photos).toEqual([{mimeType: 'image/gif', bytes}]);
});

test('a refused photo permission offers Files', async () => {
  app.device.hasPhotoPermission = false;
  await exportAs('GIF');
  await app.pressControl('Save to Photos');
  await app.pressControl('Save to Files instead');
  expect(app.device.documents).toMatchObject([{name: `${SCENE_NAME}.gif`}]);
});

test('a full disk refuses the export', async () => {
  app.device.setDiskFull(true);
  await exportAs('MP4');
  expect(app.screen.queryByText('Not enough storage')).not.toBeNull();
});
