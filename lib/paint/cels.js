import {compose} from 'transformation-matrix';

import {getStrokesBounds, moveBounds, NOWHERE, unite} from '../ink/bounds';
import {drawingsOnFrame} from '../scene/queries';
import {partsOf} from '../scene/registration';

// A cel is a drawing ready to be painted: {drawing, strokes, opacity, tint}.

export const celOf = (scene, drawing) => ({
  drawing,
  strokes: scene.strokes[drawing.id],
  opacity: scene.levels[drawing.levelId].opacity,
});

// Bottom level first.
export const celsOnFrame = (scene, frame) =>
  drawingsOnFrame(scene, frame).map((drawing) => celOf(scene, drawing));

export const liesAlike = (cel, other) =>
  cel.drawing === other.drawing &&
  cel.opacity === other.opacity &&
  cel.tint === other.tint;

export const areSameCels = (cels, others) =>
  cels.length === others.length &&
  cels.every(
    (cel, index) =>
      cel.strokes === others[index].strokes && liesAlike(cel, others[index]),
  );

export const boundsOfCel = ({drawing, strokes}, view) =>
  partsOf(drawing, strokes)
    .map((part) =>
      moveBounds(getStrokesBounds(part.strokes), compose(view, part.matrix)),
    )
    .reduce(unite, NOWHERE);
