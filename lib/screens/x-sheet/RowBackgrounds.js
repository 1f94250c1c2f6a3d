import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../controls/theme';
import {useEditorState} from '../session';
import {getRangeBox, GUTTER_WIDTH, listFrames, ROW_HEIGHT} from './layout';
import Playhead from './Playhead';
import {useSheetState} from './sheet-context';

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colors.paper,
  },
  frameLine: {
    height: 1,
    marginTop: ROW_HEIGHT - 1,
    backgroundColor: colors.well,
  },
  beatLine: {backgroundColor: colors.edge, opacity: 0.5},
  secondLine: {backgroundColor: colors.text},
  gutterLine: {
    position: 'absolute',
    left: GUTTER_WIDTH - 1,
    width: 1,
    height: '100%',
    backgroundColor: colors.rule,
  },
  markedRange: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.caution,
  },
  loop: {position: 'absolute', width: 4, backgroundColor: colors.accent},
});

// The line under a row: darkest at each second, and darker at each beat.
const RowLine = memo(({frame, fps}) => {
  const beatLength = fps % 6 === 0 ? 6 : 5;
  const isSecond = frame % fps === 0;
  const isBeat = !isSecond && frame % beatLength === 0;
  return (
    <View
      style={[
        styles.frameLine,
        isBeat && styles.beatLine,
        isSecond && styles.secondLine,
      ]}
    />
  );
});

// Everything drawn across the rows, under the frame numbers and the cells.
export default function RowBackgrounds({mountedRange}) {
  const [fps, loop] = useEditorState((state) => [
    state.scene.project.fps,
    state.loop,
  ]);
  const markedRange = useSheetState((state) => state.markedRange);
  const markedBox = markedRange && getRangeBox(markedRange, mountedRange);
  const loopBox = loop && getRangeBox(loop, mountedRange);
  return (
    <View style={styles.container}>
      <Playhead mountedRange={mountedRange} />
      {markedBox && (
        <View testID="marked-range" style={[styles.markedRange, markedBox]} />
      )}
      <View style={styles.gutterLine} />
      {listFrames(mountedRange).map((frame) => (
        <RowLine key={frame} frame={frame} fps={fps} />
      ))}
      {loopBox && <View style={[styles.loop, loopBox]} />}
    </View>
  );
}
