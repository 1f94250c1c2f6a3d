import {strToU8} from 'fflate';

const MAX_SIDE = 4096;

const roundUpToEven = (side) => side + (side % 2);

// The frameEncoder service without a codec. Its file is JSON: the video's
// parameters and the length of each image in frames.
export default function createStubFrameEncoder(files) {
  return {
    usesTempFiles: false,

    getSupportedSize: async ({width, height}) =>
      Math.max(width, height) > MAX_SIDE
        ? null
        : {width: roundUpToEven(width), height: roundUpToEven(height)},

    async encodeVideo(images, video, {outputPath}) {
      const lengths = [];
      for await (const {length} of images) {
        lengths.push(length);
        const json = JSON.stringify({...video, lengths});
        await files.write(outputPath, strToU8(json));
      }
    },
  };
}
