import {compose, identity, inverse, scale} from 'transformation-matrix';

import {colors} from '../../controls/theme';
import {containsBounds, moveBounds} from '../../ink/bounds';
import {isSameMatrix} from '../../ink/placement';
import createCachingCompositor from '../../paint/caching-compositor';
import {hasPixels} from '../../paint/canvas';
import paintPaper from '../../paint/paper';
import createLayerSelector from './layer-selector';

const IDLE_DELAY_MS = 120;
// During a pan or zoom, full renders take at most this fraction of the time.
const MAX_RENDER_LOAD = 0.15;

// The render loop of the paper, outside React. It renders at most once per
// display frame. While the view moves, it transforms the last image instead.
// Returns the function that stops it.
export default function startPresenter({
  editor,
  settings,
  surfaces,
  painter,
  screen: {surfaceView, width, height, pixelRatio},
}) {
  const createSurface = () =>
    surfaces.make(
      Math.round(width * pixelRatio),
      Math.round(height * pixelRatio),
    );
  const surface = createSurface();
  const layerSurfaces = [];
  const selectLayers = createLayerSelector(editor, settings);
  let compositor = null;
  // What `surface` holds: {view, project, layers}.
  let rendered = null;
  let fullRenderDuration = 0;
  let nextFullRenderTime = 0;
  let isViewMoving = false;
  let frameRequest = null;
  let idleTimer = null;

  // Reused for every view: native Skia frees a disposed surface only at garbage collection.
  function getLayerSurface(index) {
    layerSurfaces[index] ??= createSurface();
    return layerSurfaces[index];
  }

  function resetCompositor(viewInPoints, paper) {
    const view = compose(scale(pixelRatio), viewInPoints);
    const background = {paper, deskColor: colors.desk, view, pixelRatio};
    compositor?.dispose();
    compositor = createCachingCompositor({
      surface,
      getLayerSurface,
      painter,
      view,
      paintBackground: (canvas, area) => paintPaper(canvas, area, background),
    });
  }

  function deferFullRender() {
    const delay = Math.max(fullRenderDuration / MAX_RENDER_LOAD, IDLE_DELAY_MS);
    nextFullRenderTime = performance.now() + delay;
  }

  function render(view, {layers, runId}) {
    const {project} = editor.store.getState().scene;
    const startTime = performance.now();
    const isFullRender =
      !rendered ||
      !isSameMatrix(view, rendered.view) ||
      project.paperColor !== rendered.project.paperColor;
    if (isFullRender) resetCompositor(view, project);
    const damage = compositor.render(layers, runId);
    if (hasPixels(damage)) surfaceView.show(surface, damage);
    else surfaceView.setTransform(identity());
    rendered = {view, project, layers};
    if (isFullRender) {
      fullRenderDuration = performance.now() - startTime;
      deferFullRender();
    }
  }

  // A move can expose paper that the last image cropped.
  function canReuseImage() {
    const {view, project} = rendered;
    const paperBounds = moveBounds([0, 0, project.width, project.height], view);
    return (
      containsBounds([0, 0, width, height], paperBounds) ||
      performance.now() < nextFullRenderTime
    );
  }

  function handleFrame() {
    frameRequest = null;
    const {view} = editor.disc.store.getState();
    const selection = selectLayers();
    if (!selection) return;
    const isContentUnchanged = selection.layers === rendered?.layers;
    if (isViewMoving && isContentUnchanged && canReuseImage()) {
      surfaceView.setTransform(compose(view, inverse(rendered.view)));
    } else {
      render(view, selection);
    }
  }

  function requestFrame() {
    frameRequest ??= requestAnimationFrame(handleFrame);
  }

  function handleIdle() {
    if (isViewMoving) {
      isViewMoving = false;
      requestFrame();
    } else if (editor.store.getState().passingFrame === null) {
      compositor?.prepareLayers();
    }
  }

  function handleChange() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleIdle, IDLE_DELAY_MS);
    requestFrame();
  }

  const unsubscribers = [
    editor.draft.subscribe(requestFrame),
    settings.subscribe(requestFrame),
    editor.store.subscribe(handleChange),
    editor.disc.store.subscribe(() => {
      if (!isViewMoving) deferFullRender();
      isViewMoving = true;
      handleChange();
    }),
  ];
  handleFrame();

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelAnimationFrame(frameRequest);
    clearTimeout(idleTimer);
    compositor?.dispose();
    layerSurfaces.forEach((layerSurface) => layerSurface.dispose());
    surface.dispose();
  };
}
