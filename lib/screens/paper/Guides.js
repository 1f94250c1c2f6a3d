import {View} from 'react-native';
import Svg, {Circle, G, Line, Polygon, Polyline, Rect} from 'react-native-svg';
import {applyToPoint, applyToPoints} from 'transformation-matrix';
import {useStore} from 'zustand';

import {colors, cover} from '../../controls/theme';
import getDesk from '../../editor/desk';
import {scaleOf} from '../../ink/placement';
import {applyPatch} from '../../scene/patch';
import {getOffPegDrawings} from '../../scene/registration';
import getPegFrame from '../../tools/peg-frame';
import {useEditor, useEditorState, useSettings} from '../session';

const HANDLE = 12;

const styles = {
  guides: {...cover, pointerEvents: 'none'},
  ring: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.edge,
    pointerEvents: 'none',
  },
};

const useView = () => useStore(useEditor().disc.store, ({view}) => view);

const useDraft = (name) => useStore(useEditor().draft, (draft) => draft[name]);

const listOf = (points) => points.map(({x, y}) => `${x},${y}`).join(' ');

function EraserRing({ring}) {
  const view = useView();
  const {x, y} = applyToPoint(view, ring);
  const radius = ring.radius * scaleOf(view);
  const circle = {
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    transform: [{translateX: x - radius}, {translateY: y - radius}],
  };
  return <View style={[styles.ring, circle]} />;
}

function Handles({frame, view}) {
  const [top, knob] = applyToPoints(view, [frame.top, frame.turnHandle]);
  return (
    <G fill={colors.paper}>
      <Line x1={top.x} y1={top.y} x2={knob.x} y2={knob.y} />
      <Circle cx={knob.x} cy={knob.y} r={HANDLE * 0.6} />
      {Object.entries(applyToPoints(view, frame.corners)).map(
        ([corner, {x, y}]) => (
          <Rect
            key={corner}
            x={x - HANDLE / 2}
            y={y - HANDLE / 2}
            width={HANDLE}
            height={HANDLE}
          />
        ),
      )}
    </G>
  );
}

function PegOutlines({frames, heldFrame, lasso}) {
  const view = useView();
  return (
    <View aria-hidden style={styles.guides}>
      <Svg width="100%" height="100%">
        <G fill="none" stroke={colors.accent} strokeWidth={1.5}>
          <G strokeDasharray="7 5">
            {frames.map(({id, corners}) => (
              <Polygon key={id} points={listOf(applyToPoints(view, corners))} />
            ))}
            {lasso && <Polyline points={listOf(applyToPoints(view, lasso))} />}
          </G>
          {heldFrame && <Handles frame={heldFrame} view={view} />}
        </G>
      </Svg>
    </View>
  );
}

function PegGuides() {
  const settings = useSettings();
  const state = useStore(useEditor().store);
  const patch = useDraft('patch');
  const lasso = useDraft('lasso');
  const zoom = scaleOf(useView());
  const scene = applyPatch(state.scene, patch ?? {});
  const {loose, held} = getDesk({...state, scene}, settings);
  const frames = loose.flatMap((drawing) => {
    const frame = getPegFrame({scene, zoom}, drawing);
    return frame ? {...frame, id: drawing.id} : [];
  });
  const heldFrame =
    state.tool === 'peg' && frames.find(({id}) => id === held.id);
  return <PegOutlines frames={frames} heldFrame={heldFrame} lasso={lasso} />;
}

const hasOffPegOutlines = ({scene, cell, passingFrame}) =>
  passingFrame === null &&
  scene.levels[cell.levelId].visible &&
  getOffPegDrawings(scene).length > 0;

// The overlays on the paper: the eraser's circle, the lasso and the peg outlines.
export default function Guides() {
  const hasOutlines = useEditorState(hasOffPegOutlines);
  const lasso = useDraft('lasso');
  const ring = useDraft('ring');
  return (
    <>
      {(hasOutlines || lasso) && <PegGuides />}
      {ring && <EraserRing ring={ring} />}
    </>
  );
}
