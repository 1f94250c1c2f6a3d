import {compose, identity} from 'transformation-matrix';

import {centreOfPoints, distance} from '../ink/measure';
import {followFingers} from '../ink/placement';

const TAP_SLOP = 10;
const LONGEST_TAP_MS = 400;

// Tells taps from drags and pinches, for any number of fingers.
//
// Once fingers travel, `grip(fingers)` says what they have hold of, as
// {move(matrix, pivot), finish, cancel}. Fingers that lift without having
// travelled are a tap, so a pinch is never one.
export default function createRecogniser({oneFingerGrips, grip, onTap}) {
  // By id: where each finger landed, where it was when the count last changed, and where it is.
  const fingers = new Map();
  let gesture = null;
  let isSuspended = false;

  const leading = (place) =>
    [...fingers.values()].slice(0, 2).map((finger) => finger[place]);

  const moveSoFar = () =>
    compose(followFingers(leading('anchor'), leading('now')), gesture.earlier);

  // So that a finger can join or leave without the paper jumping.
  function reanchor() {
    if (gesture.held) gesture.earlier = moveSoFar();
    for (const finger of fingers.values()) finger.anchor = finger.now;
  }

  function cancel() {
    gesture?.held?.cancel();
    gesture = null;
    fingers.clear();
  }

  return {
    cancel,

    down(touches, time) {
      if (isSuspended) return;
      gesture ??= {time, mostFingers: 0, earlier: identity()};
      reanchor();
      for (const {id, x, y} of touches) {
        fingers.set(id, {start: {x, y}, anchor: {x, y}, now: {x, y}});
      }
      gesture.mostFingers = Math.max(gesture.mostFingers, fingers.size);
    },

    move(touches) {
      const moved = touches.filter(({id}) => fingers.has(id));
      for (const {id, x, y} of moved) {
        const finger = fingers.get(id);
        finger.now = {x, y};
        gesture.hasTravelled ||= distance(finger.start, finger.now) > TAP_SLOP;
      }
      if (moved.length === 0 || !gesture.hasTravelled) return;
      if (fingers.size > 1 || oneFingerGrips()) {
        gesture.held ??= grip(leading('anchor'));
      }
      gesture.held?.move(moveSoFar(), centreOfPoints(leading('now')));
    },

    up(touches, time) {
      if (!touches.some(({id}) => fingers.has(id))) return;
      reanchor();
      touches.forEach(({id}) => fingers.delete(id));
      if (fingers.size > 0) return;
      const ended = gesture;
      gesture = null;
      ended.held?.finish?.();
      if (!ended.hasTravelled && time - ended.time <= LONGEST_TAP_MS) {
        onTap(ended.mostFingers);
      }
    },

    // A pen has landed, so what touches the paper is a palm: what it did is
    // taken back, and it counts for nothing until it lifts.
    suspend() {
      cancel();
      isSuspended = true;
    },

    resume() {
      isSuspended = false;
    },
  };
}
