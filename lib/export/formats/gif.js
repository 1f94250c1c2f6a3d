import {splitProgress, throwIfAborted} from '../context';
import {renderFrames} from '../pipeline';
import createPalette from './gif-palette';
import createGifWriter from './gif-writer';
import estimateImageBytes from './size-model';

const SIZE_MODEL = {
  bytesPerImage: 30,
  bytesPerBlankPixel: 0.001,
  bytesPerLinePixel: 6,
  maxBytesPerPixel: 0.6,
};
const HEADER_BYTES = 800;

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

  estimateSize(plan) {
    const fileBytes =
      HEADER_BYTES +
      estimateImageBytes(SIZE_MODEL, plan, {
        imageCount: plan.segments.length,
        lineLength: plan.lineLength.inHolds,
      });
    return {fileBytes, peakBytes: fileBytes};
  },

  async writeFile(plan, context) {
    const [paletteContext, renderContext] = splitProgress(context, 0.1);
    const inkColors = await listInkColors(plan, paletteContext);
    const palette = createPalette(plan.scene.project.paperColor, inkColors);
    const {files, surfaces} = context.services;
    await files.stream(context.outputPath, async (append) => {
      const writer = createGifWriter(plan, palette, surfaces, append);
      for await (const image of renderFrames(plan, renderContext))
        await writer.writeImage(image, getDelay(image, plan));
      await writer.writeTrailer();
    });
  },
};
