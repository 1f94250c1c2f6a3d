import {marksOf, pointsOfMarks} from '../ink/marks';
import rub from '../ink/rub';
import defineEraser from './eraser';

function startOn(stroke, {gumStrength: strength}) {
  const marks = marksOf(stroke);
  return (path, radius) => {
    if (!rub(marks, path, {radius, strength})) return null;
    const hasInk = marks.some(({sample}) => sample.fade > 0);
    return hasInk ? [{...stroke, points: pointsOfMarks(marks)}] : [];
  };
}

export default defineEraser({
  kind: 'gum',
  sizeOf: ({gumSize}) => gumSize,
  startOn,
});
