import {PRESSURE, pressureCurves} from './samples';
import {CLOCK, getSmoothingWindow, VERTEX_SIZE} from './track';

const MIN_RADIUS = 0.05;

// Returns the smoothed circle of ink, {index, x, y, radius}, at one vertex.
//
// With S(h) the mean under a triangle of half-width h in time, the filter is
// (4·S(h/2) − S(h)) / 3, which removes jitter without shrinking loops. On a
// polyline, a vertex's weight is the change in slope of the kernel's second
// integral, which is cubic. The window shrinks to 0 at both ends of the track,
// so the ink stays under the pen's tip.
export default function getNib(track, index, brush) {
  const centreOffset = index * VERTEX_SIZE;
  const clock = track[centreOffset + CLOCK];
  const window = Math.min(
    getSmoothingWindow(brush),
    clock,
    track[track.length - 1] - clock,
  );
  const halfWindow = window / 2;
  let sumX = 0;
  let sumY = 0;
  let sumPressure = 0;
  for (let direction = -1; direction <= 1; direction += 2) {
    const step = direction * VERTEX_SIZE;
    const nextClockOffset = step + CLOCK;
    let offset = centreOffset;
    let remaining = window;
    let integral = window * window * window;
    let slope = 0;
    while (remaining > 0) {
      const elapsed = track[offset + nextClockOffset] - clock;
      const outer = step > 0 ? window - elapsed : window + elapsed;
      let nextIntegral = outer > 0 ? -outer * outer * outer : 0;
      if (outer > halfWindow) {
        const inner = outer - halfWindow;
        nextIntegral += 16 * inner * inner * inner;
      }
      const nextSlope = (integral - nextIntegral) / (remaining - outer);
      const weight = slope - nextSlope;
      sumX += weight * track[offset];
      sumY += weight * track[offset + 1];
      sumPressure += weight * track[offset + PRESSURE];
      offset += step;
      remaining = outer;
      integral = nextIntegral;
      slope = nextSlope;
    }
    sumX += slope * track[offset];
    sumY += slope * track[offset + 1];
    sumPressure += slope * track[offset + PRESSURE];
  }
  const scale = window > 0 ? 1 / (18 * window * window) : 0;
  let pressure = track[centreOffset + PRESSURE] + sumPressure * scale;
  if (pressure < 0) pressure = 0;
  if (pressure > 1) pressure = 1;
  const width = brush.baseWidth * pressureCurves[brush.pressureCurve](pressure);
  return {
    index,
    x: track[centreOffset] + sumX * scale,
    y: track[centreOffset + 1] + sumY * scale,
    radius: Math.max(width / 2, MIN_RADIUS),
  };
}
