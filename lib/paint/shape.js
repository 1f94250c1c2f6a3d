import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import createDryLine from '../ink/dry-line';

const BYTES_PER_COMMAND = 32;

export function createFadeShader(fadeMap) {
  if (!fadeMap) return null;
  const {left, top, width, height, texelSize, alphas} = fadeMap;
  const data = Skia.Data.fromBytes(alphas);
  const image = Skia.Image.MakeImage(
    {width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul},
    data,
    width,
  );
  const matrix = Skia.Matrix([texelSize, 0, left, 0, texelSize, top, 0, 0, 1]);
  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  [data, image, matrix].forEach((object) => object.dispose());
  return shader;
}

// A stroke's Skia objects. CanvasKit frees them only on dispose().
export function createShape(stroke) {
  const {outline, fadeMap} = createDryLine(stroke);
  const path = Skia.Path.MakeFromCmds(outline);
  const shader = createFadeShader(fadeMap);
  const color = Skia.Color(stroke.color);
  color[3] = stroke.opacity;
  return {
    path,
    shader,
    color,
    bytes:
      stroke.points.byteLength +
      outline.length * BYTES_PER_COMMAND +
      (fadeMap?.alphas.length ?? 0),
    dispose() {
      path.dispose();
      shader?.dispose();
    },
  };
}
