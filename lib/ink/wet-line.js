import {NOWHERE} from './bounds';
import {
  extendCentreline,
  finishCentreline,
  getLastReliableIndex,
} from './centreline';
import outlineRound from './outline';
import {PRESSURE, SAMPLE_SIZE, TIME} from './samples';
import {
  CLOCK,
  countVertices,
  extendTrack,
  getSmoothingWindow,
  VERTEX_SIZE,
} from './track';

const NIBS_PER_SEGMENT = 6;
// A tight turn inserts nibs behind it, so the last few are not final.
const UNSTABLE_NIB_COUNT = 4;

// A curve lies within the bounds of its control points.
function getOutlineBounds(outline) {
  let [left, top, right, bottom] = NOWHERE;
  for (const command of outline) {
    for (let index = 1; index + 1 < command.length; index += 2) {
      left = Math.min(left, command[index]);
      right = Math.max(right, command[index]);
      top = Math.min(top, command[index + 1]);
      bottom = Math.max(bottom, command[index + 1]);
    }
  }
  return [left, top, right, bottom];
}

// The stroke in progress. It is outlined in segments: all but the tail are
// final, so the cost of a sample does not depend on the stroke's length.
export default function createWetLine(brush) {
  let buffer = new Float32Array(256 * SAMPLE_SIZE);
  let sampleCount = 0;
  let finalSampleCount = 0;
  let finalVertexCount = 0;
  const track = [];
  const tailNibs = [];
  const finalSegments = [];

  const getPoints = () => buffer.subarray(0, sampleCount * SAMPLE_SIZE);

  function createSegment(nibs, lastIndex) {
    // After the first segment, nibs[0] only supplies the tangent at nibs[1].
    const firstIndex = finalSegments.length > 0 ? 1 : 0;
    const outline = outlineRound(nibs, firstIndex, lastIndex);
    return {outline, bounds: getOutlineBounds(outline)};
  }

  // The curve into the newest sample depends on the sample after it.
  function updateTrack() {
    const stroke = {...brush, points: getPoints()};
    track.length = finalVertexCount * VERTEX_SIZE;
    extendTrack(track, stroke, finalSampleCount, sampleCount - 1);
    finalSampleCount = sampleCount - 1;
    finalVertexCount = countVertices(track);
    extendTrack(track, stroke, finalSampleCount, sampleCount);
  }

  function finaliseSegments() {
    const getClock = (index) => track[index * VERTEX_SIZE + CLOCK];
    let endIndex = Math.min(
      finalVertexCount - 1,
      getLastReliableIndex(track, brush),
    );
    const finalClock = getClock(endIndex) - getSmoothingWindow(brush);
    while (endIndex > 0 && getClock(endIndex) > finalClock) endIndex--;
    if (endIndex > 0) extendCentreline(tailNibs, track, brush, endIndex);
    while (tailNibs.length > NIBS_PER_SEGMENT + UNSTABLE_NIB_COUNT) {
      finalSegments.push(createSegment(tailNibs, NIBS_PER_SEGMENT));
      tailNibs.splice(0, NIBS_PER_SEGMENT - 1);
    }
  }

  return {
    getPoints,

    addSample(x, y, pressure, time) {
      if (sampleCount * SAMPLE_SIZE === buffer.length) {
        const fullBuffer = buffer;
        buffer = new Float32Array(fullBuffer.length * 2);
        buffer.set(fullBuffer);
      }
      buffer.set([x, y, pressure, 1, time], sampleCount * SAMPLE_SIZE);
      sampleCount++;
    },

    correctPressure(time, pressure) {
      const storedTime = Math.fround(time);
      let offset = (sampleCount - 1) * SAMPLE_SIZE;
      while (offset > 0 && buffer[offset + TIME] > storedTime) {
        offset -= SAMPLE_SIZE;
      }
      if (buffer[offset + TIME] === storedTime) {
        buffer[offset + PRESSURE] = pressure;
      }
    },

    // Each segment is {outline, bounds}.
    getSegments() {
      updateTrack();
      finaliseSegments();
      const nibs = finishCentreline([...tailNibs], track, brush);
      return {finalSegments, tail: createSegment(nibs, nibs.length - 1)};
    },
  };
}
