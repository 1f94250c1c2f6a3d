import {strFromU8, strToU8} from 'fflate';

import {SceneFileError} from './errors';

const BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];

export const toJsonBytes = (value) => strToU8(JSON.stringify(value));

// Hermes decodes UTF-8 a character at a time, which `isAscii` spares it.
export function fromJsonBytes(bytes, subject, {isAscii = false} = {}) {
  const isMarked = BYTE_ORDER_MARK.every((byte, at) => bytes[at] === byte);
  const json = bytes.subarray(isMarked ? BYTE_ORDER_MARK.length : 0);
  try {
    return JSON.parse(strFromU8(json, isAscii));
  } catch {
    throw new SceneFileError(`${subject} is not valid JSON in UTF-8.`);
  }
}
