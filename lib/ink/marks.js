import {mix} from './measure';
import getNib from './nib';
import {packSamples} from './samples';
import {countVertices, createTrack, getSample} from './track';

// A mark is the rendered nib at one vertex of a track, with that vertex's
// sample. Erasers and hit tests use marks, so they act on the visible line.
export function getMark(track, index, brush) {
  const {x, y, radius} = getNib(track, index, brush);
  return {x, y, radius, sample: getSample(track, index)};
}

export function createMarks(stroke) {
  const track = createTrack(stroke);
  return Array.from({length: countVertices(track)}, (_, index) =>
    getMark(track, index, stroke),
  );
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
