import FilePlus from 'lucide-react-native/icons/file-plus';
import {View} from 'react-native';

import {Label} from '../../controls';
import {colors, RADIUS, row} from '../../controls/theme';
import {
  countFramesOf,
  drawingIn,
  formatDrawingLabel,
} from '../../scene/queries';
import {useEditorState, useSetting} from '../session';
import {countOf} from '../words';

const FIRST_HINT = 'Draw your first pose, then tap Next drawing';

const styles = {
  caption: {
    ...row,
    gap: 4,
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.desk,
    pointerEvents: 'none',
  },
};

function captionFor({scene, cell, passingFrame, isPlaying}, hasDrawn) {
  if (passingFrame !== null) return isPlaying ? null : `Frame ${passingFrame}`;
  const drawing = drawingIn(scene, cell);
  if (!drawing) return hasDrawn ? null : FIRST_HINT;
  const frames = countFramesOf(scene, drawing);
  return frames > 1
    ? `${formatDrawingLabel(scene, drawing)} appears on ${countOf(frames, 'frame')}`
    : null;
}

export default function Caption() {
  const hasDrawn = useSetting('hasDrawn').value;
  const caption = useEditorState((state) => captionFor(state, hasDrawn));
  return (
    caption && (
      <View style={styles.caption}>
        <Label as="caption">{caption}</Label>
        {caption === FIRST_HINT && (
          <FilePlus size={16} color={colors.caption} aria-hidden />
        )}
      </View>
    )
  );
}
