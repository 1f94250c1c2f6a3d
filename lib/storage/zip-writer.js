import {buf as crc32} from 'crc-32';
import {deflateSync, Zip} from 'fflate';

// Zip compression methods.
export const STORED = 0;
export const DEFLATED = 8;

const WRITE_BUFFER_BYTES = 2 ** 18;

function concatenateChunks(chunks) {
  const byteCount = chunks.reduce((sum, {length}) => sum + length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

// Calls `fill(addEntry)`. Entries are stored uncompressed if `deflate` is false.
export default async function writeZip(append, fill, {deflate = true} = {}) {
  const pendingChunks = [];
  let pendingByteCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
    pendingByteCount += chunk.length;
  });

  function flushChunks() {
    pendingByteCount = 0;
    return append(concatenateChunks(pendingChunks.splice(0)));
  }

  await fill(async (filename, bytes) => {
    // Not a ZipDeflate: the zip would keep each one's buffers until its end.
    const entry = {
      filename,
      size: bytes.length,
      crc: crc32(bytes),
      compression: deflate ? DEFLATED : STORED,
    };
    zip.add(entry);
    entry.ondata(null, deflate ? deflateSync(bytes, {level: 1}) : bytes, true);
    if (pendingByteCount >= WRITE_BUFFER_BYTES) await flushChunks();
  });
  zip.end();
  await flushChunks();
}
