import encodePng from './png-encoder';
import makeRasterSurface from './raster-surface';

function readRows(surface, top, bottom) {
  const rowBytes = surface.width() * 4;
  return surface.pixels().subarray(top * rowBytes, bottom * rowBytes);
}

export default {make: makeRasterSurface, encodePng, readRows};
