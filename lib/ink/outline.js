import {shareOfTurn} from './measure';

// An outline is a list of Skia path commands, to be filled by nonzero winding.
// Each flowing run of nibs is one contour with curved sides and round ends, so
// the same outline is smooth at any zoom. Runs overlap in the nib that they share.

const MOVE = 0;
const CONIC = 3;
const CUBIC = 4;
const CLOSE = 5;

const STEEPEST_FLARE = 0.98;
const SHARPEST_FLOWING_TURN = 0.7;

// The unit direction from one nib to the next, and how fast the radius grows.
// Null where one circle holds the other, and so no side joins them.
function spanBetween(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const length = Math.sqrt(dx * dx + dy * dy);
  const flare = (to.radius - from.radius) / length;
  return Math.abs(flare) < STEEPEST_FLARE
    ? {x: dx / length, y: dy / length, flare, length}
    : null;
}

// The heading through a nib, or null at a corner or where a side would fold over.
function flowThrough({radius}, arriving, leaving) {
  const turnX = leaving.x - arriving.x;
  const turnY = leaving.y - arriving.y;
  const flaring = leaving.flare - arriving.flare;
  const turn = Math.sqrt(turnX * turnX + turnY * turnY) + Math.abs(flaring);
  if (
    turn > SHARPEST_FLOWING_TURN ||
    turn * radius > Math.min(arriving.length, leaving.length)
  ) {
    return null;
  }
  const share = shareOfTurn(arriving.length, leaving.length);
  const x = arriving.x + turnX * share;
  const y = arriving.y + turnY * share;
  const length = Math.sqrt(x * x + y * y);
  return {
    x: x / length,
    y: y / length,
    flare: arriving.flare + flaring * share,
  };
}

// Where a side touches a nib, and the unit direction from the nib's centre to there.
function edgeOf(nib, {x, y, flare}, side) {
  const across = side * Math.sqrt(1 - flare * flare);
  const outX = across * y - flare * x;
  const outY = -across * x - flare * y;
  return {
    x: nib.x + outX * nib.radius,
    y: nib.y + outY * nib.radius,
    outX,
    outY,
  };
}

function sideBetween(from, to) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const handle = Math.sqrt(dx * dx + dy * dy) / 3;
  return [
    CUBIC,
    from.x - from.outY * handle,
    from.y + from.outX * handle,
    to.x + to.outY * handle,
    to.y - to.outX * handle,
    to.x,
    to.y,
  ];
}

function arcRound({x, y, radius}, fromX, fromY, toX, toY) {
  const closeness = 1 + fromX * toX + fromY * toY;
  return [
    CONIC,
    x + ((fromX + toX) * radius) / closeness,
    y + ((fromY + toY) * radius) / closeness,
    x + toX * radius,
    y + toY * radius,
    Math.sqrt(closeness / 2),
  ];
}

const startRun = (nib, heading) => ({
  nib,
  heading,
  lefts: [edgeOf(nib, heading, 1)],
  rights: [edgeOf(nib, heading, -1)],
});

function closeRun(commands, run, lastNib, lastHeading) {
  const {nib, heading, lefts, rights} = run;
  const last = lefts.length - 1;
  commands.push([MOVE, lefts[0].x, lefts[0].y]);
  for (let at = 0; at < last; at++) {
    commands.push(sideBetween(lefts[at], lefts[at + 1]));
  }
  const {x, y} = lastHeading;
  commands.push(
    arcRound(lastNib, lefts[last].outX, lefts[last].outY, x, y),
    arcRound(lastNib, x, y, rights[last].outX, rights[last].outY),
  );
  for (let at = last; at > 0; at--) {
    commands.push(sideBetween(rights[at], rights[at - 1]));
  }
  commands.push(
    arcRound(nib, rights[0].outX, rights[0].outY, -heading.x, -heading.y),
    arcRound(nib, -heading.x, -heading.y, lefts[0].outX, lefts[0].outY),
    [CLOSE],
  );
}

const ANY_HEADING = {x: 1, y: 0, flare: 0};

// Nibs before `first` and after `last` only steer the ends, so that the
// outlines of neighbouring stretches add up to the outline of the whole.
export default function outlineRound(nibs, first = 0, last = nibs.length - 1) {
  const commands = [];
  let run = null;
  let arriving = first > 0 ? spanBetween(nibs[first - 1], nibs[first]) : null;
  for (let at = first; at <= last; at++) {
    const nib = nibs[at];
    const leaving =
      at + 1 < nibs.length ? spanBetween(nib, nibs[at + 1]) : null;
    const flow = arriving && leaving && flowThrough(nib, arriving, leaving);
    const goesOn = leaving && at < last;
    if (run) {
      const heading = flow ?? arriving;
      run.lefts.push(edgeOf(nib, heading, 1));
      run.rights.push(edgeOf(nib, heading, -1));
      if (!flow || !goesOn) {
        closeRun(commands, run, nib, heading);
        run = null;
      }
    } else if (!goesOn) {
      closeRun(commands, startRun(nib, ANY_HEADING), nib, ANY_HEADING);
    }
    if (!run && goesOn) run = startRun(nib, flow ?? leaving);
    arriving = leaving;
  }
  return commands;
}
