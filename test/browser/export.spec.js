import {readFile} from 'node:fs/promises';

import {
  decodeGif,
  decodePngSequence,
  getMaxDifference,
  getPixel,
} from '../support/decoders';
import {
  createEntries,
  createStrokeJson,
  encodePoints,
  zipEntries,
} from '../support/scene-files';
import {expect, test} from './support';
import {downloadExport, setExportOptions} from './support/exports';
import {chooseSceneFile} from './support/scene-files';
import decodeVideo from './support/video';

const SMALL_PAPER = {width: 416, height: 64};
const FRAME_NUMBERS = Array.from({length: 12}, (_, index) => index + 1);
const MARKER_POINTS = FRAME_NUMBERS.map((number) => [number * 32, 32]);

const createLine = ([x1, y1], [x2, y2], brush) =>
  createStrokeJson({
    points: encodePoints([x1, y1, 1, 1, 0, x2, y2, 1, 1, 100]),
    ...brush,
  });

// Frame n shows a line through MARKER_POINTS[n - 1] only.
const createMarkerLines = (brush) =>
  MARKER_POINTS.map(([x]) =>
    createLine([x, 24], [x, 40], {baseWidth: 16, ...brush}),
  );

const findMarker = (colors) => colors.findIndex(([red]) => red < 128) + 1;

// Opens the Export screen of a scene that cycles through `lines`, one per frame.
async function openExportScreen({page, app}, lines, sceneFields) {
  const drawings = lines.map((_, index) => ({
    number: index + 1,
    file: `drawings/0-${index + 1}.json`,
  }));
  const frameCount = sceneFields?.frameCount ?? lines.length;
  const exposures = Array.from({length: frameCount}, (_, index) => ({
    frame: index + 1,
    length: 1,
    drawing: (index % lines.length) + 1,
  }));
  const entries = createEntries({
    scene: {...sceneFields, frameCount},
    level: {drawings, exposures},
  });
  drawings.forEach(({file}, index) => {
    entries[file] = {strokes: [lines[index]]};
  });
  await chooseSceneFile(page, app, {
    name: 'Ball.threepeg',
    mimeType: 'application/octet-stream',
    buffer: zipEntries(entries),
  });
  await app.openScene('Ball');
  await app.press('Export');
}

async function readExport({page, app}) {
  const download = await downloadExport(page, app);
  return readFile(await download.path());
}

const countStoredExports = (page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('exports');
    return (await Array.fromAsync(directory.keys())).length;
  });

async function startLongExport({page, app}, format) {
  await openExportScreen({page, app}, createMarkerLines(), {frameCount: 2000});
  await setExportOptions(app, format);
  await app.press('Start export');
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
}

test('Acceptance check 4: Vector export', async ({page, app}) => {
  const line = createLine([100, 500], [1800, 560]);
  await openExportScreen({page, app}, [line, line]);
  await setExportOptions(app, 'PNG sequence', {Scale: '200%'});
  const frames = decodePngSequence(await readExport({page, app}));

  expect(frames.map(({width, height}) => [width, height])).toEqual([
    [3840, 2160],
    [3840, 2160],
  ]);
  // Across the line, each edge is one antialiased pixel. An enlarged bitmap would have none or several.
  const reds = Array.from(
    {length: 2160},
    (_, y) => getPixel(frames[0], 1914, y)[0],
  );
  const inkedReds = reds.filter((red) => red < 255);
  expect(inkedReds.map((red) => red === 0x22)).toEqual([
    false,
    ...Array(19).fill(true),
    false,
  ]);
});

test('Acceptance check 12: Transparency', async ({app}) => {
  await app.createScene();
  await app.press('Export');
  await app.press('Transparent', 'radio');
  await app.press('GIF', 'radio');
  await expect(app.control('Transparent', 'radio')).toBeDisabled();
  await expect(app.control('Paper colour', 'radio')).toBeChecked();
});

