import {translate} from 'transformation-matrix';

import {applyPatch} from '../../lib/scene/patch';
import {shiftDrawing} from '../../lib/scene/pegging';
import {
  decodePngSequence,
  decodeZip,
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
  setLevelFields,
  addLines,
  setProjectFields,
} from '../support/exports';
import {lineThrough} from '../support/scenes';

const exportFrames = async (scene, options) =>
  decodePngSequence(await exportToBuffer(scene, options));

const exportNames = async (scene, options) =>
  Object.keys(decodeZip(await exportToBuffer(scene, options)));

test.each(['1 1 2 . 3 1', '. . .', listNumbers(12).join(' ')])(
  'the frames follow the column "%s"',
  async (column) => {
    expect(readMarkers(await exportFrames(createMarkerScene(column)))).toBe(
      column,
    );
  },
);

test.each([false, true])(
  'static levels around an animated one keep their timing when transparent is %s',
  async (transparent) => {
    const columns = [
      '1 1 1 1 1 2 2 2 2 . . .',
      '1 2 3 4 5 6 7 8 9 10 11 12',
      '. . 1 1 1 1 1 1 1 1 1 1',
    ];
    const frames = await exportFrames(createMarkerScene(...columns), {
      transparent,
    });
    expect(columns.map((_, index) => readMarkers(frames, index))).toEqual(
      columns,
    );
  },
);

test('a frame has the same pixels in a sequence as alone', async () => {
  const scene = addLines(
    createMarkerScene('1 1 1 1', '1 2 3 4'),
    ({number}) => [
      lineThrough([[40 + number * 5, 30]], {baseWidth: 30, opacity: 0.5}),
    ],
  );
  const sequence = await exportFrames(scene, {transparent: true});
  const [alone] = await exportFrames(scene, {transparent: true, fromFrame: 4});
  expect(getMaxDifference(sequence[3].data, alone.data)).toBe(0);
});

test('a range may start and end inside holds', async () => {
  const scene = createMarkerScene('1 1 2 2 3 3');
  const frames = await exportFrames(scene, {fromFrame: 2, toFrame: 5});
  expect(readMarkers(frames)).toBe('1 2 2 3');
});

test.each([
  [9, 10, ['Test_0009.png', 'Test_0010.png']],
  [9999, 10000, ['Test_09999.png', 'Test_10000.png']],
])(
  'frames %i to %i have names that sort',
  async (fromFrame, toFrame, names) => {
    const scene = setProjectFields(createMarkerScene('1'), {frameCount: 10000});
    expect(await exportNames(scene, {fromFrame, toFrame})).toEqual(names);
  },
);

test.each([
  ['../a/b: c?', '_a_b_ c__0001.png'],
  ['走る 🐎', '走る 🐎_0001.png'],
])('the scene name "%s" gives the entry %s', async (name, expected) => {
  const scene = setProjectFields(createMarkerScene('1'), {name});
  expect(await exportNames(scene)).toEqual([expected]);
});

test.each([
  [false, [253, 246, 227, 255]],
  [true, [0, 0, 0, 0]],
])(
  'when transparent is %s the background is %j',
  async (transparent, color) => {
    const scene = setProjectFields(createLineScene(), {paperColor: '#fdf6e3'});
    const [frame] = await exportFrames(scene, {transparent});
    expect(getPixel(frame, 0, 0)).toEqual(color);
  },
);

test('a translucent line has straight alpha', async () => {
  const scene = createLineScene({color: '#ff0000', opacity: 0.5});
  const [frame] = await exportFrames(scene, {transparent: true});
  expect(getPixel(frame, ...LINE_CENTER)).toEqual([255, 0, 0, 128]);
});

test('a tap of size 10 at half pressure is a dot 5 wide', async () => {
  const scene = addLines(createMarkerScene('1'), () => [
    lineThrough([[80, 32, 0.5]]),
  ]);
  const [{data}] = await exportFrames(scene, {transparent: true});
  const area = data
    .filter((_, offset) => offset % 4 === 3)
    .reduce((total, alpha) => total + alpha / 255, 0);
  expect(2 * Math.sqrt(area / Math.PI)).toBeCloseTo(5, 0);
});

test('a hidden level is left out', async () => {
  const scene = setLevelFields(createMarkerScene('1 2'), 0, {visible: false});
  expect(readMarkers(await exportFrames(scene))).toBe('. .');
});

test('level opacity is applied', async () => {
  const scene = setLevelFields(createLineScene(), 0, {opacity: 0.4});
  const [frame] = await exportFrames(scene, {transparent: true});
  expect(getPixel(frame, ...LINE_CENTER)[3]).toBe(102);
});

test('an off-peg drawing is exported with its shift', async () => {
  const scene = createMarkerScene('1');
  const [drawingId] = Object.keys(scene.drawings);
  const patch = shiftDrawing(scene, drawingId, translate(40, 0));
  expect(readMarkers(await exportFrames(applyPatch(scene, patch)))).toBe('5');
});
