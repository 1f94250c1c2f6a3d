import * as fs from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {toByteArray} from 'base64-js';

import {ignoreDismissal, saveDocument} from './document-dialogs';
import files from './files';

const OUTBOX = 'outbox';

// What Android picks may be a stream, which cannot be read by position, so it is copied.
async function open(take) {
  const [{uri}] = await pick();
  const [{localUri, copyError}] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (!localUri) throw new Error(copyError);
  const path = decodeURIComponent(localUri.replace(/^file:\/+/, '/'));
  try {
    await take({
      size: Number((await fs.stat(path)).size),
      read: async (position, length) =>
        toByteArray(await fs.read(path, length, position, 'base64')),
    });
  } finally {
    // The copy has a folder to itself.
    await fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

// iOS moves the file to the place chosen, so a nearly full disk need hold it only once.
async function saveFile(name, fill) {
  const path = `${OUTBOX}/${name}`;
  try {
    await files.stream(path, fill);
    await saveDocument(await files.uri(path), {
      fileName: name,
      mimeType: 'application/octet-stream',
    });
  } finally {
    await files.remove(OUTBOX);
  }
}

export default {
  open: (take) => open(take).catch(ignoreDismissal),
  save: (name, fill) => saveFile(name, fill).catch(ignoreDismissal),
};
