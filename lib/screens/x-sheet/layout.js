import {TARGET} from '../../controls/theme';

export const ROW_HEIGHT = 32;
export const COLUMN_WIDTH = 72;
export const GUTTER_WIDTH = TARGET;
export const HEADER_HEIGHT = TARGET;

// Five digits fit the gutter up to this font scale.
export const MAX_FONT_SCALE = 1.1;

// Both y values are in scroll content coordinates.
export const getRowTop = (frame) => (frame - 1) * ROW_HEIGHT;
export const getFrameAtY = (y) => Math.floor(y / ROW_HEIGHT) + 1;

export const listFrames = ({from, to}) =>
  Array.from({length: to - from + 1}, (_, index) => from + index);

// Returns the {top, height} of the part of `range` inside mountedRange, relative
// to the first mounted row, or null if they do not overlap.
export function getRangeBox(range, mountedRange) {
  const from = Math.max(range.from, mountedRange.from);
  const to = Math.min(range.to, mountedRange.to);
  if (from > to) return null;
  return {
    top: (from - mountedRange.from) * ROW_HEIGHT,
    height: (to - from + 1) * ROW_HEIGHT,
  };
}
