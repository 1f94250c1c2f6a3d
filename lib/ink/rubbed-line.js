import {boundsOfPoints, overlaps, widen} from './bounds';
import {createFadeMap, findStopIndices} from './fade-map';
import {getMark} from './marks';
import rub from './rub';
import {packSamples} from './samples';
import {
  countVertices,
  createTrack,
  getSamples,
  getSmoothingWindow,
} from './track';

const SEGMENTS_PER_CHUNK = 16;

// Adjacent chunks each hold a copy of the vertex between them.
function splitIntoChunks(track, stroke) {
  // Smoothing moves a vertex by less than a sixth of its window.
  const margin = stroke.baseWidth / 2 + getSmoothingWindow(stroke) / 6;
  const vertexCount = countVertices(track);
  const chunkCount = Math.ceil((vertexCount - 1) / SEGMENTS_PER_CHUNK) || 1;
  return Array.from({length: chunkCount}, (_, chunkIndex) => {
    const startIndex = chunkIndex * SEGMENTS_PER_CHUNK;
    const endIndex = Math.min(startIndex + SEGMENTS_PER_CHUNK + 1, vertexCount);
    const samples = getSamples(track, startIndex, endIndex);
    const bounds = widen(boundsOfPoints(samples), margin);
    return {startIndex, samples, bounds, marks: null};
  });
}

const getMarkSamples = (marks) => marks.map(({sample}) => sample);

// A mutable copy of a stroke for one gum gesture. It is split into chunks, so
// that a frame's cost depends on the area rubbed and not on the stroke's length.
export default function createRubbedLine(stroke) {
  const track = createTrack(stroke);
  const chunks = splitIntoChunks(track, stroke);

  // Returns one list of marks for each chunk that overlaps `bounds`.
  const getMarkLists = (bounds) =>
    chunks
      .filter((chunk) => overlaps(chunk.bounds, bounds))
      .map((chunk) => {
        chunk.marks ??= chunk.samples.map((_, index) =>
          getMark(track, chunk.startIndex + index, stroke),
        );
        return chunk.marks;
      });

  return {
    // Returns whether any fade changed.
    rubAlong(path, gum) {
      const markLists = getMarkLists(widen(boundsOfPoints(path), gum.radius));
      return markLists.map((marks) => rub(marks, path, gum)).includes(true);
    },

    getFadeMap(clip) {
      const polylines = getMarkLists(clip).map((marks) =>
        findStopIndices(getMarkSamples(marks)).map((index) => marks[index]),
      );
      return createFadeMap(polylines, stroke.baseWidth, clip);
    },

    // Returns null if every sample's fade is 0.
    getPoints() {
      const samples = chunks.flatMap((chunk, index) => {
        const current = chunk.marks
          ? getMarkSamples(chunk.marks)
          : chunk.samples;
        return index === 0 ? current : current.slice(1);
      });
      return samples.some(({fade}) => fade > 0) ? packSamples(samples) : null;
    },
  };
}
