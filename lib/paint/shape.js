import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';

import dryLineOf from '../ink/dry-line';

const BYTES_PER_COMMAND = 32;

function shaderOf({left, top, width, height, texel, alphas}) {
  const data = Skia.Data.fromBytes(alphas);
  const image = Skia.Image.MakeImage(
    {width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul},
    data,
    width,
  );
  const matrix = Skia.Matrix([texel, 0, left, 0, texel, top, 0, 0, 1]);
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

// A stroke as Skia draws it. In the browser nothing frees it but dispose().
export default function shapeOf(stroke) {
  const {outline, fadeMap} = dryLineOf(stroke);
  const path = Skia.Path.MakeFromCmds(outline);
  const shader = fadeMap && shaderOf(fadeMap);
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
