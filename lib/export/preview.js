import {fromByteArray} from 'base64-js';

import selectContent from './content';
import {scalePaper} from './output-size';
import {encodePngs, renderFrames} from './pipeline';

const PREVIEW_SIDE = 1600;

// Resolves a data URI of one frame, rendered by the export pipeline.
export default async function renderPreview(
  scene,
  {frame, transparent},
  {services, readStrokes, signal},
) {
  const {width, height} = scene.project;
  const plan = {
    ...selectContent(scene, {fromFrame: frame, toFrame: frame}),
    ...scalePaper(scene.project, PREVIEW_SIDE / Math.max(width, height)),
    transparent,
  };
  const context = {services, readStrokes, signal, onProgress() {}};
  const images = renderFrames(plan, context);
  let uri = null;
  for await (const {png} of encodePngs(images, services.surfaces))
    uri = `data:image/png;base64,${fromByteArray(png)}`;
  return uri;
}
