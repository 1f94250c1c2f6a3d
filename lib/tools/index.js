import gum from './gum';
import hardEraser from './hard-eraser';
import peg from './peg';
import pen from './pen';

// A tool's begin(desk, sample) starts a gesture, which answers:
//   move(samples)   with the draft to show meanwhile
//   finish()        with {kind, makePatch}, or null if nothing changed
// Samples are {x, y, pressure, time} on the paper. A gesture changes nothing
// by itself, so it is cancelled by being dropped.
export default {pen, gum, hardEraser, peg};