test('a translucent line on a transparent PNG has no dark fringe', async ({
  page,
  app,
}) => {
  const [line] = createMarkerLines({color: '#ff0000', opacity: 0.5});
  await openExportScreen({page, app}, [line], SMALL_PAPER);
  await app.press('Transparent', 'radio');
  const [frame] = decodePngSequence(await readExport({page, app}));
  expect(getPixel(frame, ...MARKER_POINTS[0])).toEqual([255, 0, 0, 128]);
});

const readMarkerColors = (image) =>
  MARKER_POINTS.map((point) => getPixel(image, ...point));

const MARKER_DECODERS = {
  'PNG sequence': (page, bytes) =>
    decodePngSequence(bytes).map(readMarkerColors),
  GIF: (page, bytes) => decodeGif(bytes).frames.map(readMarkerColors),
  MP4: async (page, bytes) =>
    (await decodeVideo(page, bytes, MARKER_POINTS)).frames.map(
      ({colors}) => colors,
    ),
};

for (const [format, decodeMarkers] of Object.entries(MARKER_DECODERS)) {
  test(`five ${format} exports have the same 12 frames in order`, async ({
    page,
    app,
  }) => {
    await openExportScreen({page, app}, createMarkerLines(), SMALL_PAPER);
    await setExportOptions(app, format);
    for (let attempt = 0; attempt < 5; attempt++) {
      const frames = await decodeMarkers(page, await readExport({page, app}));
      expect(frames.map(findMarker)).toEqual(FRAME_NUMBERS);
    }
  });
}

for (const format of ['PNG sequence', 'MP4']) {
  test(`a cancelled ${format} export leaves no file`, async ({page, app}) => {
    await startLongExport({page, app}, format);
    await app.press('Cancel');
    await page.getByText('Export cancelled.').waitFor();
    expect(await countStoredExports(page)).toBe(0);
  });
}

test('an interrupted export is removed at the next launch', async ({
  page,
  app,
}) => {
  await startLongExport({page, app}, 'PNG sequence');
  await page.reload();
  await expect.poll(() => countStoredExports(page)).toBe(0);
});

test('an MP4 with odd sides is written at the even size that is shown', async ({
  page,
  app,
}) => {
  await openExportScreen({page, app}, createMarkerLines().slice(0, 1));
  await setExportOptions(app, 'MP4', {Scale: '26'});
  await expect(page.getByText('500 × 282 px')).toBeVisible();
  const bytes = await readExport({page, app});
  const {frames} = await decodeVideo(page, bytes);
  expect(frames[0]).toMatchObject({
    width: 500,
    height: 282,
  });
});

test('an MP4 repeats a hold for its whole duration', async ({page, app}) => {
  const [line] = createMarkerLines();
  await openExportScreen({page, app}, [line], {
    ...SMALL_PAPER,
    fps: 25,
    frameCount: 50,
  });
  await setExportOptions(app, 'MP4');
  const {frames, duration} = await decodeVideo(
    page,
    await readExport({page, app}),
  );
  expect([frames.length, duration]).toEqual([50, 2]);
});

test('an MP4 keeps the paper colour as BT.709', async ({page, app}) => {
  await openExportScreen({page, app}, createMarkerLines(), {
    ...SMALL_PAPER,
    paperColor: '#30c060',
  });
  await setExportOptions(app, 'MP4');
  const bytes = await readExport({page, app});
  const video = await decodeVideo(page, bytes, [[200, 4]]);
  expect(video.colorSpace).toMatchObject({primaries: 'bt709', matrix: 'bt709'});
  expect(
    getMaxDifference(video.frames[0].colors[0], [0x30, 0xc0, 0x60]),
  ).toBeLessThanOrEqual(4);
});

test('Share passes the exported file to Web Share', async ({page, app}) => {
  // Chromium on Linux has no Web Share.
  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({files: [{name, type, size}]}) => {
      window.sharedFile = {name, type, size};
    };
  });
  await openExportScreen({page, app}, createMarkerLines(), SMALL_PAPER);
  await setExportOptions(app, 'GIF');
  const {length} = await readExport({page, app});
  await app.press('Share');
  await expect
    .poll(() => page.evaluate(() => window.sharedFile))
    .toEqual({name: 'Ball.gif', type: 'image/gif', size: length});
});
