import {readTyped, typedName, typedNumber} from '../controls/typed-values';
import {
  FRAME_COUNT,
  FRAME_RATES,
  NAME_LENGTH,
  PAPER_SIDE,
} from '../scene/limits';

export const sceneFields = {
  name: typedName(NAME_LENGTH),
  width: typedNumber(PAPER_SIDE),
  height: typedNumber(PAPER_SIDE),
  frameCount: typedNumber(FRAME_COUNT),
};

export const frameRateOptions = FRAME_RATES.map((value) => ({value}));

// Returns {from, to}, each {value} or {error}. `to` may not precede `from`.
export function parseFrameRange(texts, frameCount) {
  const parseFrame = (text, min) =>
    readTyped(typedNumber({min, max: frameCount}), text);
  const from = parseFrame(texts.from, 1);
  return {from, to: parseFrame(texts.to, from.value ?? 1)};
}
