import {strFromU8} from 'fflate';

import {DamagedFile, NotASceneFile, SceneFileError} from './errors';
import {ENTRIES, ENTRY_BYTES, holdTo} from './limits';

// fflate reads a zip either whole or in the order that it was written. The
// directory at a zip's end lets us take its entries one by one, in any order.
// The records and their offsets are those of PKWARE's APPNOTE, section 4.3.
const HEADER = {signature: 'PK\x03\x04', length: 30};
const LISTING = {signature: 'PK\x01\x02', length: 46};
const END = {signature: 'PK\x05\x06', length: 22};
const END_64 = {signature: 'PK\x06\x06', length: 56};
const LOCATOR_64 = {signature: 'PK\x06\x07', length: 20};
const LONGEST_TAIL = LOCATOR_64.length + END.length + 0xffff;
const ZIP_64_FIELD = 1;
const SEE_ZIP_64 = 0xffffffff;

const textOf = (bytes) => strFromU8(bytes, true);

function numberAt(bytes, at, length) {
  if (at + length > bytes.length) throw new DamagedFile();
  let number = 0;
  for (let byte = at + length - 1; byte >= at; byte--)
    number = number * 256 + bytes[byte];
  return number;
}

// Gives a function that reads the record's numbers by offset and length.
function recordAt(bytes, at, {signature}) {
  if (textOf(bytes.subarray(at, at + 4)) !== signature) throw new DamagedFile();
  return (offset, length) => numberAt(bytes, at + offset, length);
}

const readRecord = async (file, position, kind) =>
  recordAt(await file.read(position, kind.length), 0, kind);

async function findDirectory(file) {
  const tailLength = Math.min(file.size, LONGEST_TAIL);
  const tail = await file.read(file.size - tailLength, tailLength);
  const text = textOf(tail);
  const endAt = text.lastIndexOf(END.signature, tailLength - END.length);
  if (endAt < 0) {
    const start = textOf(await file.read(0, Math.min(file.size, 4)));
    if (!HEADER.signature.startsWith(start)) throw new NotASceneFile();
    throw new SceneFileError(
      'The file is cut off before its end. Copy or download it again.',
    );
  }
  const locatorAt = endAt - LOCATOR_64.length;
  if (locatorAt >= 0 && text.startsWith(LOCATOR_64.signature, locatorAt)) {
    const position = numberAt(tail, locatorAt + 8, 8);
    const end = await readRecord(file, position, END_64);
    return {count: end(32, 8), length: end(40, 8), position: end(48, 8)};
  }
  const end = recordAt(tail, endAt, END);
  return {count: end(10, 2), length: end(12, 4), position: end(16, 4)};
}

// Numbers that a listing leaves to zip64 follow each other in one of its extra fields.
function widen(numbers, extras) {
  if (!numbers.includes(SEE_ZIP_64)) return numbers;
  let at = 0;
  while (numberAt(extras, at, 2) !== ZIP_64_FIELD)
    at += 4 + numberAt(extras, at + 2, 2);
  let taken = 0;
  return numbers.map((number) =>
    number === SEE_ZIP_64 ? numberAt(extras, at + 4 + 8 * taken++, 8) : number,
  );
}

// Zip tools disagree on how names are encoded, so a name has a character for each byte.
export async function listEntries(file) {
  const {count, length, position} = await findDirectory(file);
  holdTo(ENTRIES, count);
  holdTo(ENTRY_BYTES, length);
  const directory = await file.read(position, length);
  let at = 0;
  return Array.from({length: count}, () => {
    const listing = recordAt(directory, at, LISTING);
    const nameAt = at + LISTING.length;
    const extrasAt = nameAt + listing(28, 2);
    const commentAt = extrasAt + listing(30, 2);
    const [size, packedSize, headerAt] = widen(
      [listing(24, 4), listing(20, 4), listing(42, 4)],
      directory.subarray(extrasAt, commentAt),
    );
    at = commentAt + listing(32, 2);
    return {
      name: textOf(directory.subarray(nameAt, extrasAt)),
      isEncrypted: (listing(8, 2) & 1) === 1,
      method: listing(10, 2),
      checksum: listing(16, 4),
      size,
      packedSize,
      headerAt,
    };
  });
}

export async function readPacked(file, {headerAt, packedSize}) {
  const header = await readRecord(file, headerAt, HEADER);
  const dataAt = headerAt + HEADER.length + header(26, 2) + header(28, 2);
  return file.read(dataAt, packedSize);
}
