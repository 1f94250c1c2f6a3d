import {GIFEncoder} from 'gifenc';

import {findNearestIndex, TRANSPARENT_INDEX} from './gif-palette';

const ROWS_PER_READ = 64;
const MAX_DELAY = 0xffff;
const DISPOSAL_KEEP = 1;
// A frame must cover at least one pixel, even if nothing changed.
const MIN_RECT = [0, 0, 1, 1];
// A frame's left and top follow its 8-byte control extension and a separator.
const POSITION_OFFSET = 9;

// Returns one 0xAABBGGRR value per pixel.
const viewAsPixels = ({buffer, byteOffset, byteLength}) =>
  new Int32Array(buffer, byteOffset, byteLength / 4);

// Writes each changed pixel's palette index to both index arrays. Hermes has no
// JIT, so the lookup is called once per run of equal pixels, not once per pixel.
function diffRow(pixels, displayedIndices, changedIndices, getPaletteIndex) {
  const {length} = pixels;
  let runPixel = pixels[0];
  let paletteIndex = getPaletteIndex(runPixel);
  for (let x = 0; x < length; x++) {
    if (pixels[x] !== runPixel) {
      runPixel = pixels[x];
      paletteIndex = getPaletteIndex(runPixel);
    }
    if (paletteIndex !== displayedIndices[x]) {
      displayedIndices[x] = paletteIndex;
      changedIndices[x] = paletteIndex;
    }
  }
}

// gifenc writes every frame at (0, 0).
function setFramePosition(frameBytes, left, top) {
  const view = new DataView(frameBytes.buffer, POSITION_OFFSET);
  view.setUint16(0, left, true);
  view.setUint16(2, top, true);
}

// Streams a looping GIF to `append(bytes)`. Each frame holds only changed pixels.
export default function createGifWriter(
  {width, height},
  palette,
  surfaces,
  append,
) {
  const encoder = GIFEncoder();
  // Palette indices by 0xBBGGRR, filled on demand. 0 means not yet computed.
  const indexByColor = new Uint8Array(2 ** 24);
  const displayedIndices = new Uint8Array(width * height);
  const frameIndices = new Uint8Array(width * height);
  let isFirstFrame = true;

  function getPaletteIndex(pixel) {
    const bgr = pixel & 0xffffff;
    indexByColor[bgr] ||= findNearestIndex(palette, bgr);
    return indexByColor[bgr];
  }

  // Returns the rectangle's palette indices, TRANSPARENT_INDEX where unchanged.
  function diffRect(surface, [left, top, right, bottom]) {
    const rowLength = right - left;
    const changedIndices = frameIndices
      .subarray(0, rowLength * (bottom - top))
      .fill(TRANSPARENT_INDEX);
    for (let stripTop = top; stripTop < bottom; stripTop += ROWS_PER_READ) {
      const stripBottom = Math.min(stripTop + ROWS_PER_READ, bottom);
      const pixels = viewAsPixels(
        surfaces.readRows(surface, stripTop, stripBottom),
      );
      for (let y = stripTop; y < stripBottom; y++) {
        const offset = (y - stripTop) * width + left;
        diffRow(
          pixels.subarray(offset, offset + rowLength),
          displayedIndices.subarray(y * width + left),
          changedIndices.subarray((y - top) * rowLength),
          getPaletteIndex,
        );
      }
    }
    return changedIndices;
  }

  function drainEncoder() {
    const bytes = encoder.bytes();
    encoder.stream.reset();
    return bytes;
  }

  function writeFrame(surface, rect, delay) {
    const [left, top, right, bottom] = rect;
    encoder.writeFrame(diffRect(surface, rect), right - left, bottom - top, {
      palette: isFirstFrame ? palette : null,
      delay: delay * 10,
      transparent: !isFirstFrame,
      transparentIndex: TRANSPARENT_INDEX,
      dispose: DISPOSAL_KEEP,
    });
    const bytes = drainEncoder();
    if (!isFirstFrame) setFramePosition(bytes, left, top);
    isFirstFrame = false;
    return append(bytes);
  }

  return {
    // `delay` is in centiseconds. The longest possible hold is under 2 × MAX_DELAY.
    async writeImage({surface, dirtyRect}, delay) {
      const extraDelay = delay > MAX_DELAY ? Math.floor(delay / 2) : 0;
      await writeFrame(surface, dirtyRect ?? MIN_RECT, delay - extraDelay);
      if (extraDelay > 0) await writeFrame(surface, MIN_RECT, extraDelay);
    },

    writeTrailer() {
      encoder.finish();
      return append(drainEncoder());
    },
  };
}
