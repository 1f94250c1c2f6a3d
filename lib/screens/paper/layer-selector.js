import {shallow} from 'zustand/shallow';

import getDesk from '../../editor/desk';
import {frameAfter} from '../../editor/playback';
import getDeskLayers from '../../paint/desk-layers';
import {appendDragLayer, shouldDragAsImage} from '../../paint/drag-layer';
import {applyPatch} from '../../scene/patch';
import {drawingsOnFrame} from '../../scene/queries';

const PREFETCH_FRAME_COUNT = 6;

const getUpcomingDrawings = (state) =>
  Array.from({length: PREFETCH_FRAME_COUNT}, (_, index) =>
    frameAfter(state, state.passingFrame ?? state.cell.frame, index + 1),
  ).flatMap((frame) => drawingsOnFrame(state.scene, frame));

// Returns a memoised function that gives the {layers, runId} to render. It
// starts loading their strokes, and gives null until all of them are loaded.
export default function createLayerSelector(editor, settings) {
  let cached = {inputs: null, selection: null};
  let runId = 0;

  function computeLayers(state, draft) {
    const isImageDrag = shouldDragAsImage(state.scene, draft.pegDrag);
    const scene = isImageDrag
      ? state.scene
      : applyPatch(state.scene, draft.patch ?? {});
    const desk = getDesk({...state, scene}, settings.getState());
    const layers = getDeskLayers(desk, state.passingFrame, draft);
    return appendDragLayer(layers, isImageDrag ? draft.pegDrag : undefined);
  }

  function computeSelection(state, draft) {
    const layers = computeLayers(state, draft);
    const cels = layers.flatMap((layer) => layer.cels);
    const drawings = [
      ...cels.map(({drawing}) => drawing),
      ...getUpcomingDrawings(state),
    ];
    editor.loadInk(drawings.map(({id}) => id));
    if (state.passingFrame === null) runId++;
    return cels.every(({strokes}) => strokes) ? {layers, runId} : null;
  }

  return () => {
    const state = editor.store.getState();
    const draft = editor.draft.getState();
    const inputs = [state, settings.getState(), draft.patch, draft.wetInk];
    if (!shallow(inputs, cached.inputs)) {
      cached = {inputs, selection: computeSelection(state, draft)};
    }
    return cached.selection;
  };
}
