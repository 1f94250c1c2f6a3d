import {strFromU8, strToU8} from 'fflate';
import * as v from 'valibot';

import {
  FADE,
  PRESSURE,
  pressureCurves,
  SAMPLE_SIZE,
  TIME,
} from '../../ink/samples';
import {makeStroke} from '../../scene/records';
import {fromJsonBytes, toJsonBytes} from './json';
import {
  color,
  FARTHEST,
  flag,
  listOf,
  numberIn,
  readValue,
  recordOf,
  share,
  text,
} from './values';

const CURVES = Object.keys(pressureCurves);

// This meets every sample of a scene, so it calls nothing. NaN fails each comparison.
function areInRange(points) {
  for (let at = 0; at < points.length; at += SAMPLE_SIZE) {
    const x = points[at];
    const y = points[at + 1];
    const pressure = points[at + PRESSURE];
    const fade = points[at + FADE];
    const time = points[at + TIME];
    const isInRange =
      x >= -FARTHEST &&
      x <= FARTHEST &&
      y >= -FARTHEST &&
      y <= FARTHEST &&
      time >= -FARTHEST &&
      time <= FARTHEST &&
      pressure >= 0 &&
      pressure <= 1 &&
      fade >= 0 &&
      fade <= 1;
    if (!isInRange) return false;
  }
  return true;
}

const samples = v.pipe(
  v.instance(Float32Array),
  v.check(
    ({length}) => length > 0 && length % SAMPLE_SIZE === 0,
    'must hold one or more whole samples',
  ),
  v.check(areInRange, ({input}) =>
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
        baseWidth: numberIn({min: 0, max: FARTHEST}),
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
  return readValue(openedDrawing, json, subject).strokes.map((stroke, order) =>
    makeStroke({
      ...stroke,
      drawingId: drawing.id,
      order,
      offPeg: stroke.offPeg && drawing.offPart,
    }),
  );
}
