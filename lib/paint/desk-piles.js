import {celOf, celsOnFrame} from './cels';

export const GHOST_TINTS = {
  redGreen: {before: '#e02d2d', after: '#0c9b48'},
  orangeBlue: {before: '#e66100', after: '#1a6fdf'},
};

const STRENGTH_BY_DEPTH = [1, 0.6, 0.35];

const ghostCelsOf = ({scene, ghosts, settings}) =>
  ghosts
    .map(({drawing, side, depth}) => ({
      ...celOf(scene, drawing),
      tint: GHOST_TINTS[settings.onionColors][side],
      opacity: settings.onionOpacity * STRENGTH_BY_DEPTH[depth],
    }))
    .reverse();

// The desk piled by role, never by level: two hundred levels take no more plates than two.
export function pilesOnDesk(desk, {passingFrame, wetInk}) {
  const {scene, cell} = desk;
  const level = scene.levels[cell.levelId];
  const cels = celsOnFrame(scene, passingFrame ?? cell.frame);
  const lying = (side) =>
    cels.filter(
      ({drawing}) =>
        Math.sign(scene.levels[drawing.levelId].order - level.order) === side,
    );
  return [
    {cels: lying(-1)},
    {cels: passingFrame === null && level.visible ? ghostCelsOf(desk) : []},
    // The pile is faded and not the cel, so that wet ink fades with the rest.
    {
      cels: lying(0).map((cel) => ({...cel, opacity: 1})),
      opacity: level.opacity,
      wetInk,
    },
    {cels: lying(1)},
  ];
}
