import {splitProgress, throwIfAborted} from '../context';
import {renderFrames} from '../pipeline';
import createPalette from './gif-palette';
import createGifWriter from './gif-writer';

// Fitted to line drawings; bench/export.bench.js prints estimated and real sizes.
const BYTES_PER_FILE = 1000;
const BYTES_PER_BLANK_PIXEL = 0.001;
const BYTES_PER_LINE_PIXEL = 8;
const MAX_BYTES_PER_PIXEL = 1;

// Resolves the ink colours, most used first.
async function listInkColors({drawings}, {readStrokes, signal, onProgress}) {
  const counts = {};
  for (const [index, {id}] of drawings.entries()) {
    throwIfAborted(signal);
    for (const {color} of await readStrokes(id))
      counts[color] = (counts[color] ?? 0) + 1;
    onProgress((index + 1) / drawings.length);
  }
  return Object.keys(counts).sort((a, b) => counts[b] - counts[a]);
}

// GIF delays are whole centiseconds. Rounding the elapsed time instead of each
// delay keeps rounding errors from accumulating.
function getDelay({frame, length}, {scene, fromFrame}) {
  const toCentiseconds = (frameCount) =>
    Math.round((frameCount * 100) / scene.project.fps);
  const offset = frame - fromFrame;
  return toCentiseconds(offset + length) - toCentiseconds(offset);
}

export default {
  label: 'GIF',
  suffix: '.gif',
  mimeType: 'image/gif',
  transparent: false,

  estimateSize({width, height, renderScale, segments, lineLength}) {
    const pixelCount = width * height * segments.length;
    const imageBytes =
      pixelCount * BYTES_PER_BLANK_PIXEL +
      lineLength.inHolds * renderScale * BYTES_PER_LINE_PIXEL;
    const fileBytes =
      BYTES_PER_FILE + Math.min(imageBytes, pixelCount * MAX_BYTES_PER_PIXEL);
    return {fileBytes, peakBytes: fileBytes};
  },

  async writeFile(plan, context) {
    const [paletteContext, renderContext] = splitProgress(context, 0.1);
    const inkColors = await listInkColors(plan, paletteContext);
    const palette = createPalette(plan.scene.project.paperColor, inkColors);
    await context.services.files.stream(context.outputPath, async (append) => {
      const writer = createGifWriter(plan, palette, append);
      for await (const image of renderFrames(plan, renderContext))
        await writer.writeImage(image, getDelay(image, plan));
      await writer.writeTrailer();
    });
  },
};
