import {dirname, relative} from 'node:path/posix';

// The space makes a missing percent-encoding or decoding fail.
export const CACHES_DIRECTORY = '/app data/caches';

// An in-memory file system. Paths are absolute, and contents are Buffers.
export function createDisk() {
  const files = new Map();
  const directories = new Set([CACHES_DIRECTORY]);

  const listPaths = () => [...directories, ...files.keys()];
  const hasPath = (path) => directories.has(path) || files.has(path);

  function assertPathExists(path) {
    if (!hasPath(path)) throw new Error(`ENOENT: ${path}`);
  }

  const disk = {
    freeBytes: 2 ** 33,
    hasPath,

    createDirectory(path) {
      if (!path.startsWith(CACHES_DIRECTORY))
        throw new Error(`EACCES: ${path}`);
      if (directories.has(path)) return;
      disk.createDirectory(dirname(path));
      directories.add(path);
    },

    readFile(path) {
      assertPathExists(path);
      return files.get(path);
    },

    writeFile(path, bytes) {
      assertPathExists(dirname(path));
      // iOS reports every failed write as ENOENT.
      if (bytes.length > disk.freeBytes) throw new Error(`ENOENT: ${path}`);
      files.set(path, bytes);
    },

    removePath(path) {
      assertPathExists(path);
      for (const entry of listPaths()) {
        if (!`${entry}/`.startsWith(`${path}/`)) continue;
        files.delete(entry);
        directories.delete(entry);
      }
    },

    listChildren(directory) {
      assertPathExists(directory);
      return listPaths()
        .filter((path) => dirname(path) === directory)
        .map((path) => relative(directory, path));
    },

    // Recursive. Returns paths relative to `directory`.
    listFiles: (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => relative(directory, path)),
  };
  return disk;
}
