import {
  createPlan,
  estimateStorage,
  getOutputSize,
} from '../../lib/export/plan';
import {
  createExportServices,
  createMarkerScene,
  exportToBuffer,
  listNumbers,
  addLines,
  setProjectFields,
} from '../support/exports';
import {lineThrough, samplesAlong} from '../support/scenes';

const createCircle = (x, y, radius) =>
  lineThrough(
    samplesAlong(60, (fraction) => [
      x + radius * Math.cos(2 * Math.PI * fraction),
      y + radius * Math.sin(2 * Math.PI * fraction),
      0.3 + 0.5 * fraction,
    ]),
  );

function createCircleScene(circleCount) {
  const scene = createMarkerScene('1 1 2 2 3 3');
  return addLines(
    setProjectFields(scene, {width: 640, height: 360}),
    ({number}) =>
      listNumbers(circleCount).map((index) =>
        createCircle(60 + index * 15 + number * 23, 180, 30 + index * 4),
      ),
  );
}

async function estimateExport(
  scene,
  format,
  services = createExportServices(),
) {
  const options = {format, scale: 1, fromFrame: 1, toFrame: 6};
  const readStrokes = async (drawingId) => scene.strokes[drawingId];
  const plan = await createPlan(scene, options, {services, readStrokes});
  return estimateStorage(plan, services);
}

describe('output size', () => {
  test.each([
    ['png_zip', 1920, 1080, 0.25, 480, 270],
    ['png_zip', 1920, 1080, 0.26, 499, 281],
    ['png_zip', 1920, 1080, 4, 7680, 4320],
    ['png_zip', 4000, 3000, 4, 8192, 6144],
    ['gif', 64, 8192, 2, 64, 8192],
    ['mp4', 1920, 1080, 0.26, 500, 282],
    ['mp4', 1920, 1080, 4, 4096, 2304],
  ])(
    '%s of %i×%i at scale %d is %i×%i',
    async (format, width, height, scale, ...expected) => {
      const size = await getOutputSize(
        {width, height, fps: 24},
        {format, scale},
        createExportServices(),
      );
      expect([size.width, size.height]).toEqual(expected);
    },
  );

  test('an encoder that accepts no size is reported', async () => {
    const services = {frameEncoder: {getSupportedSize: async () => null}};
    const {project} = createMarkerScene('1');
    await expect(
      getOutputSize(project, {format: 'mp4', scale: 1}, services),
    ).rejects.toThrow('This device cannot make that format.');
  });
});

describe('storage estimate', () => {
  describe.each(['png_zip', 'gif', 'levels_zip'])('for %s', (format) => {
    test.each([0, 2, 30])(
      'covers the file with %i lines a frame',
      async (count) => {
        const scene = createCircleScene(count);
        const {length} = await exportToBuffer(scene, {format});
        const {requiredBytes} = await estimateExport(scene, format);
        expect(requiredBytes).toBeGreaterThanOrEqual(length);
      },
    );

    test.each([2, 30])(
      'is under twice the file with %i lines a frame',
      async (count) => {
        const scene = createCircleScene(count);
        const {length} = await exportToBuffer(scene, {format});
        const {fileBytes} = await estimateExport(scene, format);
        expect(fileBytes).toBeLessThan(2 * length);
      },
    );
  });

  test('requires the estimate plus 20%', async () => {
    const storage = await estimateExport(createCircleScene(2), 'gif');
    expect(storage.requiredBytes / storage.fileBytes).toBeCloseTo(1.2);
  });

  test.each([
    ['png_zip', 'zip'],
    ['mp4', 'frameEncoder'],
  ])(
    'for %s includes the temporary files of %s',
    async (format, serviceName) => {
      const services = createExportServices();
      services[serviceName].usesTempFiles = true;
      const storage = await estimateExport(
        createCircleScene(30),
        format,
        services,
      );
      expect(storage.requiredBytes).toBeGreaterThan(2 * storage.fileBytes);
    },
  );
});
