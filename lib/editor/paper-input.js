import {compose, translate} from 'transformation-matrix';

import {scaleAbout} from '../ink/placement';
import createRecogniser from '../tools/recogniser';
import createHand from './hand';

const STYLUS_NOTICE =
  'Stylus found, so a finger now moves the paper. Change this in Settings.';

// Decides what each contact with the paper is: a tool, a gesture or a palm.
export default function createPaperInput(editor, settings) {
  const hand = createHand(editor, settings);
  // The contact that holds the tool: {pointerId, device}.
  let holder = null;
  const fingersDown = new Set();

  const toolInHand = () => editor.store.getState().tool;

  function dropFingerStroke() {
    if (holder?.device !== 'finger') return;
    holder = null;
    hand.cancel();
  }

  function sayStep(verb, kind) {
    if (kind) editor.say(`${verb} ${kind}`);
  }

  const recogniser = createRecogniser({
    oneFingerGrips: () => !settings.getState().fingerDraws,
    grip(fingers) {
      dropFingerStroke();
      const isPegging = fingers.length > 1 && toolInHand() === 'peg';
      return (isPegging && hand.grip(fingers)) || editor.disc.grip();
    },
    onTap(fingerCount) {
      if (fingerCount === 2) sayStep('Undo', editor.undo());
      if (fingerCount === 3) sayStep('Redo', editor.redo());
    },
  });

  function greetStylus() {
    const {hasMetStylus, fingerDraws} = settings.getState();
    if (hasMetStylus) return;
    settings.setState({hasMetStylus: true, fingerDraws: false});
    if (fingerDraws) editor.say(STYLUS_NOTICE);
  }

  function land({pointerId, device, samples}) {
    dropFingerStroke();
    if (device === 'finger') fingersDown.add(pointerId);
    else if (device !== 'mouse') greetStylus();
    const {isPlaying} = editor.store.getState();
    if (isPlaying) editor.stop();
    const draws =
      device !== 'finger' ||
      (settings.getState().fingerDraws && fingersDown.size === 1);
    if (holder || !draws) return;
    holder = {pointerId, device};
    if (device !== 'finger') recogniser.suspend();
    if (!isPlaying)
      hand.land(device === 'eraser' ? 'gum' : toolInHand(), samples);
  }

  function lift({phase, device, samples}) {
    holder = null;
    recogniser.resume();
    if (phase === 'up') hand.move(samples);
    // The system takes back a palm; a pen that it interrupts still drew its line.
    if (phase === 'cancel' && device === 'finger') hand.cancel();
    else hand.finish();
  }

  return {
    touches: recogniser,

    onPen(contact) {
      const {phase, pointerId, samples} = contact;
      const isLifting = phase === 'up' || phase === 'cancel';
      if (isLifting) fingersDown.delete(pointerId);
      // Android's gesture reports a rejected palm as an ordinary lift, which could pass for a tap.
      if (phase === 'cancel') recogniser.cancel();
      if (phase === 'down') land(contact);
      if (phase === 'hover') hand.hover(samples);
      if (pointerId !== holder?.pointerId) return;
      if (phase === 'move') hand.move(samples);
      if (phase === 'correct') hand.correct(samples);
      if (isLifting) lift(contact);
    },

    onWheel({pivot, slide, zoom}) {
      if (holder) return;
      const move = compose(
        translate(slide.x, slide.y),
        scaleAbout(pivot, zoom),
      );
      editor.disc.grip().move(move, pivot);
    },

    // The paper is going away, perhaps from under the pen.
    close: hand.finish,
  };
}
