export const BT709 = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

// A pixel is 0xAABBGGRR.
const getRed = (pixel) => pixel & 0xff;
const getGreen = (pixel) => (pixel >> 8) & 0xff;
const getBlue = (pixel) => (pixel >> 16) & 0xff;

const weighChannels = (pixel, redWeight, greenWeight, blueWeight) =>
  getRed(pixel) * redWeight +
  getGreen(pixel) * greenWeight +
  getBlue(pixel) * blueWeight;

// Limited-range BT.709. Weights and offsets are 16-bit fixed point, rounding included.
const toY = (pixel) =>
  (weighChannels(pixel, 11966, 40254, 4064) + 0x108000) >> 16;
const toU = (pixel) =>
  (weighChannels(pixel, -6596, -22188, 28784) + 0x808000) >> 16;
const toV = (pixel) =>
  (weighChannels(pixel, 28784, -26145, -2639) + 0x808000) >> 16;

// The per-channel mean of two pixels, computed for all channels at once.
const averagePixels = (a, b) => ((a & b) + (((a ^ b) & 0xfefefe) >> 1)) | 0;

// Converts one rectangle of `rgba` into `i420`: a Y plane, then U and V planes
// with one value per 2×2 block. `width` and `height` must be even. Given RGB, a
// browser chooses the conversion matrix itself, usually BT.601.
export function convertToI420(rgba, i420, {width, height}, rect) {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const uPlane = i420.subarray(pixels.length);
  const vPlane = uPlane.subarray(pixels.length / 4);
  const [left, top, right, bottom] = rect;
  for (let y = top & ~1; y < bottom; y += 2) {
    for (let x = left & ~1; x < right; x += 2) {
      const upperIndex = y * width + x;
      const lowerIndex = upperIndex + width;
      const upperLeft = pixels[upperIndex];
      const upperRight = pixels[upperIndex + 1];
      const lowerLeft = pixels[lowerIndex];
      const lowerRight = pixels[lowerIndex + 1];
      i420[upperIndex] = toY(upperLeft);
      i420[upperIndex + 1] = toY(upperRight);
      i420[lowerIndex] = toY(lowerLeft);
      i420[lowerIndex + 1] = toY(lowerRight);
      const mean = averagePixels(
        averagePixels(upperLeft, upperRight),
        averagePixels(lowerLeft, lowerRight),
      );
      const chromaIndex = ((y * width) >> 2) + (x >> 1);
      uPlane[chromaIndex] = toU(mean);
      vPlane[chromaIndex] = toV(mean);
    }
  }
}
