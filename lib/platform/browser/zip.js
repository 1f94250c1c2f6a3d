import writeZip from '../../storage/zip-writer';

// Zip offsets are 32-bit.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const TOO_LARGE_MESSAGE =
  'A browser cannot make a zip of more than 4 GB. Export fewer frames at a time.';

function streamEntries(entries, append) {
  let byteCount = 0;

  function appendWithinLimit(bytes) {
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES) throw new Error(TOO_LARGE_MESSAGE);
    return append(bytes);
  }

  async function addEntries(addEntry) {
    for await (const {name, bytes} of entries) {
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
