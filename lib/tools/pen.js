import {applyToPoint, identity, inverse} from 'transformation-matrix';

import {scaleOf} from '../ink/placement';
import createWetLine from '../ink/wet-line';
import {addStroke} from '../scene/inking';
import {newInkMatrixOf} from '../scene/registration';

export const brushOf = (settings) => ({
  color: settings.penColor,
  baseWidth: settings.penSize,
  opacity: settings.penOpacity,
  pressureCurve: settings.pressureCurve,
  smoothing: settings.smoothing,
});

function begin({drawing, settings}, first) {
  const matrix = drawing ? newInkMatrixOf(drawing) : identity();
  const toDrawing = inverse(matrix);
  const baseWidth = settings.penSize / scaleOf(matrix);
  const brush = {...brushOf(settings), baseWidth};
  const line = createWetLine(brush);
  const wetInk = {line, brush, matrix};

  return {
    move(samples) {
      for (const sample of samples) {
        const {x, y} = applyToPoint(toDrawing, sample);
        line.addSample(x, y, sample.pressure, sample.time - first.time);
      }
      return {wetInk};
    },

    // Apple Pencil reports an estimate first, and the true pressure a moment later.
    correct(samples) {
      for (const {time, pressure} of samples) {
        line.correctPressure(time - first.time, pressure);
      }
    },

    finish: () => ({
      kind: 'stroke',
      makePatch: (scene, cell) =>
        addStroke(scene, cell, {...brush, points: line.getPoints().slice()}),
    }),
  };
}

export default {begin};
