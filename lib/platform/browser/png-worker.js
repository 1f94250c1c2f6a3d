// Skia's pixels are premultiplied by alpha, and ImageData's are not.
function unpremultiplyAlpha(pixels) {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const alpha = pixels[offset + 3];
    if (alpha === 0 || alpha === 255) continue;
    pixels[offset] *= 255 / alpha;
    pixels[offset + 1] *= 255 / alpha;
    pixels[offset + 2] *= 255 / alpha;
  }
}

async function encodePng({pixels, width, height}) {
  unpremultiplyAlpha(pixels);
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d', {willReadFrequently: true})
    .putImageData(new ImageData(pixels, width), 0, 0);
  return (await canvas.convertToBlob()).arrayBuffer();
}

globalThis.onmessage = ({data}) =>
  encodePng(data).then(
    (png) => globalThis.postMessage({png}, [png]),
    (error) => globalThis.postMessage({error}),
  );
