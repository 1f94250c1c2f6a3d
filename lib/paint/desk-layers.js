import {celOf, celsOnFrame} from './cels';

const GHOST_TINTS = {
  redGreen: {before: '#e02d2d', after: '#0c9b48'},
  orangeBlue: {before: '#e66100', after: '#1a6fdf'},
};

const STRENGTH_BY_DEPTH = [1, 0.6, 0.35];

const getGhostCels = ({scene, ghosts, settings}) =>
  ghosts
    .map(({drawing, side, depth}) => ({
      ...celOf(scene, drawing),
      tint: GHOST_TINTS[settings.onionColors][side],
      opacity: settings.onionOpacity * STRENGTH_BY_DEPTH[depth],
    }))
    .reverse();

// Returns four layers for any level count: below, ghosts, active level, above.
export default function getDeskLayers(
  desk,
  passingFrame,
  {wetInk, dirtyAreas},
) {
  const {scene, cell} = desk;
  const {order, opacity, visible} = scene.levels[cell.levelId];
  const cels = celsOnFrame(scene, passingFrame ?? cell.frame);
  const getOrder = ({drawing}) => scene.levels[drawing.levelId].order;
  const activeCels = cels.filter((cel) => getOrder(cel) === order);
  return [
    {cels: cels.filter((cel) => getOrder(cel) < order)},
    {cels: visible ? getGhostCels(desk) : []},
    // Opacity is on the layer, not the cel, so that it also applies to `wetInk`.
    {
      cels: activeCels.map((cel) => ({...cel, opacity: 1})),
      opacity,
      wetInk,
      dirtyAreas,
    },
    {cels: cels.filter((cel) => getOrder(cel) > order)},
  ];
}
