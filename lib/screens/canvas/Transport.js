import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';

import {Button, Label, Rule, Tray} from '../../controls';
import {colors, row} from '../../controls/theme';
import {drawingIn, formatDrawingLabel} from '../../scene/queries';
import {useEditor, useEditorState} from '../session';

const styles = {
  counter: {...row, gap: 8, paddingLeft: 10, paddingRight: 14},
  // At most 100 wide, so that the top bar fits one row of a 360 pt screen.
  compactCounter: {
    flexDirection: 'column',
    gap: 0,
    minWidth: 98,
    paddingHorizontal: 0,
  },
  // Fixed widths prevent layout shifts during playback.
  drawingLabel: {width: 46, textAlign: 'center'},
  compactDrawingLabel: {width: 36},
};

export default function Transport({isCompact, onSceneSettings}) {
  const {play, stop} = useEditor();
  const [isPlaying, count, label, fps] = useEditorState((state) => {
    const {scene, cell, passingFrame} = state;
    const frame = passingFrame ?? cell.frame;
    const drawing = drawingIn(scene, {...cell, frame});
    const total = String(scene.project.frameCount);
    const separator = isCompact && total.length > 3 ? '/' : ' / ';
    return [
      state.isPlaying,
      [String(frame).padStart(total.length, '\u00a0'), total].join(separator),
      drawing
        ? formatDrawingLabel(scene, drawing)
        : scene.levels[cell.levelId].name,
      `${scene.project.fps} fps`,
    ];
  });
  return (
    <Tray>
      <Button
        label={isPlaying ? 'Stop' : 'Play'}
        icon={isPlaying ? Square : Play}
        onPress={isPlaying ? stop : play}
      />
      {isCompact ? (
        <Button
          label="Scene settings"
          onPress={onSceneSettings}
          accessibilityHint={`Frame ${count}, ${label}, ${fps}`}
          style={styles.compactCounter}>
          <Label as="number">{count}</Label>
          <View style={row}>
            <Label
              as="smallNumber"
              numberOfLines={1}
              style={styles.compactDrawingLabel}>
              {label}
            </Label>
            <Label as="smallNumber">{fps}</Label>
          </View>
        </Button>
      ) : (
        <>
          <Rule />
          <View style={styles.counter}>
            <Label as="number">{count}</Label>
            <Label
              as="number"
              color={colors.caption}
              numberOfLines={1}
              style={styles.drawingLabel}>
              {label}
            </Label>
            <Label as="smallNumber">{fps}</Label>
          </View>
        </>
      )}
    </Tray>
  );
}
