import {writeZip} from '../../storage/scene-file/zip';

// fflate does not write Zip64, and would silently corrupt a larger archive.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;
const TOO_LARGE_MESSAGE =
  'A browser cannot make a zip of more than 4 GB or 65,535 files. Export fewer frames at a time.';

function streamEntries(entries, append) {
  let byteCount = 0;
  let entryCount = 0;

  function appendWithinLimit(bytes) {
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES || entryCount > MAX_ENTRY_COUNT)
      throw new Error(TOO_LARGE_MESSAGE);
    return append(bytes);
  }

  async function addEntries(addEntry) {
    for await (const {name, bytes} of entries) {
      entryCount++;
      await addEntry(name, bytes);
    }
  }

  // PNG data is already compressed.
  return writeZip(appendWithinLimit, addEntries, {deflate: false});
}

export default function createZip(files) {
  return {
    usesTempFiles: false,

    writeArchive: (entries, {outputPath}) =>
      files.stream(outputPath, (append) => streamEntries(entries, append)),
  };
}
