import tinycolor from 'tinycolor2';

import createPalette from '../../lib/export/formats/gif-palette';
import {FADE, SAMPLE_SIZE} from '../../lib/ink/samples';
import {
  decodeGif,
  decodePngSequence,
  getMaxDifference,
  getPixel,
} from '../support/decoders';
import {
  createLineScene,
  createMarkerScene,
  exportToBuffer,
  LINE_CENTER,
  listNumbers,
  readMarkers,
  addLines,
  setProjectFields,
} from '../support/exports';
import {straightLine} from '../support/scenes';

const exportGif = async (scene, options) =>
  decodeGif(await exportToBuffer(scene, {format: 'gif', ...options}));

const sum = (numbers) => numbers.reduce((total, number) => total + number);

// Resolves the largest channel difference between a frame's GIF and its PNG.
async function measureColorError(lines) {
  const scene = addLines(createMarkerScene('1'), () => lines);
  const {frames} = await exportGif(scene);
  const [expected] = decodePngSequence(await exportToBuffer(scene));
  return getMaxDifference(frames[0].data, expected.data);
}

test('the GIF loops forever', async () => {
  expect((await exportGif(createMarkerScene('1 2'))).loopCount).toBe(0);
});

test('each hold is one frame', async () => {
  const {frames} = await exportGif(createMarkerScene('1 1 12 . . 3 1'));
  expect(readMarkers(frames)).toBe('1 12 . 3 1');
});

test('48 frames on twos at 24 fps alternate delays of 8 and 9 to total 200', async () => {
  const scene = createMarkerScene(Array(12).fill('1 1 2 2').join(' '));
  const {delays} = await exportGif(scene);
  expect(delays).toEqual(Array(8).fill([8, 9, 8]).flat());
});

test.each([
  [12, 417],
  [24, 208],
  [25, 200],
  [30, 167],
])('50 frames at %i fps last %i centiseconds', async (fps, expected) => {
  const scene = createMarkerScene(Array(26).fill('1 2').join(' '));
  const {delays} = await exportGif(setProjectFields(scene, {fps}), {
    fromFrame: 3,
  });
  expect(sum(delays)).toBe(expected);
});

test('a hold longer than the largest GIF delay keeps its duration', async () => {
  const scene = setProjectFields(createMarkerScene('.'), {
    fps: 12,
    frameCount: 10000,
  });
  expect(sum((await exportGif(scene)).delays)).toBe(83333);
});

test('an exposure that changes no pixel keeps its duration', async () => {
  const scene = addLines(createMarkerScene('1 2 3'), () => []);
  expect((await exportGif(scene)).delays).toEqual([4, 4, 5]);
});

test.each([false, true])(
  'the paper colour is exact when the transparent option is %s',
  async (transparent) => {
    const scene = setProjectFields(createLineScene(), {paperColor: '#fdf6e3'});
    const {frames} = await exportGif(scene, {transparent});
    expect(getPixel(frames[0], 0, 0)).toEqual([253, 246, 227, 255]);
  },
);

test('the ink colour is exact', async () => {
  const {frames} = await exportGif(createLineScene({color: '#247ba0'}));
  expect(getPixel(frames[0], ...LINE_CENTER)).toEqual([36, 123, 160, 255]);
});

test('a faded line has no bands', async () => {
  const sampleCount = 60;
  const line = straightLine([10, 32], [150, 32], {count: sampleCount});
  for (let index = 0; index < sampleCount; index++)
    line.points[index * SAMPLE_SIZE + FADE] = index / sampleCount;
  expect(await measureColorError([line])).toBeLessThanOrEqual(2);
});

test('two translucent inks mix where they cross', async () => {
  const lines = [
    straightLine([20, 10], [140, 50], {color: '#ff0000', opacity: 0.6}),
    straightLine([20, 50], [140, 10], {color: '#0000ff', opacity: 0.6}),
  ];
  expect(await measureColorError(lines)).toBeLessThanOrEqual(12);
});

test('a held level does not flicker', async () => {
  const scene = createMarkerScene('3 3 3 3', '1 5 1 5');
  const {frames} = await exportGif(scene);
  expect(frames[2].data).toEqual(frames[0].data);
});

test.each([0, 1, 2, 7, 64, 300])(
  'a palette for %i inks fits a GIF',
  (count) => {
    const inks = listNumbers(count).map((hue) =>
      tinycolor({h: hue, s: 0.9, l: 0.4}).toHexString(),
    );
    expect(createPalette('#ffffff', inks).length).toBeLessThanOrEqual(256);
  },
);
