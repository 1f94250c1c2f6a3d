import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';

// Skia's own web surfaces need WebGL or hold straight alpha, which is several
// times slower to paint on. This one is premultiplied, and its pixels can be
// handed to the browser without a copy.
export default function makeRasterSurface(width, height) {
  const {CanvasKit} = globalThis;
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  if (!memory.byteOffset)
    throw new Error('There is not enough memory for a picture this large.');
  memory.toTypedArray().fill(0);
  const info = {
    width,
    height,
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace: CanvasKit.ColorSpace.SRGB,
  };
  const raster = CanvasKit.MakeRasterDirectSurface(info, memory, width * 4);

  return Object.assign(new JsiSkSurface(CanvasKit, raster), {
    // A view that lasts only until Skia next allocates.
    pixels() {
      const {buffer, byteOffset, length} = memory.toTypedArray();
      return new Uint8ClampedArray(buffer, byteOffset, length);
    },
    dispose() {
      raster.delete();
      CanvasKit.Free(memory);
    },
  });
}
