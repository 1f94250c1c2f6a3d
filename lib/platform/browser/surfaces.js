import encodePng from './png-encoder';
import makeRasterSurface from './raster-surface';

export default {make: makeRasterSurface, encodePng};
