import {BufferSource, EncodedPacketSink, Input, MP4} from 'mediabunny';

// Runs in the page.
async function decodePackets({config, packets, points}) {
  const frames = [];
  const decoder = new VideoDecoder({
    output(frame) {
      const {displayWidth: width, displayHeight: height} = frame;
      const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
      });
      context.drawImage(frame, 0, 0);
      const colors = points.map(([x, y]) => [
        ...context.getImageData(x, y, 1, 1).data.slice(0, 3),
      ]);
      frames.push({width, height, colors});
      frame.close();
    },
    // flush() rejects with the same error.
    error() {},
  });
  decoder.configure(config);
  packets.forEach((packet) => decoder.decode(new EncodedVideoChunk(packet)));
  await decoder.flush();
  decoder.close();
  return frames;
}

// Decodes an MP4 with Chromium's H.264 decoder. Each frame has its size and the
// [r, g, b] at each of `points`.
export default async function decodeVideo(page, bytes, points = []) {
  const input = new Input({formats: [MP4], source: new BufferSource(bytes)});
  const track = await input.getPrimaryVideoTrack();
  const config = await track.getDecoderConfig();
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const {type, data, microsecondTimestamp: timestamp} = packet;
    packets.push({type, data, timestamp});
  }
  return {
    colorSpace: config.colorSpace,
    duration: await input.computeDuration(),
    frames: await page.evaluate(decodePackets, {config, packets, points}),
  };
}
