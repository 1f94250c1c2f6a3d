import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';

import makeRasterSurface from '../../../lib/platform/browser/raster-surface';

// Installs the globals of Skia's JSI bindings over CanvasKit, with the C++
// behaviour where the two differ. Returns each view's picture by nativeID.
export function installSkia() {
  const api = JsiSkApi(global.CanvasKit);
  const makePath = api.Path.MakeFromCmds.bind(api.Path);
  const makeData = api.Data.fromBytes.bind(api.Data);
  const pictures = new Map();

  api.Surface.Make = makeRasterSurface;
  // The binding copies the whole buffer, whatever the view's offset and length.
  api.Data.fromBytes = ({buffer}) => makeData(new Uint8Array(buffer));
  api.Path.MakeFromCmds = (commands) => {
    if (!commands.every(Array.isArray)) {
      throw new TypeError('Every path command must be an Array.');
    }
    return makePath(commands);
  };

  global.SkiaApi = api;
  global.SkiaViewApi = {
    setJsiProperty: (id, name, picture) => pictures.set(String(id), picture),
    requestRedraw() {},
  };
  return pictures;
}

// Returns {width, height, data} at one pixel per point. Throws if `picture` is disposed.
export function rasterizePicture(picture, {width, height}) {
  const surface = makeRasterSurface(width, height);
  surface.getCanvas().drawPicture(picture);
  const data = surface.pixels().slice();
  surface.dispose();
  return {width, height, data};
}
