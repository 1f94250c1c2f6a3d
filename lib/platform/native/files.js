import * as fs from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';

import {StorageFull} from '../../services/errors';

// The system reports free bytes, and keeps some of them from apps.
const RESERVED_BYTES = 64 * 2 ** 20;

// Thumbnails and exports can be made again, and the caches are never backed up.
export const absolute = (path) => `${fs.CachesDirectoryPath}/${path}`;

async function freeSpace() {
  return Math.max((await fs.getFSInfo()).freeSpace - RESERVED_BYTES, 0);
}

// Native errors do not say when the disk is full, so the disk is asked.
export const isDiskFull = async (wantedBytes = 0) =>
  (await freeSpace()) <= wantedBytes;

async function put(how, path, bytes) {
  try {
    await fs.mkdir(absolute(path.slice(0, path.lastIndexOf('/'))));
    await how(absolute(path), fromByteArray(bytes), 'base64');
  } catch (error) {
    throw (await isDiskFull(bytes.length)) ? new StorageFull() : error;
  }
}

export default {
  freeSpace,

  write: (path, bytes) => put(fs.writeFile, path, bytes),

  async stream(path, fill) {
    await put(fs.writeFile, path, new Uint8Array(0));
    await fill((bytes) => put(fs.appendFile, path, bytes));
  },

  list: async (path) =>
    (await fs.exists(absolute(path))) ? fs.readdir(absolute(path)) : [],

  async remove(path) {
    if (await fs.exists(absolute(path))) await fs.unlink(absolute(path));
  },

  uri: async (path) =>
    `file://${absolute(path).split('/').map(encodeURIComponent).join('/')}`,
};
