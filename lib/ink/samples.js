// A stroke's points are float32 values, repeating x, y, pressure, fade, milliseconds.
export const SAMPLE_SIZE = 5;
export const PRESSURE = 2;
export const FADE = 3;
export const TIME = 4;

export const pressureCurves = {
  soft: (pressure) => pressure ** 0.6,
  linear: (pressure) => pressure,
  firm: (pressure) => pressure ** 1.6,
};

export function packSamples(samples) {
  const points = new Float32Array(samples.length * SAMPLE_SIZE);
  samples.forEach(({x, y, pressure, fade, time}, index) => {
    const at = index * SAMPLE_SIZE;
    points[at] = x;
    points[at + 1] = y;
    points[at + PRESSURE] = pressure;
    points[at + FADE] = fade;
    points[at + TIME] = time;
  });
  return points;
}

export function isRubbed({points}) {
  for (let at = FADE; at < points.length; at += SAMPLE_SIZE) {
    if (points[at] < 1) return true;
  }
  return false;
}

export function movePoints(points, {a, b, c, d, e, f}) {
  const moved = points.slice();
  for (let at = 0; at < points.length; at += SAMPLE_SIZE) {
    moved[at] = a * points[at] + c * points[at + 1] + e;
    moved[at + 1] = b * points[at] + d * points[at + 1] + f;
  }
  return moved;
}
