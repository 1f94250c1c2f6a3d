import fc from 'fast-check';

import {clamp} from '../../lib/ink/measure';
import {packSamples} from '../../lib/ink/samples';
import {PEN} from './scenes';

export const createDecimalArbitrary = (min, max) =>
  fc.integer({min: min * 100, max: max * 100}).map((value) => value / 100);

const stepArbitrary = fc.record({
  turn: fc.oneof(
    createDecimalArbitrary(-0.3, 0.3),
    createDecimalArbitrary(-3, 3),
  ),
  length: fc.oneof(
    fc.constant(0),
    createDecimalArbitrary(0, 3),
    createDecimalArbitrary(0, 25),
  ),
  pressure: createDecimalArbitrary(0, 1),
  duration: fc.constantFrom(0, 2, 4, 17, 300),
});

function integrateSteps(steps) {
  let [x, y, angle, time] = [100, 100, 0, 0];
  return steps.map(({turn, length, pressure, duration}) => {
    angle += turn;
    x = clamp(x + length * Math.cos(angle), 35, 165);
    y = clamp(y + length * Math.sin(angle), 35, 165);
    time += duration;
    return {x, y, pressure, fade: 1, time};
  });
}

// Strokes within 200×200 units, with pauses, jumps, reversals and repeated timestamps.
export const strokeArbitrary = fc
  .record({
    steps: fc.array(stepArbitrary, {minLength: 1, maxLength: 80, size: 'max'}),
    baseWidth: createDecimalArbitrary(0.5, 40),
    smoothing: fc.constantFrom(0, 0.3, 1),
    pressureCurve: fc.constantFrom('soft', 'linear', 'firm'),
  })
  .map(({steps, ...brush}) => ({
    ...PEN,
    ...brush,
    points: packSamples(integrateSteps(steps)),
  }));

export const pathArbitrary = fc.array(
  fc.record({
    x: createDecimalArbitrary(30, 170),
    y: createDecimalArbitrary(30, 170),
  }),
  {minLength: 2, maxLength: 6},
);

export const assertProperty = (arbitraries, predicate, runCount = 100) =>
  fc.assert(fc.property(...arbitraries, predicate), {
    seed: 3,
    numRuns: runCount,
    endOnFailure: true,
  });
