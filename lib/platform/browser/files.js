import {StorageFull} from '../../services/errors';

async function folderAt(names, options) {
  let folder = await navigator.storage.getDirectory();
  for (const name of names)
    folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

async function fileAt(path, options) {
  const names = path.split('/');
  const folder = await folderAt(names.slice(0, -1), options);
  return folder.getFileHandle(names.at(-1), options);
}

const ifMissing = (value) => (error) => {
  if (error.name === 'NotFoundError') return value;
  throw error;
};

function explain(error) {
  throw error.name === 'QuotaExceededError' ? new StorageFull() : error;
}

async function stream(path, fill) {
  const writable = await (await fileAt(path, {create: true})).createWritable();
  try {
    // `position` is for the MP4 muxer, which goes back to write its index.
    await fill((data, position) =>
      writable.write({type: 'write', data, position}),
    );
    await writable.close();
  } catch (error) {
    // An open stream would keep the file from being removed.
    await writable.abort();
    throw error;
  }
}

const uris = new Map();

// `removedPath` is a file or a directory.
function revokeUris(removedPath) {
  for (const [path, uri] of uris) {
    if (path !== removedPath && !path.startsWith(`${removedPath}/`)) continue;
    URL.revokeObjectURL(uri);
    uris.delete(path);
  }
}

// The site's private file system.
export default {
  stream: (path, fill) => stream(path, fill).catch(explain),

  write: (path, bytes) =>
    stream(path, (append) => append(bytes)).catch(explain),

  list: (path) =>
    folderAt(path.split('/')).then(
      (folder) => Array.fromAsync(folder.keys()),
      ifMissing([]),
    ),

  async remove(path) {
    revokeUris(path);
    const names = path.split('/');
    await folderAt(names.slice(0, -1))
      .then((folder) => folder.removeEntry(names.at(-1), {recursive: true}))
      .catch(ifMissing());
  },

  async uri(path) {
    if (!uris.has(path)) {
      const file = await (await fileAt(path)).getFile();
      uris.set(path, URL.createObjectURL(file));
    }
    return uris.get(path);
  },

  async freeSpace() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
};
