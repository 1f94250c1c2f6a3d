import {useEffect, useMemo, useRef, useState} from 'react';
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

export default function FlipTicks({flipThrough}) {
  const editor = useEditor();
  const [scene, levelId, frame] = useEditorState((state) => [
    state.scene,
    state.cell.levelId,
    state.passingFrame ?? state.cell.frame,
  ]);
  const stops = useMemo(
    () => flipStops(scene, levelId, flipThrough),
    [scene, levelId, flipThrough],
  );
  const [width, setWidth] = useState(0);
  const count = Math.min(Math.floor(width / NARROWEST_TICK), stops.length);
  const first = clamp(
    nearestStop(stops, frame) - (count >> 1),
    0,
    stops.length - count,
  );
  const ticks = stops.slice(first, first + count);
  const shown = exposureAt(stops, frame);
  const press = useRef(null);

  function release() {
    press.current?.flip.release();
    press.current = null;
  }

  useEffect(() => release, []);

  const gesture = useTouchGesture({
    onDown([{x}]) {
      release();
      const tick = ticks[Math.floor((x / width) * count)];
      press.current = {
        x,
        tick,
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
      release();
      if (tick && performance.now() - time < LONGEST_TAP_MS)
        editor.goTo({frame: tick.frame});
    },
    onCancel: release,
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
          aria-valuemax={scene.project.frameCount}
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
            {ticks.map((stop) => (
              <View key={stop.frame} style={styles.stop}>
                <View
                  style={[
                    styles.tick,
                    stop.isKey && styles.key,
                    stop === shown && styles.shown,
                  ]}
                />
              </View>
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
