import {packSamples} from '../lib/ink/samples';
import {setHold, toggleKey} from '../lib/scene/exposing';
import {addStroke} from '../lib/scene/inking';
import {applyPatch} from '../lib/scene/patch';
import {byId, makeLevel, makeScene} from '../lib/scene/records';

const FLOOR = 900;
const RADIUS = 90;
const DRAWINGS = 24;
const DRAWINGS_PER_BOUNCE = 8;

function lineAlong(pointAt, brush) {
  const samples = Array.from({length: 81}, (_, index) => ({
    ...pointAt(index / 80),
    pressure: 0.2 + 0.8 * Math.sin((Math.PI * index) / 80) ** 0.6,
    fade: 1,
    time: index * 8,
  }));
  const pen = {
    color: '#222222',
    baseWidth: 9,
    opacity: 1,
    pressureCurve: 'linear',
    smoothing: 0.3,
  };
  return {...pen, ...brush, points: packSamples(samples)};
}

function ballAt(index) {
  const fall = Math.abs(
    ((index + DRAWINGS_PER_BOUNCE / 2) % DRAWINGS_PER_BOUNCE) /
      (DRAWINGS_PER_BOUNCE / 2) -
      1,
  );
  const stretch = fall === 1 ? 0.65 : 1 + 0.3 * fall ** 2;
  const x = 150 + index * 70;
  const y = FLOOR - RADIUS * stretch - 600 * (1 - fall ** 2);
  const at = (across, down) => ({
    x: x + (across * RADIUS) / stretch,
    y: y + down * RADIUS * stretch,
  });
  return [
    lineAlong((share) =>
      at(Math.cos(share * 6.5 - 2), Math.sin(share * 6.5 - 2)),
    ),
    lineAlong(
      (share) => at(1.9 * share - 0.95, 0.3 * Math.sin(share * Math.PI)),
      {baseWidth: 5},
    ),
  ];
}

export default function bouncingBall() {
  let scene = makeScene({name: 'Bouncing ball'});
  const edit = (makePatch, ...values) => {
    scene = applyPatch(scene, makePatch(scene, ...values));
  };
  const [ball] = Object.values(scene.levels);
  const ground = makeLevel({projectId: scene.project.id, name: 'BG', order: 0});
  edit(() => ({
    levels: byId([ground, {...ball, order: 1}]),
    columns: {[ground.id]: []},
  }));

  const floor = lineAlong((share) => ({x: 80 + 1760 * share, y: FLOOR + 8}), {
    color: '#247ba0',
  });
  edit(addStroke, {levelId: ground.id, frame: 1}, floor);
  edit(setHold, {levelId: ground.id, frame: 1}, 2 * DRAWINGS);

  for (let index = 0; index < DRAWINGS; index++) {
    const cell = {levelId: ball.id, frame: 1 + 2 * index};
    ballAt(index).forEach((stroke) => edit(addStroke, cell, stroke));
    edit(setHold, cell, 2);
    if (index % (DRAWINGS_PER_BOUNCE / 2) === 0) edit(toggleKey, cell);
  }
  return scene;
}
