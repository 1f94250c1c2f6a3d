import {addDrawing} from './exposing';
import {chainEdits} from './patch';
import {drawingIn, strokesOf} from './queries';
import {makeStroke} from './records';

function inkOnTop(scene, cell, fields) {
  const drawingId = drawingIn(scene, cell).id;
  const strokes = strokesOf(scene, drawingId);
  const order = (strokes.at(-1)?.order ?? -1) + 1;
  const stroke = makeStroke({...fields, drawingId, order});
  return {strokes: {[drawingId]: [...strokes, stroke]}};
}

export const addStroke = (scene, cell, fields) =>
  chainEdits(scene, [
    (edited) => (drawingIn(edited, cell) ? null : addDrawing(edited, cell)),
    (edited) => inkOnTop(edited, cell, fields),
  ]);

// The pieces of a cut stroke share its place in the pile, and lie by id as in storage.
const byPlaceInPile = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

export const setStrokes = (drawingId, strokes) => ({
  strokes: {[drawingId]: [...strokes].sort(byPlaceInPile)},
});
