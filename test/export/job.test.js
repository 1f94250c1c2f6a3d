import FORMATS from '../../lib/export/formats';
import {removeOldExports} from '../../lib/export/job';
import {
  createExportServices,
  createMarkerScene,
  listNumbers,
  runTestExport,
} from '../support/exports';

const scene = createMarkerScene(listNumbers(12).join(' '));

let services;
let controller;

beforeEach(() => {
  services = createExportServices();
  controller = new AbortController();
});

const listPaths = () => [...services.files.contents.keys()];

describe.each(Object.keys(FORMATS))('a %s job', (format) => {
  const runJob = (context) =>
    runTestExport(
      scene,
      {format},
      {services, signal: controller.signal, ...context},
    );

  // Calls `interrupt` once the job has written part of its file.
  const runInterruptedJob = (interrupt, context) =>
    runJob({
      onChange: ({progress}) => progress > 0.3 && interrupt(),
      ...context,
    });

  const interruptions = {
    'is cancelled': () => runInterruptedJob(() => controller.abort()),

    'fills the disk': () =>
      runInterruptedJob(() => {
        services.files.free = 0;
      }),

    'cannot read a drawing': () => {
      const readStrokes = jest.fn(async (id) => scene.strokes[id]);
      return runInterruptedJob(
        () => readStrokes.mockRejectedValue(new Error('I/O error')),
        {readStrokes},
      );
    },
  };

  test('passes through its statuses in order', async () => {
    const statuses = new Set();
    await runJob({onChange: ({status}) => statuses.add(status)});
    expect([...statuses]).toEqual(['queued', 'rendering', 'done']);
  });

  test('reports progress for every image', async () => {
    const values = new Set();
    await runJob({onChange: ({progress}) => values.add(progress)});
    expect(values.size).toBeGreaterThan(12);
  });

  test('leaves only its output file', async () => {
    const {outputPath} = await runJob();
    expect(listPaths()).toEqual([outputPath]);
  });

  test('writes nothing if free space is one byte short', async () => {
    services.files.free = (await runJob()).requiredBytes - 1;
    const write = jest.spyOn(services.files, 'write');
    await runJob();
    expect(write).not.toHaveBeenCalled();
  });

  test('stops soon after it is cancelled', async () => {
    const {progress} = await interruptions['is cancelled']();
    expect(progress).toBeLessThan(0.5);
  });

  describe.each([
    ['is cancelled', {status: 'cancelled', error: null}],
    ['fills the disk', {status: 'failed', error: 'Not enough storage'}],
    ['cannot read a drawing', {status: 'failed', error: 'I/O error'}],
  ])('that %s', (name, expected) => {
    test(`ends as ${expected.status}`, async () => {
      expect(await interruptions[name]()).toMatchObject(expected);
    });

    test('leaves no file', async () => {
      await interruptions[name]();
      expect(listPaths()).toEqual([]);
    });

    test('disposes of its surface', async () => {
      const surface = services.surfaces.make(160, 64);
      const dispose = jest.spyOn(surface, 'dispose');
      services.surfaces.make = () => surface;
      await interruptions[name]();
      expect(dispose).toHaveBeenCalledTimes(1);
    });
  });
});

test('a held frame is encoded once', async () => {
  const encodePng = jest.spyOn(services.surfaces, 'encodePng');
  await runTestExport(createMarkerScene('1 1 1* 1 2 2'), {}, {services});
  expect(encodePng).toHaveBeenCalledTimes(2);
});

test('a PNG encoding error fails the job', async () => {
  services.surfaces.encodePng = () => Promise.reject(new Error('No memory'));
  expect((await runTestExport(scene, {}, {services})).error).toBe('No memory');
});

test('earlier exports are removed when a job needs their space', async () => {
  await runTestExport(scene, {}, {services});
  services.files.freeSpace = async () => (listPaths().length > 0 ? 0 : 1e9);
  const {outputPath} = await runTestExport(scene, {}, {services});
  expect(listPaths()).toEqual([outputPath]);
});

test('removeOldExports removes only exports', async () => {
  await runTestExport(scene, {}, {services});
  await services.files.write('thumbnails/a/1.png', new Uint8Array(1));
  await removeOldExports(services.files);
  expect(listPaths()).toEqual(['thumbnails/a/1.png']);
});
