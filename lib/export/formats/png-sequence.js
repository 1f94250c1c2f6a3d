import {throwIfAborted} from '../context';
import {encodePngs, renderFrames} from '../pipeline';
import {estimatePngBytes, formatPngName} from './png';
import createZipFormat from './zip-format';

async function* generateEntries(plan, context) {
  const {baseName, fromFrame, toFrame, frameCount} = plan;
  // Progress counts files, not renders: a long hold is one render and many files.
  const images = renderFrames(plan, {...context, onProgress() {}});
  const pngImages = encodePngs(images, context.services.surfaces);
  for await (const {frame: firstFrame, length, png} of pngImages) {
    for (let frame = firstFrame; frame < firstFrame + length; frame++) {
      throwIfAborted(context.signal);
      yield {name: formatPngName(baseName, frame, toFrame), bytes: png};
      context.onProgress((frame - fromFrame + 1) / frameCount);
    }
  }
}

export default createZipFormat({
  label: 'PNG sequence',
  suffix: '.zip',
  generateEntries,
  estimateBytes: (plan) =>
    estimatePngBytes(plan, plan.frameCount, plan.lineLength.inFrames),
});
