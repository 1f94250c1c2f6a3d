import {clamp} from '../ink/measure';

const VALUES_PER_SAMPLE = 4;
const FARTHEST_POINT = 1e5;

// A pen view's flat values as samples, less any that no real pen could have sent.
export default function readContact(values) {
  const samples = [];
  for (let at = 0; at < values.length; at += VALUES_PER_SAMPLE) {
    const [x, y, pressure, time] = values.slice(at, at + VALUES_PER_SAMPLE);
    if (Math.hypot(x, y) < FARTHEST_POINT && Number.isFinite(pressure + time)) {
      samples.push({x, y, pressure: clamp(pressure, 0, 1), time});
    }
  }
  return samples;
}
