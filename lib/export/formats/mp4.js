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
const BITS_PER_PIXEL = 0.15;
// Scaling down keeps every line, so a small frame needs bits in proportion to its side, not its area.
const BITS_PER_SIDE_PIXEL = 275;

function getVideoSettings({width, height}, fps) {
  const bitsPerFrame = Math.max(
    width * height * BITS_PER_PIXEL,
    Math.sqrt(width * height) * BITS_PER_SIDE_PIXEL,
  );
  return {width, height, fps, bitRate: Math.ceil(bitsPerFrame * fps)};
}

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

  getSupportedSize: (size, fps, {frameEncoder}) =>
    frameEncoder.getSupportedSize(getVideoSettings(size, fps)),

  estimateSize(plan, {frameEncoder}) {
    const {bitRate, fps} = getVideoSettings(plan, plan.scene.project.fps);
    const duration = plan.frameCount / fps;
    const fileBytes = estimateFileBytes(plan);
    // A hardware encoder may use its whole bit rate even on simple content.
    const maxBytes = Math.max(fileBytes, (bitRate / 8) * duration);
    const tempBytes = frameEncoder.usesTempFiles ? estimateTempBytes(plan) : 0;
    return {fileBytes, peakBytes: maxBytes + tempBytes};
  },

  writeFile(plan, context) {
    const {scene, frameCount} = plan;
    const {frameEncoder} = context.services;
    const [renderContext, encoderContext] = splitProgressWithWriter(
      context,
      frameEncoder,
    );
    return frameEncoder.encodeVideo(
      renderFrames(plan, renderContext),
      {...getVideoSettings(plan, scene.project.fps), frameCount},
      encoderContext,
    );
  },
};
