import {memo} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
} from 'react-native-gesture-handler';

import {type} from '../../controls/theme';
import {clamp} from '../../ink/measure';
import {useEditor} from '../session';
import {
  getFrameAtY,
  getRowTop,
  GUTTER_WIDTH,
  listFrames,
  MAX_FONT_SCALE,
  ROW_HEIGHT,
} from './layout';
import {useSheet} from './sheet-context';
import useRowDrag from './use-row-drag';

const LONG_PRESS_MS = 350;
const RANGE_ACTIVATION = {activateAfterLongPress: LONG_PRESS_MS};

// Pressable suppresses onPress after a long press only if it has a handler. A
// resting palm would otherwise change the frame when it lifts.
const ignoreLongPress = () => {};

const styles = StyleSheet.create({
  gutter: {width: GUTTER_WIDTH, alignSelf: 'flex-start'},
  // Rows unmount during auto-scroll, so none may be the gesture's target.
  rows: {pointerEvents: 'none'},
  row: {height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center'},
  number: {...type.smallNumber, fontSize: 12},
});

const FrameNumber = memo(({frame}) => (
  <View style={styles.row}>
    <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.number}>
      {frame}
    </Text>
  </View>
));

// The frame numbers. A tap goes to a frame, a drag scrubs, and a long press marks
// a range. Keyboards and screen readers use the Frame options button instead.
export default function Gutter({mountedRange, frameCount}) {
  const editor = useEditor();
  const {canAcceptInput, markRange, openMenu} = useSheet();
  const top = getRowTop(mountedRange.from);

  const clampFrame = (frame) => clamp(frame, 1, frameCount);

  const scrubGesture = useRowDrag({
    top,
    onChange: ({frame}) => editor.flipTo(clampFrame(frame)),
    onCancel: editor.stop,
    onCommit({frame}) {
      editor.goTo({frame});
      editor.stop();
    },
  });

  const rangeGesture = useRowDrag({
    top,
    activation: RANGE_ACTIVATION,
    onChange: ({startFrame, frame}) =>
      markRange({
        from: clampFrame(Math.min(startFrame, frame)),
        to: clampFrame(Math.max(startFrame, frame)),
      }),
    onCancel: () => markRange(null),
    onCommit: ({frame}) => openMenu('frames', {frame: clampFrame(frame)}),
  });

  const gesture = useCompetingGestures(scrubGesture, rangeGesture);

  // Native touch events have locationY; DOM mouse events have offsetY.
  const getEventFrame = ({nativeEvent}) =>
    clampFrame(
      getFrameAtY(top + (nativeEvent.locationY ?? nativeEvent.offsetY)),
    );

  function openFrameMenu(frame) {
    markRange({from: frame, to: frame});
    openMenu('frames', {frame});
  }

  function onPress(event) {
    if (!canAcceptInput()) return;
    const frame = getEventFrame(event);
    if (frame === editor.store.getState().cell.frame) openFrameMenu(frame);
    else editor.goTo({frame});
  }

  function onContextMenu(event) {
    if (canAcceptInput()) openFrameMenu(getEventFrame(event));
  }

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={null}
        title="Drag to scrub. Hold, then drag, to mark frames."
        delayPressIn={0}
        delayLongPress={LONG_PRESS_MS}
        onPress={onPress}
        onLongPress={ignoreLongPress}
        onContextMenu={onContextMenu}
        style={styles.gutter}>
        <View style={styles.rows}>
          {listFrames(mountedRange).map((frame) => (
            <FrameNumber key={frame} frame={frame} />
          ))}
        </View>
      </Pressable>
    </GestureDetector>
  );
}
