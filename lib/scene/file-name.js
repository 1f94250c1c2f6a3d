import sanitize from 'sanitize-filename';

import {NAME_LENGTH} from './limits';

// Half an emoji cannot be encoded, and a change of direction can disguise the extension.
const MISLEADING = /[\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
const HIDING = /^[.\s]+/;

// The stem of a file's name, safe on every system. It is at most 180 bytes of
// the 255 that a name may have, which leaves room for a number and an extension.
export default function fileNameOf(name) {
  const stem = name
    .slice(0, NAME_LENGTH.max)
    .replace(MISLEADING, '')
    .replace(HIDING, '');
  return sanitize(stem.trimEnd(), {replacement: '_'}) || 'Untitled';
}
