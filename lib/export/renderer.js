import {ClipOp, Skia} from '@shopify/react-native-skia';
import {scale} from 'transformation-matrix';

import createPainter from '../paint/painter';
import createStand from '../paint/stand';

// Enough for the drawings of a few frames, whatever the scene's length.
const SHAPE_CACHE_BYTES = 12 * 2 ** 20;
// Each cached layer is as large as the output. Above this, a tablet lacks the memory.
const MAX_CACHED_PIXEL_COUNT = 4096 * 2304;
// A level is static if another changes at least this many times as often.
const STATIC_LEVEL_RATIO = 4;

// Returns a function that groups cels into three layers: static levels below,
// animated levels, and static levels above.
function createLayerGrouper({scene, tracks}) {
  const maxHoldCount = Math.max(...tracks.map(({holds}) => holds.length));
  const animatedOrders = tracks
    .filter(({holds}) => holds.length * STATIC_LEVEL_RATIO > maxHoldCount)
    .map(({level}) => level.order);

  return (cels) => {
    const [below, animated, above] = [[], [], []];
    for (const cel of cels) {
      const {order} = scene.levels[cel.drawing.levelId];
      if (order < animatedOrders[0]) below.push(cel);
      else if (order > animatedOrders.at(-1)) above.push(cel);
      else animated.push(cel);
    }
    return [{cels: below}, {cels: animated}, {cels: above}];
  };
}

// Renders a plan's images onto one reused surface.
export default function createRenderer(plan, surfaces) {
  const {scene, width, height, paperWidth, paperHeight, transparent} = plan;
  const surface = surfaces.make(width, height);
  const canvas = surface.getCanvas();
  const painter = createPainter({cacheBytes: SHAPE_CACHE_BYTES});
  const view = scale(plan.renderScale);
  const background = Skia.Color(
    transparent ? '#00000000' : scene.project.paperColor,
  );
  const paintGround = () => canvas.clear(background);
  const stand = createStand({surface, surfaces, painter, view, paintGround});
  const groupIntoLayers = createLayerGrouper(plan);

  // The clip keeps ink that overhangs the paper out of a video's padding.
  paintGround();
  const paperRect = {x: 0, y: 0, width: paperWidth, height: paperHeight};
  canvas.clipRect(paperRect, ClipOp.Intersect, false);

  function renderUncached(cels) {
    const bounds = [0, 0, width, height];
    paintGround();
    cels.forEach((cel) => painter.paintCel(canvas, cel, view, bounds));
    return bounds;
  }

  return {
    surface,

    // Takes {drawing, strokes, opacity}, bottom first. Returns the dirty
    // rectangle as [left, top, right, bottom], or null if no pixel changed.
    renderCels(cels) {
      if (width * height > MAX_CACHED_PIXEL_COUNT) return renderUncached(cels);
      const [left, top, right, bottom] = stand.shoot(groupIntoLayers(cels));
      return left < right && top < bottom ? [left, top, right, bottom] : null;
    },

    dispose() {
      [stand, painter, surface].forEach((resource) => resource.dispose());
    },
  };
}
