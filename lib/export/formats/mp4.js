import {splitProgressWithWriter} from '../context';
import {renderFrames} from '../pipeline';
import {estimatePngBytes} from './png';
import estimateImageBytes from './size-model';

const SIZE_MODEL = {
  bytesPerImage: 100,
  bytesPerBlankPixel: 0.0002,
  bytesPerLinePixel: 3,
  maxBytesPerPixel: 0.5,
};
const HEADER_BYTES = 5000;
// The bit rate that the native encoders are given: 0.15 bits per pixel.
const TARGET_BYTES_PER_PIXEL = 0.15 / 8;

function estimateFileBytes(plan) {
  const {inHolds, inFrames} = plan.lineLength;
  // About once a second, an intra frame encodes the held lines again.
  const lineLength = inHolds + inFrames / plan.scene.project.fps;
  const content = {imageCount: plan.frameCount, lineLength};
  return HEADER_BYTES + estimateImageBytes(SIZE_MODEL, plan, content);
}

function estimateTempBytes(plan) {
  const imageCount = plan.segments.length;
  const lengthPerImage = plan.lineLength.inFrames / plan.frameCount;
  return estimatePngBytes(plan, imageCount, lengthPerImage * imageCount);
}

export default {
  label: 'MP4',
  suffix: '.mp4',
  mimeType: 'video/mp4',
  transparent: false,

  getSupportedSize: ({width, height}, fps, {frameEncoder}) =>
    frameEncoder.getSupportedSize({width, height, fps}),

  estimateSize(plan, {frameEncoder}) {
    const pixelCount = plan.width * plan.height * plan.frameCount;
    const fileBytes = estimateFileBytes(plan);
    // A hardware encoder may use its whole bit rate even on simple content.
    const maxBytes = Math.max(fileBytes, pixelCount * TARGET_BYTES_PER_PIXEL);
    const tempBytes = frameEncoder.usesTempFiles ? estimateTempBytes(plan) : 0;
    return {fileBytes, peakBytes: maxBytes + tempBytes};
  },

  writeFile(plan, context) {
    const {scene, width, height, frameCount} = plan;
    const {frameEncoder} = context.services;
    const [renderContext, encoderContext] = splitProgressWithWriter(
      context,
      frameEncoder,
    );
    return frameEncoder.encodeVideo(
      renderFrames(plan, renderContext),
      {width, height, frameCount, fps: scene.project.fps},
      encoderContext,
    );
  },
};
