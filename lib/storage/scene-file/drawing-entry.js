import {strFromU8, strToU8} from 'fflate';
import * as v from 'valibot';

import {pressureCurves, SAMPLE_SIZE} from '../../ink/samples';
import {copyStrokes, withBounds} from '../../scene/records';
import {areSamplesInRange, MAX_MAGNITUDE} from '../../scene/stroke-validation';
import {fromJsonBytes, toJsonBytes} from './json';
import {
  color,
  flag,
  listOf,
  numberIn,
  readValue,
  recordOf,
  share,
  text,
} from './values';

const CURVES = Object.keys(pressureCurves);

const samples = v.pipe(
  v.instance(Float32Array),
  v.check(
    ({length}) => length > 0 && length % SAMPLE_SIZE === 0,
    'must hold one or more whole samples',
  ),
  v.check(areSamplesInRange, ({input}) =>
    input.every(Number.isFinite)
      ? 'holds a position, pressure, fade or time that is out of range'
      : 'holds a number that is not finite',
  ),
);

// Every device that runs the app is little-endian, as the format is.
const toBase64 = v.transform(({buffer, byteOffset, byteLength}) =>
  btoa(strFromU8(new Uint8Array(buffer, byteOffset, byteLength), true)),
);

const fromBase64 = v.rawTransform(({dataset, addIssue, NEVER}) => {
  try {
    return new Float32Array(strToU8(atob(dataset.value), true).buffer);
  } catch {
    addIssue({message: 'must be float32 values in base64'});
    return NEVER;
  }
});

const drawingWith = (points) =>
  recordOf({
    strokes: listOf(
      recordOf({
        color,
        // Pegs scale a line, so its width can lie far outside the pen's range.
        baseWidth: numberIn({min: 0, max: MAX_MAGNITUDE}),
        opacity: share,
        pressureCurve: v.picklist(
          CURVES,
          `must be one of ${CURVES.join(', ')}`,
        ),
        smoothing: share,
        offPeg: flag(false),
        points,
      }),
    ),
  });

const savedDrawing = drawingWith(v.pipe(samples, toBase64));
const openedDrawing = drawingWith(v.pipe(text, fromBase64, samples));

export const encodeDrawing = (strokes, subject) =>
  toJsonBytes(readValue(savedDrawing, {strokes}, subject));

export function decodeDrawing(bytes, drawing, subject) {
  const json = fromJsonBytes(bytes, subject, {isAscii: true});
  const {strokes} = readValue(openedDrawing, json, subject);
  return copyStrokes(strokes, drawing.id).map((stroke) =>
    withBounds({...stroke, offPeg: stroke.offPeg && drawing.offPart}),
  );
}
