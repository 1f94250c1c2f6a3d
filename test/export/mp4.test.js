import {decodePng, getPixel} from '../support/decoders';
import {
  createExportServices,
  createMarkerScene,
  exportToBuffer,
  runTestExport,
  addLines,
  setProjectFields,
} from '../support/exports';
import {straightLine} from '../support/scenes';

// Resolves the first image that the frame encoder receives.
async function captureImage(scene, options) {
  const services = createExportServices();
  const pngs = [];
  services.frameEncoder.encodeVideo = async (images) => {
    for await (const {surface} of images)
      pngs.push(await services.surfaces.encodePng(surface));
  };
  await runTestExport(scene, {format: 'mp4', ...options}, {services});
  return decodePng(Buffer.from(pngs[0]));
}

test('the encoder receives each hold once, with its length', async () => {
  const scene = setProjectFields(createMarkerScene('1 1 1 2 . .'), {fps: 25});
  expect(JSON.parse(await exportToBuffer(scene, {format: 'mp4'}))).toEqual({
    width: 160,
    height: 64,
    fps: 25,
    bitRate: 695702,
    frameCount: 6,
    lengths: [3, 1, 2],
  });
});

test('ink that overhangs the paper stays out of the padding', async () => {
  const scene = addLines(
    setProjectFields(createMarkerScene('1'), {width: 101}),
    () => [straightLine([50, 32], [150, 32])],
  );
  const image = await captureImage(scene);
  expect([getPixel(image, 100, 32), getPixel(image, 101, 32)]).toEqual([
    [34, 34, 34, 255],
    [255, 255, 255, 255],
  ]);
});

test('the background is paper even if the transparent option is set', async () => {
  const image = await captureImage(createMarkerScene('1'), {transparent: true});
  expect(getPixel(image, 0, 0)).toEqual([255, 255, 255, 255]);
});
