export const SCALE_PERCENT = {min: 25, max: 400};
const MAX_SIDE = 8192;

// `paperWidth` and `paperHeight` are the pixels that the paper covers. A video
// encoder may pad `width` and `height` beyond them.
export function scalePaper(paper, renderScale) {
  const width = Math.max(Math.round(paper.width * renderScale), 1);
  const height = Math.max(Math.round(paper.height * renderScale), 1);
  return {renderScale, width, height, paperWidth: width, paperHeight: height};
}

// Resolves the size at `scale`, or at the largest smaller scale within the
// limits. `getSupportedSize({width, height})` resolves the size that the format
// pads those to, or null if they are too large.
export async function fitOutputSize(paper, scale, getSupportedSize) {
  const paperSide = Math.max(paper.width, paper.height);

  async function tryScale(renderScale) {
    const size = scalePaper(paper, renderScale);
    const paddedSize = await getSupportedSize(size);
    return (
      paddedSize && {...size, ...paddedSize, isReduced: renderScale < scale}
    );
  }

  const cappedScale = Math.min(scale, MAX_SIDE / paperSide);
  let bestSize = await tryScale(cappedScale);
  if (bestSize) return bestSize;

  // Encoders only accept or refuse a size, so bisect the longer side.
  let acceptedSide = 0;
  let refusedSide = Math.round(paperSide * cappedScale);
  while (refusedSide - acceptedSide > 1) {
    const side = Math.floor((acceptedSide + refusedSide) / 2);
    const size = await tryScale(side / paperSide);
    if (size) {
      bestSize = size;
      acceptedSide = side;
    } else {
      refusedSide = side;
    }
  }
  if (!bestSize)
    throw new Error('This device cannot make that format. Choose another.');
  return bestSize;
}
