import {NativeEventEmitter, NativeModules} from 'react-native';

import files, {absolute} from './files';
import runNativeTask from './run-native-task';
import surfaces from './surfaces';

// Resolves one absolute path per frame. The frames of a hold share a file.
async function writeFrames(images, tempDirectory) {
  const framePaths = [];
  for await (const {surface, length} of images) {
    const path = `${tempDirectory}/${framePaths.length}.png`;
    await files.write(path, await surfaces.encodePng(surface));
    framePaths.push(...Array(length).fill(absolute(path)));
  }
  return framePaths;
}

export default {
  usesTempFiles: true,

  getSupportedSize: ({width, height, fps}) =>
    NativeModules.FrameEncoder.supportedSize(width, height, fps),

  async encodeVideo(images, {width, height, fps, bitRate}, context) {
    const {FrameEncoder} = NativeModules;
    const events = new NativeEventEmitter(FrameEncoder);
    const framePaths = await writeFrames(images, context.tempDirectory);
    const outputPath = absolute(context.outputPath);
    const task = {
      start: () =>
        FrameEncoder.encode(
          framePaths,
          fps,
          width,
          height,
          bitRate,
          outputPath,
        ),
      cancel: () => FrameEncoder.cancel(),
      subscribe: (listener) =>
        events.addListener('FrameEncoderProgress', listener),
    };
    await runNativeTask(task, context);
  },
};
