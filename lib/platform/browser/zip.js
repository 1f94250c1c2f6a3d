import {Zip, ZipPassThrough} from 'fflate';

// fflate does not write Zip64, and would silently corrupt a larger archive.
const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
const MAX_ENTRY_COUNT = 2 ** 16 - 1;
const TOO_LARGE_MESSAGE =
  'A browser cannot make a zip of more than 4 GB or 65,535 files. Export fewer frames at a time.';

async function streamEntries(entries, append) {
  const chunks = [];
  let byteCount = 0;
  let entryCount = 0;
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    byteCount += chunk.length;
  });

  async function flushChunks() {
    if (byteCount > MAX_ARCHIVE_BYTES || entryCount > MAX_ENTRY_COUNT)
      throw new Error(TOO_LARGE_MESSAGE);
    for (const chunk of chunks.splice(0)) await append(chunk);
  }

  for await (const {name, bytes} of entries) {
    // Stored, not deflated: PNG data is already compressed.
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(bytes, true);
    entryCount++;
    await flushChunks();
  }
  archive.end();
  await flushChunks();
}

export default function createZip(files) {
  return {
    usesTempFiles: false,

    writeArchive: (entries, {outputPath}) =>
      files.stream(outputPath, (append) => streamEntries(entries, append)),
  };
}
