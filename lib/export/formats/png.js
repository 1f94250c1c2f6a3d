import estimateImageBytes from './size-model';

const SIZE_MODEL = {
  bytesPerImage: 400,
  bytesPerBlankPixel: 0.022,
  bytesPerLinePixel: 12,
  maxBytesPerPixel: 2.5,
};
const MIN_DIGIT_COUNT = 4;

export const estimatePngBytes = (plan, imageCount, lineLength) =>
  estimateImageBytes(SIZE_MODEL, plan, {imageCount, lineLength});

// Pads every number up to `maxNumber` to the same length, so that names sort.
export function formatPngName(baseName, number, maxNumber) {
  const digitCount = Math.max(String(maxNumber).length, MIN_DIGIT_COUNT);
  return `${baseName}_${String(number).padStart(digitCount, '0')}.png`;
}
