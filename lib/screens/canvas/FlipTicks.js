import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {colors, RADIUS, row, TARGET} from '../../controls/theme';
import {nearestStop, startFlip, stepDrawing} from '../../editor/flip';
import {clamp} from '../../ink/measure';
import {exposureAt} from '../../scene/column';
import {flipStops} from '../../scene/queries';
import {useEditor, useEditorState} from '../session';
import useTouchGesture from '../use-touch-gesture';

const NARROWEST_TICK = 16;
const TAP_SLOP = 6;
const LONGEST_TAP_MS = 300;
const ADJUSTMENTS = [{name: 'increment'}, {name: 'decrement'}];

const styles = {
  slot: {flex: 1},
  strip: {height: TARGET, paddingVertical: 6, cursor: 'pointer'},
  well: {
    ...row,
    flex: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.well,
    pointerEvents: 'none',
  },
  stop: {flex: 1, alignItems: 'center'},
  tick: {width: 2, height: 9, borderRadius: 1, backgroundColor: colors.edge},
  key: {width: 3, height: 18, backgroundColor: colors.text},
  shown: {width: 4, backgroundColor: colors.accent},
};

// Returns the exposures that fit in `width`, centred on `frame`.
function getVisibleStops(stops, frame, width) {
  const count = Math.min(Math.floor(width / NARROWEST_TICK), stops.length);
  const centredIndex = nearestStop(stops, frame) - (count >> 1);
  const firstIndex = clamp(centredIndex, 0, stops.length - count);
  return stops.slice(firstIndex, firstIndex + count);
}

const Tick = memo(({isKey, isShown}) => (
  <View style={styles.stop}>
    <View style={[styles.tick, isKey && styles.key, isShown && styles.shown]} />
  </View>
));

// Separate from the gesture, because it renders on every frame of playback.
function Ticks({flipThrough, width}) {
  const [scene, levelId, frame] = useEditorState((state) => [
    state.scene,
    state.cell.levelId,
    state.passingFrame ?? state.cell.frame,
  ]);
  const stops = useMemo(
    () => flipStops(scene, levelId, flipThrough),
    [scene, levelId, flipThrough],
  );
  const shownStop = exposureAt(stops, frame);
  return getVisibleStops(stops, frame, width).map((stop) => (
    <Tick key={stop.frame} isKey={stop.isKey} isShown={stop === shownStop} />
  ));
}

export default function FlipTicks({flipThrough}) {
  const editor = useEditor();
  const [frameCount, frame] = useEditorState(({scene, cell}) => [
    scene.project.frameCount,
    cell.frame,
  ]);
  const [width, setWidth] = useState(0);
  const press = useRef(null);

  function getStopAtX(x) {
    const {scene, cell, passingFrame} = editor.store.getState();
    const stops = flipStops(scene, cell.levelId, flipThrough);
    const visibleStops = getVisibleStops(
      stops,
      passingFrame ?? cell.frame,
      width,
    );
    return visibleStops[Math.floor((x / width) * visibleStops.length)];
  }

  function endFlip() {
    press.current?.flip.release();
    press.current = null;
  }

  useEffect(() => endFlip, []);

  const gesture = useTouchGesture({
    onDown([{x}]) {
      endFlip();
      press.current = {
        x,
        tick: getStopAtX(x),
        time: performance.now(),
        flip: startFlip(editor, flipThrough),
      };
    },
    onMove([{x}]) {
      if (!press.current) return;
      const distance = x - press.current.x;
      if (Math.abs(distance) > TAP_SLOP) press.current.tick = null;
      press.current.flip.dragTo(distance, Math.sign(x - clamp(x, 0, width)));
    },
    onUp() {
      const {tick, time} = press.current ?? {};
      endFlip();
      if (tick && performance.now() - time < LONGEST_TAP_MS)
        editor.goTo({frame: tick.frame});
    },
    onCancel: endFlip,
  });

  return (
    <View
      style={styles.slot}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label="Flip"
          aria-valuemin={1}
          aria-valuemax={frameCount}
          aria-valuenow={frame}
          aria-valuetext={`Frame ${frame}`}
          accessibilityActions={ADJUSTMENTS}
          onAccessibilityAction={({nativeEvent: {actionName}}) =>
            stepDrawing(
              editor,
              flipThrough,
              actionName === 'increment' ? 1 : -1,
            )
          }
          title="Press and drag to flip"
          style={styles.strip}>
          <View style={styles.well}>
            <Ticks flipThrough={flipThrough} width={width} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
