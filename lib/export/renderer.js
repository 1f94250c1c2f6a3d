import {BlendMode, ClipOp, Skia} from '@shopify/react-native-skia';
import {scale} from 'transformation-matrix';

import {NOWHERE, unite} from '../ink/bounds';
import {CLEAR, clippedTo, hasPixels, pixelsOf, toRect} from '../paint/canvas';
import {areSameCels, boundsOfCel} from '../paint/cels';
import createPainter from '../paint/painter';

// Enough for the drawings of a few frames, whatever the scene's length.
const SHAPE_CACHE_BYTES = 12 * 2 ** 20;
// A cached background doubles the pixel memory, which a tablet lacks above this.
const MAX_CACHED_PIXEL_COUNT = 4096 * 2304;
// A level is static if another changes at least this many times as often.
const STATIC_LEVEL_RATIO = 4;

// Returns the ids of the static levels below every animated level.
function getBackgroundLevelIds({tracks, width, height}) {
  if (width * height > MAX_CACHED_PIXEL_COUNT) return new Set();
  const maxHoldCount = Math.max(...tracks.map(({holds}) => holds.length));
  const animatedIndex = tracks.findIndex(
    ({holds}) => holds.length * STATIC_LEVEL_RATIO > maxHoldCount,
  );
  return new Set(tracks.slice(0, animatedIndex).map(({level}) => level.id));
}

function subtractCels(cels, otherCels) {
  const otherDrawings = new Set(otherCels.map(({drawing}) => drawing));
  return cels.filter(({drawing}) => !otherDrawings.has(drawing));
}

// Renders a plan's images onto one surface, repainting only what changes.
export default function createRenderer(plan, surfaces) {
  const {scene, width, height, paperWidth, paperHeight, transparent} = plan;
  const surface = surfaces.make(width, height);
  const canvas = surface.getCanvas();
  const painter = createPainter({cacheBytes: SHAPE_CACHE_BYTES});
  const view = scale(plan.renderScale);
  const fullRect = [0, 0, width, height];
  const clearColor = transparent ? CLEAR : Skia.Color(scene.project.paperColor);
  const copyPaint = Skia.Paint();
  copyPaint.setBlendMode(BlendMode.Src);
  const backgroundLevelIds = getBackgroundLevelIds(plan);
  const isBackground = ({drawing}) => backgroundLevelIds.has(drawing.levelId);
  let backgroundImage = null;
  let previousCels = null;

  // The clip keeps ink that overhangs the paper out of a video's padding.
  canvas.clear(clearColor);
  const paperRect = toRect([0, 0, paperWidth, paperHeight]);
  canvas.clipRect(paperRect, ClipOp.Intersect, false);

  const paintCels = (cels, rect) =>
    cels.forEach((cel) => painter.paintCel(canvas, cel, view, rect));

  function repaintAll(background, foreground) {
    backgroundImage?.dispose();
    backgroundImage = null;
    canvas.clear(clearColor);
    paintCels(background, fullRect);
    if (background.length > 0) backgroundImage = surface.makeImageSnapshot();
    paintCels(foreground, fullRect);
    return fullRect;
  }

  function repaintChanged(changedCels, foreground) {
    const bounds = changedCels.map((cel) => boundsOfCel(cel, view));
    const dirtyRect = pixelsOf(bounds.reduce(unite, NOWHERE), plan);
    if (!hasPixels(dirtyRect)) return null;
    clippedTo(canvas, dirtyRect, () => {
      if (backgroundImage) canvas.drawImage(backgroundImage, 0, 0, copyPaint);
      else canvas.clear(clearColor);
    });
    paintCels(foreground, dirtyRect);
    return dirtyRect;
  }

  return {
    surface,

    // Takes {drawing, strokes, opacity}, bottom first. Returns the dirty
    // rectangle as [left, top, right, bottom], or null if no pixel changed.
    renderCels(cels) {
      const oldCels = previousCels;
      previousCels = cels;
      const background = cels.filter(isBackground);
      const foreground = cels.slice(background.length);
      if (!oldCels || !areSameCels(background, oldCels.filter(isBackground)))
        return repaintAll(background, foreground);
      return repaintChanged(
        [...subtractCels(cels, oldCels), ...subtractCels(oldCels, cels)],
        foreground,
      );
    },

    dispose() {
      backgroundImage?.dispose();
      [copyPaint, painter, surface].forEach((resource) => resource.dispose());
    },
  };
}
