import {exposureIn} from '../scene/queries';
import {celOf, celsOnFrame} from './cels';

const GHOST_TINTS = {
  redGreen: {before: '#e02d2d', after: '#0c9b48'},
  orangeBlue: {before: '#e66100', after: '#1a6fdf'},
};

const STRENGTH_BY_DEPTH = [1, 0.6, 0.35];
const MIN_BACKGROUND_HOLD_LENGTH = 8;

const getGhostCels = ({scene, ghosts, settings}) =>
  ghosts
    .map(({drawing, side, depth}) => ({
      ...celOf(scene, drawing),
      tint: GHOST_TINTS[settings.onionColors][side],
      opacity: settings.onionOpacity * STRENGTH_BY_DEPTH[depth],
    }))
    .reverse();

// The long holds at the bottom of `cels` get their own layer, so that playback does not repaint them.
function splitOffBackground(scene, frame, cels) {
  const firstMovingIndex = cels.findIndex(
    ({drawing: {levelId}}) =>
      exposureIn(scene, {levelId, frame}).length < MIN_BACKGROUND_HOLD_LENGTH,
  );
  const splitIndex = firstMovingIndex === -1 ? cels.length : firstMovingIndex;
  return [{cels: cels.slice(0, splitIndex)}, {cels: cels.slice(splitIndex)}];
}

// Returns five layers for any level count: background, below, ghosts, active level, above.
export default function getDeskLayers(
  desk,
  passingFrame,
  {wetInk, dirtyAreas},
) {
  const {scene, cell} = desk;
  const {order, opacity, visible} = scene.levels[cell.levelId];
  const frame = passingFrame ?? cell.frame;
  const cels = celsOnFrame(scene, frame);
  const getOrder = ({drawing}) => scene.levels[drawing.levelId].order;
  const lowerCels = cels.filter((cel) => getOrder(cel) < order);
  const activeCels = cels.filter((cel) => getOrder(cel) === order);
  return [
    ...splitOffBackground(scene, frame, lowerCels),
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
