import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';

import {Button, Label, Rule, Tray} from '../../controls';
import {colors, row} from '../../controls/theme';
import {drawingIn, labelOf} from '../../scene/queries';
import {useEditor, useEditorState} from '../session';

const styles = {
  counter: {...row, gap: 8, paddingLeft: 10, paddingRight: 14},
  stacked: {
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    paddingRight: 10,
  },
  // Of one width, so that nothing shifts as drawings pass.
  drawing: {width: 46},
};

export default function Transport({isCompact, onSceneSettings}) {
  const {play, stop} = useEditor();
  const [isPlaying, count, label, fps] = useEditorState((state) => {
    const {scene, cell, passingFrame} = state;
    const frame = passingFrame ?? cell.frame;
    const drawing = drawingIn(scene, {...cell, frame});
    const total = String(scene.project.frameCount);
    return [
      state.isPlaying,
      `${String(frame).padStart(total.length, '\u00a0')} / ${total}`,
      drawing ? labelOf(scene, drawing) : scene.levels[cell.levelId].name,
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
          style={styles.stacked}>
          <Label as="number">{count}</Label>
          <View style={row}>
            <Label as="smallNumber" numberOfLines={1} style={styles.drawing}>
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
              style={styles.drawing}>
              {label}
            </Label>
            <Label as="smallNumber">{fps}</Label>
          </View>
        </>
      )}
    </Tray>
  );
}
