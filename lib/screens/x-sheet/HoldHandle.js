import {Platform, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {colors, cover, RADIUS} from '../../controls/theme';
import {resizeHold} from '../../scene/retiming';
import {useEditor} from '../session';
import CellPressable from './CellPressable';
import {COLUMN_WIDTH, getRowTop, ROW_HEIGHT} from './layout';
import {useSheet, useSheetState} from './sheet-context';
import useRowDrag from './use-row-drag';

// Leaves the centre of both adjacent cells uncovered.
const HEIGHT = ROW_HEIGHT - 4;

const styles = {
  handle: {position: 'absolute', width: COLUMN_WIDTH, height: HEIGHT},
  half: {flex: 1, ...Platform.select({web: {cursor: 'ns-resize'}})},
  overlay: {
    ...cover,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  grip: {
    width: 32,
    height: 7,
    borderRadius: RADIUS,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.paper}`,
  },
  activeGrip: {backgroundColor: colors.text},
};

// Straddles the bottom edge of the selected exposure, which covers `range`.
// Presses go to the two cells underneath.
export default function HoldHandle({levelId, range, left, firstMountedFrame}) {
  const editor = useEditor();
  const {previewEdit} = useSheet();
  const isRetiming = useSheetState(({preview}) => preview !== null);
  const top = getRowTop(range.to + 1) - HEIGHT / 2;
  const createEdit = (frameOffset) => (scene, cell) =>
    resizeHold(scene, cell, frameOffset);
  const gesture = useRowDrag({
    top,
    onChange: ({frameOffset}) => previewEdit(createEdit(frameOffset)),
    onCommit: ({frameOffset}) => editor.edit('hold', createEdit(frameOffset)),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        title="Drag to change the hold"
        style={[
          styles.handle,
          {left, top: top - getRowTop(firstMountedFrame)},
        ]}>
        <CellPressable levelId={levelId} frame={range.to} style={styles.half} />
        <CellPressable
          levelId={levelId}
          frame={range.to + 1}
          style={styles.half}
        />
        <View style={styles.overlay}>
          <View style={[styles.grip, isRetiming && styles.activeGrip]} />
        </View>
      </View>
    </GestureDetector>
  );
}
