export const BT709 = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

// Limited-range BT.709 in 16-bit fixed point. toU and toV take sums of four pixels.
const toY = (r, g, b) => (11966 * r + 40254 * g + 4064 * b + 0x108000) >> 16;
const toU = (r, g, b) => (28784 * b - 6596 * r - 22188 * g + 0x2020000) >> 18;
const toV = (r, g, b) => (28784 * r - 26145 * g - 2639 * b + 0x2020000) >> 18;

// One video frame as Y, U and V planes. `width` and `height` must be even.
// Given RGB, a browser chooses the conversion matrix itself, usually BT.601.
export default function createI420Buffer({width, height}) {
  const pixelCount = width * height;
  const bytes = new Uint8Array(pixelCount * 1.5);
  const uPlane = bytes.subarray(pixelCount);
  const vPlane = bytes.subarray(pixelCount * 1.25);

  function convertRect(rgba, [left, top, right, bottom]) {
    for (let y = top - (top % 2); y < bottom; y += 2) {
      for (let x = left - (left % 2); x < right; x += 2) {
        let redSum = 0;
        let greenSum = 0;
        let blueSum = 0;
        for (let corner = 0; corner < 4; corner++) {
          const index = (y + (corner >> 1)) * width + x + (corner & 1);
          const red = rgba[index * 4];
          const green = rgba[index * 4 + 1];
          const blue = rgba[index * 4 + 2];
          bytes[index] = toY(red, green, blue);
          redSum += red;
          greenSum += green;
          blueSum += blue;
        }
        const chromaIndex = ((y * width) >> 2) + (x >> 1);
        uPlane[chromaIndex] = toU(redSum, greenSum, blueSum);
        vPlane[chromaIndex] = toV(redSum, greenSum, blueSum);
      }
    }
  }

  return {bytes, convertRect};
}
