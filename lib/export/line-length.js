import {SAMPLE_SIZE} from '../ink/samples';

const SAMPLED_DRAWING_COUNT = 24;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function getStrokeLength({points, baseWidth}) {
  // The two caps add one width, which gives a dot a length too.
  let length = baseWidth;
  for (let end = SAMPLE_SIZE; end < points.length; end += SAMPLE_SIZE) {
    const start = end - SAMPLE_SIZE;
    const dx = points[end] - points[start];
    const dy = points[end + 1] - points[start + 1];
    length += Math.sqrt(dx * dx + dy * dy);
  }
  return length;
}

function sampleEvenly(items, maxCount) {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    {length: count},
    (_, index) => items[Math.floor(((index + 0.5) * items.length) / count)],
  );
}

async function measureMeanLength(drawings, readStrokes) {
  let total = 0;
  for (const {id, pegScale} of drawings)
    total += sum((await readStrokes(id)).map(getStrokeLength)) * pegScale;
  return total / drawings.length;
}

// Estimates the total length of line, in canvas units, from a sample of each
// track's drawings. The three totals count a drawing once per frame, once per
// hold, and once. Compressed file sizes are roughly proportional to them.
export default async function measureLineLength(tracks, readStrokes) {
  const countPerTrack = Math.ceil(SAMPLED_DRAWING_COUNT / tracks.length);
  const totals = {inFrames: 0, inHolds: 0, inDrawings: 0};
  for (const {drawings, holds} of tracks) {
    const sample = sampleEvenly(drawings, countPerTrack);
    const meanLength = await measureMeanLength(sample, readStrokes);
    totals.inFrames += meanLength * sum(holds.map(({length}) => length));
    totals.inHolds += meanLength * holds.length;
    totals.inDrawings += meanLength * drawings.length;
  }
  return totals;
}
