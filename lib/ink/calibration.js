import {pressureCurves} from './samples';

// The curve that draws the hand's usual pressure nearest half width, which leaves it most room both ways.
export default function suggestCurve(pressures) {
  const usual = [...pressures].sort((a, b) => a - b)[pressures.length >> 1];
  const missOf = (curve) => Math.abs(pressureCurves[curve](usual) - 0.5);
  const [curve] = Object.keys(pressureCurves).sort(
    (a, b) => missOf(a) - missOf(b),
  );
  return {usual, curve};
}
