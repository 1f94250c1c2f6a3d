import {
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import {BT709, convertToI420} from './i420';

const MIN_SIDE = 16;
const CHUNK_BYTES = 2 ** 20;

const padSide = (side) => Math.max(side + (side % 2), MIN_SIDE);

async function addFrames(source, images, video, signal) {
  const {width, height, fps} = video;
  const i420 = new Uint8Array(width * height * 1.5);
  let frameIndex = 0;
  for await (const {surface, dirtyRect, length} of images) {
    if (dirtyRect) convertToI420(surface.pixels(), i420, video, dirtyRect);
    for (let repeat = 0; repeat < length; repeat++) {
      signal.throwIfAborted();
      // Given bytes instead of a VideoFrame, VideoSample copies them twice.
      const sample = new VideoSample(
        new VideoFrame(i420, {
          format: 'I420',
          codedWidth: width,
          codedHeight: height,
          colorSpace: BT709,
          timestamp: 0,
        }),
        {timestamp: frameIndex++ / fps, duration: 1 / fps},
      );
      await source.add(sample).finally(() => sample.close());
    }
  }
}

async function streamVideo(images, video, signal, write) {
  const output = new Output({
    // Puts the index first without holding the video in memory.
    format: new Mp4OutputFormat({fastStart: 'reserve'}),
    target: new StreamTarget(
      new WritableStream({write: ({data, position}) => write(data, position)}),
      {chunked: true, chunkSize: CHUNK_BYTES},
    ),
  });
  const source = new VideoSampleSource({
    codec: 'avc',
    quality: new Quality({bitrate: video.bitRate}),
  });
  output.addVideoTrack(source, {
    frameRate: video.fps,
    maximumPacketCount: video.frameCount,
  });
  await output.start();
  try {
    await addFrames(source, images, video, signal);
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
}

export default function createFrameEncoder(files) {
  return {
    usesTempFiles: false,

    async getSupportedSize({width, height, bitRate}) {
      const size = {width: padSide(width), height: padSide(height)};
      const quality = new Quality({bitrate: bitRate});
      return (await canEncodeVideo('avc', {...size, quality})) ? size : null;
    },

    encodeVideo: (images, video, {outputPath, signal}) =>
      files.stream(outputPath, (write) =>
        streamVideo(images, video, signal, write),
      ),
  };
}
