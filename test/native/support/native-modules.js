import {basename, dirname} from 'node:path/posix';
import {fileURLToPath, pathToFileURL} from 'node:url';
import AdmZip from 'adm-zip';

import {decodePng} from '../../support/decoders';
import {CACHES_DIRECTORY} from './disk';

const EMITTER_METHODS = {addListener() {}, removeListeners() {}};

const createCodedError = (code) => Object.assign(new Error(code), {code});

const decodeBase64 = (text) => Buffer.from(text, 'base64');

function readUri(disk, uri) {
  if (/[^!-~]/.test(uri)) throw new Error(`uri is not percent-encoded: ${uri}`);
  const path = fileURLToPath(uri);
  return {path, name: basename(path), bytes: disk.readFile(path)};
}

const createFsModule = ({disk}) => ({
  getConstants: () => ({CachesDirectoryPath: CACHES_DIRECTORY}),
  getFSInfo: async () => ({freeSpace: disk.freeBytes}),
  exists: async (path) => disk.hasPath(path),
  mkdir: async (path) => disk.createDirectory(path),
  unlink: async (path) => disk.removePath(path),
  readDir: async (path) => disk.listChildren(path).map((name) => ({name})),
  stat: async (path) => ({size: disk.readFile(path).length}),
  read: async (path, length, position) =>
    disk.readFile(path).toString('base64', position, position + length),
  writeFile: async (path, text) => disk.writeFile(path, decodeBase64(text)),
  appendFile: async (path, text) =>
    disk.writeFile(
      path,
      Buffer.concat([disk.readFile(path), decodeBase64(text)]),
    ),
});

const createZipModule = ({disk}) => ({
  ...EMITTER_METHODS,
  async zipFiles([directory], outputPath) {
    const archive = new AdmZip();
    for (const name of disk.listFiles(directory)) {
      archive.addFile(name, disk.readFile(`${directory}/${name}`));
    }
    disk.writeFile(outputPath, archive.toBuffer());
  },
});

const createAsyncStorageModule = ({settings}) => ({
  getValues: async (name, keys) =>
    keys.map((key) => ({key, value: settings.get(key) ?? null})),
  setValues: async (name, entries) =>
    entries.forEach(({key, value}) => settings.set(key, value)),
});

// Records the decoded frames in device.videoFrames instead of encoding H.264.
function createFrameEncoderModule(device, platform) {
  const alignment = platform === 'ios' ? 2 : 16;
  const alignSide = (length) => Math.ceil(length / alignment) * alignment;
  return {
    ...EMITTER_METHODS,
    supportedSize: async (width, height) => ({
      width: alignSide(width),
      height: alignSide(height),
    }),
    async encode(framePaths, fps, width, height, bitRate, outputPath) {
      if (!Number.isInteger(bitRate))
        throw new TypeError(`bitRate ${bitRate} is not an integer.`);
      const frames = framePaths.map((path) =>
        decodePng(device.disk.readFile(path)),
      );
      const isAligned = width % alignment === 0 && height % alignment === 0;
      const hasVideoSize = (frame) =>
        frame.width === width && frame.height === height;
      if (!isAligned || !frames.every(hasVideoSize))
        throw createCodedError('failed');
      device.videoFrames = frames;
      device.disk.writeFile(outputPath, Buffer.from('mp4'));
    },
  };
}

const createPhotoLibraryModule = (device) => ({
  getConstants: () => ({isAvailable: true}),
  async save(path, mimeType) {
    if (!device.hasPhotoPermission) throw createCodedError('denied');
    device.photos.push({mimeType, bytes: device.disk.readFile(path)});
  },
});

// The user picks device.documents[0], and dismisses the dialog if there is none.
const createPickMethods = ({disk, documents}) => ({
  async pick() {
    if (documents.length === 0) throw createCodedError('OPERATION_CANCELED');
    return [{uri: 'content://documents/0', name: documents[0].name}];
  },
  async keepLocalCopy({files: [{fileName}]}) {
    const path = `${CACHES_DIRECTORY}/unique-id/${fileName}`;
    disk.createDirectory(dirname(path));
    disk.writeFile(path, documents[0].bytes);
    return [{status: 'success', localUri: pathToFileURL(path).href}];
  },
});

function createIosModules(device) {
  const {disk, documents, sharedFiles} = device;
  return {
    ActionSheetManager: {
      // Calls neither callback, as when the user cancels inside an activity.
      showShareActionSheetWithOptions({url}) {
        sharedFiles.push(readUri(disk, url));
      },
    },
    RNShare: {getConstants: () => ({})},
    RNDocumentPicker: {
      ...createPickMethods(device),
      async writeDocuments({sourceUris: [uri], copy}) {
        const file = readUri(disk, uri);
        documents.push(file);
        if (!copy) disk.removePath(file.path);
        return [{error: null}];
      },
    },
  };
}

function createAndroidModules(device) {
  const {disk, documents, sharedFiles} = device;
  return {
    DeviceEventManager: {
      invokeDefaultBackPressHandler() {
        device.hasLeftApp = true;
      },
    },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      // Resolves as when the user dismisses the sheet.
      async open({url}) {
        sharedFiles.push(readUri(disk, url));
        return {success: false};
      },
    },
    RNDocumentPicker: {
      ...createPickMethods(device),
      saveDocument: async (options) => options,
      async writeDocuments({sourceUris: [uri], fileName}) {
        documents.push({...readUri(disk, uri), name: fileName});
        return [{error: null}];
      },
    },
  };
}

// Doubles of the native modules by registered name. Their JavaScript wrappers are real.
export default function createNativeModules(device, platform) {
  const createPlatformModules =
    platform === 'ios' ? createIosModules : createAndroidModules;
  return {
    AppState: {
      ...EMITTER_METHODS,
      getConstants: () => ({initialAppState: 'active'}),
      getCurrentAppState() {},
    },
    FrameEncoder: createFrameEncoderModule(device, platform),
    PhotoLibrary: createPhotoLibraryModule(device),
    ReactNativeFs: createFsModule(device),
    RNAsyncStorage: createAsyncStorageModule(device),
    RNSkiaModule: {},
    RNZipArchive: createZipModule(device),
    ...createPlatformModules(device),
  };
}
