import {
  canEncodeVideo,
  Mp4OutputFormat,
  Output,
  Quality,
  StreamTarget,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import createI420Buffer, {BT709} from './i420-buffer';

const BITS_PER_PIXEL = 0.15;
const MIN_SIDE = 16;
const CHUNK_BYTES = 2 ** 20;

const getQuality = ({width, height, fps}) =>
  new Quality({bitrate: Math.ceil(width * height * fps * BITS_PER_PIXEL)});

const padSide = (side) => Math.max(side + (side % 2), MIN_SIDE);

async function addFrames(source, images, video, signal) {
  const {width, height, fps} = video;
  const buffer = createI420Buffer(video);
  let frameIndex = 0;
  for await (const {surface, dirtyRect, length} of images) {
    if (dirtyRect) buffer.convertRect(surface.pixels(), dirtyRect);
    for (let repeat = 0; repeat < length; repeat++) {
      signal.throwIfAborted();
      const sample = new VideoSample(buffer.bytes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        colorSpace: BT709,
        timestamp: frameIndex++ / fps,
        duration: 1 / fps,
      });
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
    quality: getQuality(video),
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

    async getSupportedSize({width, height, fps}) {
      const size = {width: padSide(width), height: padSide(height)};
      const quality = getQuality({...size, fps});
      return (await canEncodeVideo('avc', {...size, quality})) ? size : null;
    },

    encodeVideo: (images, video, {outputPath, signal}) =>
      files.stream(outputPath, (write) =>
        streamVideo(images, video, signal, write),
      ),
  };
}
