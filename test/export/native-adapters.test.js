import * as fs from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {zip as zipArchive} from 'react-native-zip-archive';

import files from '../../lib/platform/native/files';
import frameEncoder from '../../lib/platform/native/frame-encoder';
import photoLibrary from '../../lib/platform/native/photo-library';
import sharing from '../../lib/platform/native/sharing';
import surfaces from '../../lib/platform/native/surfaces';
import zip from '../../lib/platform/native/zip';
import {PhotoAccessDenied} from '../../lib/services/errors';
import {decodePng} from '../support/decoders';
import {
  createMarkerScene,
  readMarkers,
  runTestExport,
} from '../support/exports';

// The native modules are mocks, so these tests cover only the JavaScript side.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  exists: async () => true,
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  subscribe: () => ({remove() {}}),
  zip: jest.fn(),
}));

const GIF_FILE = {
  path: 'exports/1/A B.gif',
  name: 'A B.gif',
  mimeType: 'image/gif',
};

const createCodedError = (code) => Object.assign(new Error(code), {code});

const runNativeExport = (format, context) =>
  runTestExport(
    createMarkerScene('1 1 2'),
    {format},
    {services: {files, surfaces, zip, frameEncoder}, ...context},
  );

function readWrittenPng(path) {
  const [, base64] = fs.writeFile.mock.calls.find((call) => call[0] === path);
  return decodePng(Buffer.from(base64, 'base64'));
}

beforeEach(() => {
  jest.clearAllMocks();
  fs.getFSInfo.mockResolvedValue({freeSpace: 2 ** 30});
  NativeModules.FrameEncoder = {
    supportedSize: async (width, height) => ({width, height}),
    encode: jest.fn(),
    cancel: jest.fn(),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.PhotoLibrary = {save: jest.fn()};
});

test('the zip is made from the directory that holds the frames', async () => {
  const {id} = await runNativeExport('png_zip');
  const directory = `/caches/exports/${id}`;
  expect(fs.writeFile.mock.calls.map(([path]) => path)).toEqual(
    [1, 2, 3].map((frame) => `${directory}/temp/Test_000${frame}.png`),
  );
  expect(zipArchive).toHaveBeenCalledWith(
    [`${directory}/temp`],
    `${directory}/Test.zip`,
    0,
  );
});

describe('FrameEncoder', () => {
  test('is given a PNG path for every frame', async () => {
    await runNativeExport('mp4');
    const [framePaths] = NativeModules.FrameEncoder.encode.mock.lastCall;
    expect(readMarkers(framePaths.map(readWrittenPng))).toBe('1 1 2');
  });

  test('is given its other arguments in the documented order', async () => {
    const {outputPath} = await runNativeExport('mp4');
    expect(NativeModules.FrameEncoder.encode.mock.lastCall.slice(1)).toEqual([
      24,
      160,
      64,
      667874,
      `/caches/${outputPath}`,
    ]);
  });

  test('has its frames removed afterwards', async () => {
    const {id} = await runNativeExport('mp4');
    expect(fs.unlink.mock.calls).toEqual([[`/caches/exports/${id}/temp`]]);
  });

  test('reports into the end of the progress bar', async () => {
    NativeModules.FrameEncoder.encode = async () =>
      DeviceEventEmitter.emit('FrameEncoderProgress', {progress: 0.5});
    const onChange = jest.fn();
    await runNativeExport('mp4', {onChange});
    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({progress: 0.92}),
    );
  });

  test('is cancelled with the job', async () => {
    const controller = new AbortController();
    NativeModules.FrameEncoder.encode = () =>
      new Promise((resolve, reject) => {
        NativeModules.FrameEncoder.cancel = () =>
          reject(createCodedError('cancelled'));
        controller.abort();
      });
    const job = await runNativeExport('mp4', {signal: controller.signal});
    expect(job.status).toBe('cancelled');
  });

  test.each([
    [0, 'Not enough storage'],
    [2 ** 30, 'failed'],
  ])(
    'failing with %i bytes free is reported as "%s"',
    async (freeSpace, expected) => {
      NativeModules.FrameEncoder.encode = async () => {
        fs.getFSInfo.mockResolvedValue({freeSpace});
        throw createCodedError('failed');
      };
      expect((await runNativeExport('mp4')).error).toBe(expected);
    },
  );
});

describe('PhotoLibrary', () => {
  test.each([
    ['image/gif', true, true],
    ['video/mp4', true, true],
    ['application/zip', true, false],
    ['image/gif', false, false],
  ])(
    'for %s with isAvailable %s, canSave is %s',
    (mimeType, isAvailable, expected) => {
      NativeModules.PhotoLibrary.getConstants = () => ({isAvailable});
      expect(photoLibrary.canSave({mimeType})).toBe(expected);
    },
  );

  test('is given a path, not a URI', async () => {
    await photoLibrary.saveFile(GIF_FILE);
    expect(NativeModules.PhotoLibrary.save).toHaveBeenCalledWith(
      '/caches/exports/1/A B.gif',
      'image/gif',
    );
  });

  test('raises PhotoAccessDenied for the code "denied"', async () => {
    NativeModules.PhotoLibrary.save.mockRejectedValue(
      createCodedError('denied'),
    );
    await expect(photoLibrary.saveFile(GIF_FILE)).rejects.toThrow(
      PhotoAccessDenied,
    );
  });
});

describe('Save to Files', () => {
  test('treats a dismissed dialog as no error', async () => {
    saveDocuments.mockRejectedValue(createCodedError('OPERATION_CANCELED'));
    await expect(sharing.saveFile(GIF_FILE)).resolves.toBeUndefined();
  });

  test('raises an error that the picker resolves with', async () => {
    saveDocuments.mockResolvedValue([{error: 'Read-only'}]);
    await expect(sharing.saveFile(GIF_FILE)).rejects.toThrow('Read-only');
  });
});
