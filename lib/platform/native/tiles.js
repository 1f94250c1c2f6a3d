import {Skia} from '@shopify/react-native-skia';

const TILE = 256;

// A copy of a surface in tiles. Skia keeps each tile's texture, so a frame
// sends the GPU only the tiles that changed.
export default function createTiles() {
  // Each row is recorded once for each change to it: {images, picture}.
  let rows = [];
  let source = null;

  function record(draw) {
    const recorder = Skia.PictureRecorder();
    draw(recorder.beginRecording());
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  function dispose() {
    rows.forEach(({images, picture}) =>
      [...images, picture].forEach((object) => object.dispose()),
    );
    rows = [];
    source = null;
  }

  function copyRow(index, left, right) {
    const y = index * TILE;
    const height = Math.min(TILE, source.height() - y);
    const {images = [], picture} = rows[index] ?? {};
    for (let x = left - (left % TILE); x < right; x += TILE) {
      const width = Math.min(TILE, source.width() - x);
      images[x / TILE]?.dispose();
      images[x / TILE] = source.makeImageSnapshot({x, y, width, height});
    }
    picture?.dispose();
    const drawRow = (canvas) =>
      images.forEach((image, column) =>
        canvas.drawImage(image, column * TILE, y),
      );
    rows[index] = {images, picture: record(drawRow)};
  }

  return {
    dispose,

    // A new surface comes with all of it damaged.
    copy(surface, [left, top, right, bottom]) {
      if (surface !== source) dispose();
      source = surface;
      for (let index = Math.floor(top / TILE); index * TILE < bottom; index++) {
        copyRow(index, left, right);
      }
    },

    picture: ({a, b, c, d, e, f}, {width, height}) =>
      record((canvas) => {
        canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
        canvas.scale(width / source.width(), height / source.height());
        rows.forEach(({picture}) => canvas.drawPicture(picture));
      }),
  };
}
