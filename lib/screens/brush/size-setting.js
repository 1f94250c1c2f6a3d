const ERASER_SIZES = {gum: 'gumSize', hardEraser: 'hardEraserSize'};

export default function sizeSettingOf(tool) {
  return ERASER_SIZES[tool] ?? 'penSize';
}
