import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

// Skia answers a failed allocation with null.
function allocated(result) {
  if (!result)
    throw new Error('There is not enough memory for a picture this large.');
  return result;
}

export default {
  make: (width, height) => allocated(Skia.Surface.Make(width, height)),

  readRows: (surface, top, bottom) =>
    surface.getCanvas().readPixels(0, top, {
      width: surface.width(),
      height: bottom - top,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    }),

  async encodePng(surface) {
    const image = surface.makeImageSnapshot();
    const png = image.encodeToBytes();
    image.dispose();
    return allocated(png);
  },
};
