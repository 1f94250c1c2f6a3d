import {fromByteArray} from 'base64-js';

import {StorageFull} from '../../lib/services/errors';

// The files service in memory. `contents` maps paths to bytes, and `free` can be set.
export default function createMemoryFiles() {
  const contents = new Map();
  const pathsUnder = (folder) =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  const files = {
    contents,
    free: Infinity,

    freeSpace: async () => files.free,

    async write(path, bytes) {
      if (bytes.length > files.free) throw new StorageFull();
      contents.set(path, bytes);
    },

    async stream(path, fill) {
      await files.write(path, new Uint8Array(0));
      await fill((bytes, position = contents.get(path).length) => {
        const previous = contents.get(path);
        const length = Math.max(previous.length, position + bytes.length);
        const updated = new Uint8Array(length);
        updated.set(previous);
        updated.set(bytes, position);
        return files.write(path, updated);
      });
    },

    list: async (folder) => [
      ...new Set(
        pathsUnder(folder).map(
          (path) => path.slice(folder.length + 1).split('/')[0],
        ),
      ),
    ],

    remove: async (path) =>
      [path, ...pathsUnder(path)].forEach((each) => contents.delete(each)),

    uri: async (path) =>
      `data:application/octet-stream;base64,${fromByteArray(contents.get(path))}`,
  };
  return files;
}
