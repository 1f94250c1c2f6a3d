import {useEffect} from 'react';
import {View} from 'react-native';

import {colors} from '../../controls/theme';
import {useEditorState} from '../session';
import {getRangeBox, ROW_HEIGHT} from './layout';
import {useScrollAxis, useSheet} from './sheet-context';

const SCROLL_PADDING = 2 * ROW_HEIGHT;

const styles = {
  playhead: {
    position: 'absolute',
    width: '100%',
    opacity: 0.7,
    backgroundColor: colors.accentWash,
  },
};

// Highlights the frame on the paper and keeps it in view. It is the only part
// of the sheet that renders on a playback tick.
export default function Playhead({mountedRange}) {
  const {rows, isDragging} = useSheet();
  const {size} = useScrollAxis(rows);
  const [frame, isPlaying] = useEditorState((state) => [
    state.passingFrame ?? state.cell.frame,
    state.isPlaying,
  ]);

  useEffect(() => {
    if (isDragging()) return;
    if (isPlaying) rows.pageToItem(frame - 1);
    else rows.scrollIntoView(frame - 1, SCROLL_PADDING);
  }, [rows, isDragging, frame, isPlaying, size]);

  const box = getRangeBox({from: frame, to: frame}, mountedRange);
  return box && <View style={[styles.playhead, box]} />;
}
