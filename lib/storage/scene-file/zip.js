import {buf as crc32} from 'crc-32';
import {Inflate} from 'fflate';

import {DEFLATED, STORED} from '../zip-writer';
import {DamagedFile, SceneFileError} from './errors';
import {listEntries, readPacked} from './zip-directory';

// A trip to the disk costs more than a small drawing does, so several share one.
const TRIP_BYTES = 2 ** 18;
// Deflate can swell a thousandfold, so an entry that lies about its size is caught a step in.
const INFLATE_STEP_BYTES = 2 ** 15;
// fflate buffers input after the final block in quadratic time. A valid stream
// produces output at least once per stored block, which is at most 64 KiB.
const MAX_BYTES_WITHOUT_OUTPUT = 2 ** 17;

function readingAhead({size, read}) {
  let start = 0;
  let held = new Uint8Array(0);
  return {
    size,
    async read(position, length) {
      if (position + length > size) throw new DamagedFile();
      if (position < start || position + length > start + held.length) {
        const ahead = Math.min(TRIP_BYTES, size - position);
        held = await read(position, Math.max(length, ahead));
        start = position;
      }
      return held.subarray(position - start, position - start + length);
    },
  };
}

// Throws DamagedFile if `compressed` is malformed or inflates to more than `declaredSize` bytes.
function inflateEntry(compressed, declaredSize) {
  const output = new Uint8Array(declaredSize);
  let outputLength = 0;
  let inputOffset = 0;
  let inputOffsetAtLastOutput = 0;
  const inflater = new Inflate((chunk) => {
    if (chunk.length === 0) return;
    // Throws RangeError past declaredSize.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    inputOffsetAtLastOutput = inputOffset;
  });
  while (inputOffset < compressed.length) {
    if (inputOffset - inputOffsetAtLastOutput > MAX_BYTES_WITHOUT_OUTPUT)
      throw new DamagedFile();
    const endOffset = inputOffset + INFLATE_STEP_BYTES;
    const isFinal = endOffset >= compressed.length;
    try {
      inflater.push(compressed.subarray(inputOffset, endOffset), isFinal);
    } catch {
      throw new DamagedFile();
    }
    inputOffset = endOffset;
  }
  return output.subarray(0, outputLength);
}

async function unpack(file, entry) {
  const {isEncrypted, method, checksum, size, packedSize} = entry;
  if (isEncrypted) {
    throw new SceneFileError(
      'The file is locked with a password. Zip it again without one.',
    );
  }
  if (method !== STORED && method !== DEFLATED) {
    throw new SceneFileError(
      'The file is compressed in a way that Threepeg cannot read. Zip it again with Deflate.',
    );
  }
  // No packer doubles its input, so the limits on size bound what is read too.
  if (packedSize > 2 * size + 64) throw new DamagedFile();
  const packed = await readPacked(file, entry);
  const bytes = method === STORED ? packed : inflateEntry(packed, size);
  if (bytes.length !== size || crc32(bytes) >>> 0 !== checksum)
    throw new DamagedFile();
  return bytes;
}

export default async function openZip(source) {
  const file = readingAhead(source);
  return {
    entries: await listEntries(file),
    unpack: (entry) => unpack(file, entry),
  };
}
