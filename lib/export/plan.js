import fileNameOf from '../scene/file-name';
import selectContent from './content';
import FORMATS from './formats';
import measureLineLength from './line-length';
import {fitOutputSize} from './output-size';

// Export options are {format, scale, fromFrame, toFrame, transparent}. The
// screen calls these steps singly, so that a change of scale reads no strokes.

const FREE_SPACE_FACTOR = 1.2;

export async function measureContent(scene, range, readStrokes) {
  const content = selectContent(scene, range);
  const lineLength = await measureLineLength(content.tracks, readStrokes);
  return {...content, lineLength};
}

export function getOutputSize(project, {format, scale}, services) {
  const {getSupportedSize = (size) => size} = FORMATS[format];
  return fitOutputSize(project, scale, (size) =>
    getSupportedSize(size, project.fps, services),
  );
}

export const isTransparent = ({format, transparent}) =>
  FORMATS[format].transparent ?? transparent;

// `requiredBytes` is the free space without which the export is refused.
export function estimateStorage(plan, services) {
  const {fileBytes, peakBytes} = FORMATS[plan.format].estimateSize(
    plan,
    services,
  );
  return {fileBytes, requiredBytes: Math.ceil(peakBytes * FREE_SPACE_FACTOR)};
}

// Resolves everything that is known about an export before it is rendered.
export async function createPlan(scene, options, {services, readStrokes}) {
  return {
    ...(await measureContent(scene, options, readStrokes)),
    ...(await getOutputSize(scene.project, options, services)),
    format: options.format,
    transparent: isTransparent(options),
    baseName: fileNameOf(scene.project.name),
  };
}
