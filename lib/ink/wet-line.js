import {boundsOfPoints, widen} from './bounds';
import {extendCentreline, finishCentreline, liftOf} from './centreline';
import {smoothingWindow} from './nib';
import outlineRound from './outline';
import {PRESSURE, SAMPLE_SIZE, TIME} from './samples';
import {extendTrack} from './track';

const NIBS_PER_STRETCH = 12;
// A tight turn adds nibs behind it, so the newest few are not final.
const OPEN_NIBS = 4;
const BOW_MARGIN = 4;

// The line under the pen. It is outlined in stretches: those behind the pen
// are final and only the tail is redone, so a sample costs the same however
// long the line has grown.
export default function createWetLine(brush) {
  let buffer = new Float32Array(256 * SAMPLE_SIZE);
  let sampleCount = 0;
  const track = [];
  const settled = {samples: 0, steps: 0, nibs: [], stretches: []};

  const points = () => buffer.subarray(0, sampleCount * SAMPLE_SIZE);

  // Once a stretch is cut off, the first nib left only steers the next one.
  const stretchOf = (nibs, last) => ({
    outline: outlineRound(nibs, settled.stretches.length > 0 ? 1 : 0, last),
    bounds: widen(
      boundsOfPoints(nibs.slice(0, last + 1)),
      brush.baseWidth / 2 + BOW_MARGIN,
    ),
  });

  // The curve into the newest sample depends on the sample after it.
  function updateTrack() {
    track.length = settled.steps;
    extendTrack(track, points(), settled.samples, sampleCount - 1);
    settled.samples = sampleCount - 1;
    settled.steps = track.length;
    extendTrack(track, points(), settled.samples, sampleCount);
  }

  function settleNibs() {
    let index = Math.min(settled.steps - 1, liftOf(track, brush));
    if (index <= 0) return;
    const finalUntil = track[index].clock - smoothingWindow(brush);
    while (index > 0 && track[index].clock > finalUntil) index--;
    if (index > 0) extendCentreline(settled.nibs, track, brush, index);
    while (settled.nibs.length > NIBS_PER_STRETCH + OPEN_NIBS) {
      settled.stretches.push(stretchOf(settled.nibs, NIBS_PER_STRETCH));
      settled.nibs.splice(0, NIBS_PER_STRETCH - 1);
    }
  }

  return {
    points,

    add(x, y, pressure, time) {
      if (sampleCount * SAMPLE_SIZE === buffer.length) {
        const full = buffer;
        buffer = new Float32Array(full.length * 2);
        buffer.set(full);
      }
      buffer.set([x, y, pressure, 1, time], sampleCount++ * SAMPLE_SIZE);
    },

    correctPressure(time, pressure) {
      const storedTime = Math.fround(time);
      let at = (sampleCount - 1) * SAMPLE_SIZE;
      while (at > 0 && buffer[at + TIME] > storedTime) at -= SAMPLE_SIZE;
      if (buffer[at + TIME] === storedTime) buffer[at + PRESSURE] = pressure;
    },

    outline() {
      updateTrack();
      settleNibs();
      const nibs = finishCentreline([...settled.nibs], track, brush);
      return {
        settled: settled.stretches,
        tail: stretchOf(nibs, nibs.length - 1),
      };
    },
  };
}
