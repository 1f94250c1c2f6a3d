import {clamp} from './measure';
import {pressureCurves} from './samples';

const FULL_SMOOTHING_MS = 120;
const HAIRLINE_RADIUS = 0.05;

export const smoothingWindow = ({smoothing}) => smoothing * FULL_SMOOTHING_MS;

// The circle of ink at one step of a track, smoothed.
//
// With S(h) the mean under a triangle of half-width h in time, this is
// (4·S(h/2) − S(h)) / 3, which steadies a line without shrinking its loops. The
// track is straight between steps, so the mean differs from the step only by
// the pull of each nearby span's speed. The window closes towards both ends,
// which keeps the ink under the pen's tip.
export function nibAt(track, index, brush) {
  const {clock} = track[index];
  let {x, y, pressure} = track[index];
  const window = Math.min(
    smoothingWindow(brush),
    clock,
    track[track.length - 1].clock - clock,
  );
  if (window > 0) {
    const unit = window / 18;
    for (let way = -1; way <= 1; way += 2) {
      let nearPull = unit;
      for (let far = index + way; nearPull !== 0; far += way) {
        const outer = 1 - (way * (track[far].clock - clock)) / window;
        const inner = outer - 0.5;
        let farPull = outer > 0 ? -outer * outer * outer * unit : 0;
        if (inner > 0) farPull += 16 * inner * inner * inner * unit;
        const pull = way * (nearPull - farPull);
        const span = track[way > 0 ? far : far + 1];
        x += pull * span.speedX;
        y += pull * span.speedY;
        pressure += pull * span.swell;
        nearPull = farPull;
      }
    }
  }
  const width =
    brush.baseWidth *
    pressureCurves[brush.pressureCurve](clamp(pressure, 0, 1));
  return {index, x, y, radius: Math.max(width / 2, HAIRLINE_RADIUS)};
}
