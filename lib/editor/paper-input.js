import {compose, translate} from 'transformation-matrix';

import {scaleAbout} from '../ink/placement';
import createRecogniser from '../tools/recogniser';
import createToolController from './tool-controller';

const STYLUS_NOTICE =
  'Stylus found, so a finger now moves the paper. Change this in Settings.';

// Routes each pointer on the paper to a tool or the view, or ignores it as a palm.
export default function createPaperInput(editor, settings) {
  const toolController = createToolController(editor, settings);
  // The pointer that drives the tool: {pointerId, device}.
  let toolPointer = null;
  const fingerIds = new Set();

  const getTool = () => editor.store.getState().tool;

  function cancelFingerStroke() {
    if (toolPointer?.device !== 'finger') return;
    toolPointer = null;
    toolController.cancelGesture();
  }

  function announceStep(verb, kind) {
    if (kind) editor.say(`${verb} ${kind}`);
  }

  const recogniser = createRecogniser({
    oneFingerGrips: () => !settings.getState().fingerDraws,
    grip(fingers) {
      cancelFingerStroke();
      const isPegPinch = fingers.length > 1 && getTool() === 'peg';
      const pegPinch = isPegPinch && toolController.startPegPinch(fingers);
      return pegPinch || editor.disc.grip();
    },
    onTap(fingerCount) {
      if (fingerCount === 2) announceStep('Undo', editor.undo());
      if (fingerCount === 3) announceStep('Redo', editor.redo());
    },
  });

  function handleStylusContact() {
    const {hasMetStylus, fingerDraws} = settings.getState();
    if (hasMetStylus) return;
    settings.setState({hasMetStylus: true, fingerDraws: false});
    if (fingerDraws) editor.say(STYLUS_NOTICE);
  }

  function handlePointerDown({pointerId, device, samples}) {
    cancelFingerStroke();
    if (device === 'finger') fingerIds.add(pointerId);
    else if (device !== 'mouse') handleStylusContact();
    const {isPlaying, passingFrame} = editor.store.getState();
    if (isPlaying) editor.stop();
    const canDraw =
      device !== 'finger' ||
      (settings.getState().fingerDraws && fingerIds.size === 1);
    if (toolPointer || !canDraw) return;
    toolPointer = {pointerId, device};
    if (device !== 'finger') recogniser.suspend();
    if (isPlaying) return;

    const tool = device === 'eraser' ? 'gum' : getTool();
    if (passingFrame !== null) {
      editor.stop();
      // The other tools target ink, and the flip was showing another drawing's.
      if (tool !== 'pen') return;
    }
    toolController.startGesture(tool, samples);
  }

  function handleToolPointerEnd({phase, device, samples}) {
    toolPointer = null;
    recogniser.resume();
    if (phase === 'up') toolController.moveGesture(samples);
    // A cancelled finger is a palm. A cancelled pen keeps its stroke.
    if (phase === 'cancel' && device === 'finger')
      toolController.cancelGesture();
    else toolController.finishGesture();
  }

  return {
    touches: recogniser,

    onPen(contact) {
      const {phase, pointerId, samples} = contact;
      const hasEnded = phase === 'up' || phase === 'cancel';
      if (hasEnded) fingerIds.delete(pointerId);
      // Android's gesture reports a rejected palm as an ordinary lift, which could pass for a tap.
      if (phase === 'cancel') recogniser.cancel();
      if (phase === 'down') handlePointerDown(contact);
      if (phase === 'hover') toolController.updateHover(samples);
      if (pointerId !== toolPointer?.pointerId) return;
      if (phase === 'move') toolController.moveGesture(samples);
      if (phase === 'correct') toolController.correctPressure(samples);
      if (hasEnded) handleToolPointerEnd(contact);
    },

    onWheel({pivot, slide, zoom}) {
      if (toolPointer) return;
      const move = compose(
        translate(slide.x, slide.y),
        scaleAbout(pivot, zoom),
      );
      editor.disc.grip().move(move, pivot);
    },

    // Keeps a stroke that is in progress when the paper unmounts.
    close: toolController.finishGesture,
  };
}
