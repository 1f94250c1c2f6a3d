import {applyToPoint, compose, inverse} from 'transformation-matrix';

import {scaleOf} from '../ink/placement';
import InkNotLoaded from '../scene/ink-not-loaded';
import {refuseUnlessDrawable} from '../scene/locks';
import Refusal from '../scene/refusal';
import tools from '../tools';
import readContact from '../tools/contact';
import {gripLooseDrawing} from '../tools/peg';
import getDesk from './desk';

function convertToPaper(points, view) {
  const matrix = inverse(view);
  return points.map((point) => ({...point, ...applyToPoint(matrix, point)}));
}

// Runs one tool gesture at a time, and commits each as one edit. `values` are
// a PenView's flat samples, in screen points.
export default function createToolController(editor, settings) {
  let gesture = null;
  // Fixed at the start of `gesture`, so that a layout change cannot displace its samples.
  let gestureView = null;

  const getView = () => editor.disc.store.getState().view;

  const showDraft = (draft) => editor.showDraft({...draft, isDrawing: true});

  function beginGesture(tool, createGesture) {
    // Every tool but the pen edits a snapshot, which a queued edit would outdate.
    if (tool !== 'pen' && editor.hasQueuedEdit()) return;
    gestureView = getView();
    const desk = getDesk(editor.store.getState(), settings.getState());
    try {
      refuseUnlessDrawable(desk.scene.levels[desk.cell.levelId]);
      gesture = createGesture({...desk, zoom: scaleOf(gestureView)});
    } catch (error) {
      if (error instanceof Refusal) editor.say(error.message);
      // Unloaded strokes are not on screen, so the gesture cannot be meant for them.
      else if (!(error instanceof InkNotLoaded)) throw error;
    }
  }

  function moveGesture(values) {
    if (!gesture) return;
    const samples = convertToPaper(readContact(values), gestureView);
    if (samples.length > 0) showDraft(gesture.move(samples));
  }

  function cancelGesture() {
    gesture = null;
    editor.showDraft();
  }

  async function finishGesture() {
    const outcome = gesture?.finish();
    cancelGesture();
    if (!outcome) return;
    const {kind, makePatch, heldDrawingId} = outcome;
    if (heldDrawingId) editor.holdDrawing(heldDrawingId);
    await editor.edit(kind, makePatch);
    if (!settings.getState().hasDrawn) settings.setState({hasDrawn: true});
    await editor.save();
  }

  return {
    moveGesture,
    finishGesture,
    cancelGesture,

    startGesture(tool, values) {
      const [firstSample] = convertToPaper(readContact(values), getView());
      if (!firstSample) return;
      beginGesture(tool, (desk) => tools[tool].begin(desk, firstSample));
      moveGesture(values);
    },

    correctPressure: (values) => gesture?.correct?.(readContact(values)),

    updateHover(values) {
      if (gesture) return;
      const [point] = convertToPaper(readContact(values), getView());
      const {getRing} = tools[editor.store.getState().tool];
      const ring = point && getRing?.(point, settings.getState());
      if (ring || editor.draft.getState().ring) editor.showDraft({ring});
    },

    // Returns null unless all `fingers` are inside the outline of an off-peg drawing.
    startPegPinch(fingers) {
      const points = convertToPaper(fingers, getView());
      beginGesture('peg', (desk) => gripLooseDrawing(desk, points));
      if (!gesture) return null;
      const {moveBy} = gesture;
      return {
        move(matrix) {
          showDraft(moveBy(compose(inverse(gestureView), matrix, gestureView)));
        },
        finish: finishGesture,
        cancel: cancelGesture,
      };
    },
  };
}
