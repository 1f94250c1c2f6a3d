// Fitted to line drawings; bench/export.bench.js prints estimated and real sizes.
const BYTES_PER_FILE = 400;
const BYTES_PER_BLANK_PIXEL = 0.022;
const BYTES_PER_LINE_PIXEL = 12;
const MAX_BYTES_PER_PIXEL = 3;

const MIN_DIGIT_COUNT = 4;

// `lineLength` is the total over all `imageCount` images, in canvas units.
export function estimatePngBytes(plan, imageCount, lineLength) {
  const pixelCount = plan.width * plan.height * imageCount;
  const imageBytes =
    pixelCount * BYTES_PER_BLANK_PIXEL +
    lineLength * plan.renderScale * BYTES_PER_LINE_PIXEL;
  return (
    imageCount * BYTES_PER_FILE +
    Math.min(imageBytes, pixelCount * MAX_BYTES_PER_PIXEL)
  );
}

// Pads every number up to `maxNumber` to the same length, so that names sort.
export function formatPngName(baseName, number, maxNumber) {
  const digitCount = Math.max(String(maxNumber).length, MIN_DIGIT_COUNT);
  return `${baseName}_${String(number).padStart(digitCount, '0')}.png`;
}
