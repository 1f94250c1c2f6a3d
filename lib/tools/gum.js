import createRubbedLine from '../ink/rubbed-line';
import defineEraser from './eraser';

function createStrokeEraser(stroke, {gumStrength: strength}) {
  const line = createRubbedLine(stroke);
  return {
    // The painter fills the outline of `source` through the current fade map.
    eraseAlong: (path, radius) =>
      line.rubAlong(path, {radius, strength})
        ? [{...stroke, source: stroke, getFadeMap: line.getFadeMap}]
        : null,

    getResult() {
      const points = line.getPoints();
      return points ? [{...stroke, points}] : [];
    },
  };
}

export default defineEraser({
  kind: 'gum',
  getSize: ({gumSize}) => gumSize,
  createStrokeEraser,
});
