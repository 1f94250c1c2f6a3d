import * as v from 'valibot';

import {lastFrameOf} from '../../scene/column';
import {
  FRAME_COUNT,
  FRAME_RATES,
  NAME_LENGTH,
  PAPER_SIDE,
  PEG_SCALE,
} from '../../scene/limits';
import {MAX_MAGNITUDE} from '../../scene/stroke-validation';
import {
  color,
  flag,
  listOf,
  numberIn,
  recordOf,
  share,
  text,
  wholeNumberIn,
} from './values';

export const FORMAT = 'threepeg';
export const VERSION = 1;

const HIGHEST_NUMBER = 1e9;
// Scales are multiplied together, and so can miss their limits by rounding.
const SLACK = 1 + 1e-6;
const WIDEST_SHIFT = PEG_SCALE.max / PEG_SCALE.min;

const name = v.pipe(
  text,
  v.transform((typed) => typed.replace(/\p{Cc}+/gu, ' ').trim()),
  v.regex(
    new RegExp(`^.{${NAME_LENGTH.min},${NAME_LENGTH.max}}$`, 'su'),
    `must have ${NAME_LENGTH.min} to ${NAME_LENGTH.max} characters`,
  ),
);

const drawingNumber = wholeNumberIn({min: 1, max: HIGHEST_NUMBER});
const offset = v.optional(
  numberIn({min: -MAX_MAGNITUDE, max: MAX_MAGNITUDE}),
  0,
);
const scaleIn = ({min, max}) =>
  v.optional(numberIn({min: min / SLACK, max: max * SLACK}), 1);

const drawing = recordOf({
  number: drawingNumber,
  file: text,
  pegX: offset,
  pegY: offset,
  pegRotation: offset,
  pegScale: scaleIn(PEG_SCALE),
  offPeg: flag(false),
  offPart: flag(false),
  offX: offset,
  offY: offset,
  offRotation: offset,
  offScale: scaleIn({min: 1 / WIDEST_SHIFT, max: WIDEST_SHIFT}),
});

const exposure = v.pipe(
  recordOf({
    frame: wholeNumberIn(FRAME_COUNT),
    length: wholeNumberIn(FRAME_COUNT),
    drawing: drawingNumber,
    isKey: flag(false),
  }),
  v.check(
    (held) => lastFrameOf(held) <= FRAME_COUNT.max,
    `runs past frame ${FRAME_COUNT.max.toLocaleString('en-US')}`,
  ),
);

const level = recordOf({
  name,
  visible: flag(true),
  locked: flag(false),
  opacity: v.optional(share, 1),
  nextDrawingNumber: v.optional(
    wholeNumberIn({min: 1, max: HIGHEST_NUMBER + 1}),
    1,
  ),
  drawings: listOf(drawing),
  exposures: listOf(exposure),
});

export const sceneSchema = recordOf({
  format: v.literal(FORMAT),
  version: v.literal(VERSION, `must be the number ${VERSION}`),
  name,
  width: wholeNumberIn(PAPER_SIDE),
  height: wholeNumberIn(PAPER_SIDE),
  fps: v.picklist(
    FRAME_RATES,
    `must be one of the numbers ${FRAME_RATES.join(', ')}`,
  ),
  frameCount: wholeNumberIn(FRAME_COUNT),
  paperColor: color,
  createdAt: v.nullish(
    v.pipe(text, v.isoTimestamp('must be an ISO 8601 timestamp')),
  ),
  levels: v.pipe(listOf(level), v.nonEmpty('must hold at least one level')),
});
