import AdmZip from 'adm-zip';
import {GifReader} from 'omggif';
import {PNG} from 'pngjs';

// Decoders for exported files, from other libraries than the app's encoders.
// An image is {width, height, data}, with straight-alpha RGBA data.

export function getPixel({width, data}, x, y) {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)];
}

export const getMaxDifference = (values, otherValues) =>
  values.reduce(
    (max, value, index) => Math.max(max, Math.abs(value - otherValues[index])),
    0,
  );

export const decodePng = (bytes) => PNG.sync.read(bytes);

// Returns each entry's bytes by name, in archive order. Throws on a bad checksum.
export const decodeZip = (bytes) =>
  Object.fromEntries(
    new AdmZip(bytes, {noSort: true})
      .getEntries()
      .map((entry) => [entry.entryName, entry.getData()]),
  );

export const decodePngSequence = (bytes) =>
  Object.values(decodeZip(bytes)).map(decodePng);

// Each frame is composited over the earlier ones. Delays are in centiseconds.
export function decodeGif(bytes) {
  const reader = new GifReader(bytes);
  const {width, height} = reader;
  const data = new Uint8Array(width * height * 4);
  const frames = Array.from({length: reader.numFrames()}, (_, index) => {
    reader.decodeAndBlitFrameRGBA(index, data);
    return {width, height, data: data.slice()};
  });
  return {
    frames,
    delays: frames.map((_, index) => reader.frameInfo(index).delay),
    loopCount: reader.loopCount(),
  };
}
