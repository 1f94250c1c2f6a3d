import makeRasterSurface from './raster-surface';

export default {
  make: makeRasterSurface,

  // The browser's encoder is about five times as fast as CanvasKit's.
  async encodePng(surface) {
    const canvas = new OffscreenCanvas(surface.width(), surface.height());
    canvas
      .getContext('2d', {willReadFrequently: true})
      .putImageData(new ImageData(surface.pixels(), canvas.width), 0, 0);
    const png = await canvas.convertToBlob();
    return new Uint8Array(await png.arrayBuffer());
  },
};
