import {applyToPoint, compose, inverse} from 'transformation-matrix';

import {scaleOf} from '../ink/placement';
import InkNotLoaded from '../scene/ink-not-loaded';
import {refuseUnlessDrawable} from '../scene/locks';
import Refusal from '../scene/refusal';
import tools from '../tools';
import readContact from '../tools/contact';
import {gripLooseDrawing} from '../tools/peg';
import deskOf from './desk';

function samplesOnPaper(values, view) {
  const toPaper = inverse(view);
  return readContact(values).map((sample) => ({
    ...sample,
    ...applyToPoint(toPaper, sample),
  }));
}

// The drawing hand: it holds one tool to the paper at a time, and makes one edit of each gesture.
export default function createHand(editor, settings) {
  let gesture = null;

  const viewNow = () => editor.disc.store.getState().view;

  const deskNow = () => ({
    ...deskOf(editor.store.getState(), settings.getState()),
    zoom: scaleOf(viewNow()),
  });

  const show = (draft) => editor.showDraft({...draft, isDrawing: true});

  function begin(start) {
    const desk = deskNow();
    try {
      refuseUnlessDrawable(desk.scene.levels[desk.cell.levelId]);
      gesture = start(desk);
    } catch (error) {
      if (error instanceof Refusal) editor.say(error.message);
      // Ink that is still loading is not on the screen, so nobody aimed at it.
      else if (!(error instanceof InkNotLoaded)) throw error;
    }
  }

  function cancel() {
    gesture = null;
    editor.showDraft();
  }

  async function finish() {
    const outcome = gesture?.finish();
    cancel();
    if (!outcome) return;
    const {kind, makePatch, heldDrawingId} = outcome;
    if (heldDrawingId) editor.holdDrawing(heldDrawingId);
    await editor.edit(kind, makePatch);
    if (!settings.getState().hasDrawn) settings.setState({hasDrawn: true});
    await editor.save();
  }

  function move(values) {
    const samples = samplesOnPaper(values, viewNow());
    if (gesture && samples.length > 0) show(gesture.move(samples));
  }

  return {
    move,
    finish,
    cancel,

    land(tool, values) {
      const [first] = samplesOnPaper(values, viewNow());
      if (first) begin((desk) => tools[tool].begin(desk, first));
      move(values);
    },

    correct: (values) => gesture?.correct?.(samplesOnPaper(values, viewNow())),

    hover(values) {
      if (gesture) return;
      const [point] = samplesOnPaper(values, viewNow());
      const {getRing} = tools[editor.store.getState().tool];
      const ring = point && getRing?.(point, settings.getState());
      if (ring || editor.draft.getState().ring) editor.showDraft({ring});
    },

    // Two fingers on a drawing that is off its pegs move it, and not the paper.
    grip(fingers) {
      const view = viewNow();
      const toPaper = inverse(view);
      const desk = deskNow();
      if (desk.scene.levels[desk.cell.levelId].locked) return null;
      const grip = gripLooseDrawing(
        desk,
        fingers.map((finger) => applyToPoint(toPaper, finger)),
      );
      if (!grip) return null;
      gesture = grip;
      return {
        move: (onScreen) => show(grip.moveBy(compose(toPaper, onScreen, view))),
        finish,
        cancel,
      };
    },
  };
}
