import {compose} from 'transformation-matrix';

import {toMatrix} from '../ink/placement';

// Where a drawing's ink lies on the paper, on the pegs and off them.

export const pegMatrixOf = ({pegX, pegY, pegRotation, pegScale}) =>
  toMatrix({x: pegX, y: pegY, rotation: pegRotation, scale: pegScale});

export const shiftOf = ({offX, offY, offRotation, offScale}) =>
  toMatrix({x: offX, y: offY, rotation: offRotation, scale: offScale});

export const offPegMatrixOf = (drawing) =>
  compose(shiftOf(drawing), pegMatrixOf(drawing));

// Whether a peg move applies to `stroke`: to the lassoed part if there is one, else to all.
export const isInMovablePart = (drawing, stroke) =>
  !drawing.offPart || stroke.offPeg;

export const isOffPeg = (drawing, stroke) =>
  drawing.offPeg && isInMovablePart(drawing, stroke);

const matrixOf = (drawing, stroke) =>
  isOffPeg(drawing, stroke) ? offPegMatrixOf(drawing) : pegMatrixOf(drawing);

// New ink joins the part that is on the pegs.
export const newInkMatrixOf = (drawing) => matrixOf(drawing, {offPeg: false});

// A drawing's strokes, bottom first, in runs that lie the same way: {strokes, matrix}.
export function partsOf(drawing, strokes) {
  if (!drawing.offPart) return [{strokes, matrix: newInkMatrixOf(drawing)}];
  const parts = [];
  strokes.forEach((stroke, index) => {
    if (stroke.offPeg !== strokes[index - 1]?.offPeg) {
      parts.push({strokes: [], matrix: matrixOf(drawing, stroke)});
    }
    parts.at(-1).strokes.push(stroke);
  });
  return parts;
}

const offPegDrawingsByTable = new WeakMap();

// Memoised, because selectors call it on every state change.
export function getOffPegDrawings({drawings}) {
  if (!offPegDrawingsByTable.has(drawings)) {
    const offPegDrawings = Object.values(drawings).filter(({offPeg}) => offPeg);
    offPegDrawingsByTable.set(drawings, offPegDrawings);
  }
  return offPegDrawingsByTable.get(drawings);
}
