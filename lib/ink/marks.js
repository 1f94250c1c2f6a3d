import {mix} from './measure';
import {nibAt} from './nib';
import {packSamples} from './samples';
import {trackOf} from './track';

// Marks are a stroke as the eye sees it: the smoothed nib at every step of its
// track, each with the sample that it came from. Erasers and the lasso aim at these.
export function marksOf(stroke) {
  const track = trackOf(stroke);
  return track.map((sample, index) => {
    const {x, y, radius} = nibAt(track, index, stroke);
    return {x, y, radius, sample};
  });
}

export const markBetween = (from, to, share) => ({
  x: mix(from.x, to.x, share),
  y: mix(from.y, to.y, share),
  radius: mix(from.radius, to.radius, share),
  sample: {
    x: mix(from.sample.x, to.sample.x, share),
    y: mix(from.sample.y, to.sample.y, share),
    pressure: mix(from.sample.pressure, to.sample.pressure, share),
    fade: mix(from.sample.fade, to.sample.fade, share),
    time: mix(from.sample.time, to.sample.time, share),
  },
});

export const pointsOfMarks = (marks) =>
  packSamples(marks.map(({sample}) => sample));

export const passesOutside = (from, to, bounds) =>
  (from.x < bounds[0] && to.x < bounds[0]) ||
  (from.y < bounds[1] && to.y < bounds[1]) ||
  (from.x > bounds[2] && to.x > bounds[2]) ||
  (from.y > bounds[3] && to.y > bounds[3]);
