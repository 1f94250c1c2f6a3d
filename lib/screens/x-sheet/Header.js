import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import {View} from 'react-native';

import {Button} from '../../controls';
import {colors} from '../../controls/theme';
import {addLevel} from '../../scene/level-edits';
import {useEditor, useEditorState} from '../session';
import LevelHeaders from './LevelHeaders';
import {useSheet} from './sheet-context';

const LEVEL_WARNING_THRESHOLD = 200;

const styles = {
  header: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.edge,
  },
};

export default function Header({levels}) {
  const editor = useEditor();
  const {canAcceptInput, markRange, openMenu} = useSheet();
  const loop = useEditorState((state) => state.loop);

  function onFrameOptions() {
    if (!canAcceptInput()) return;
    const {frame} = editor.store.getState().cell;
    markRange(loop ?? {from: frame, to: frame});
    openMenu('frames');
  }

  function onAddLevel() {
    if (!canAcceptInput()) return;
    editor.edit('add level', addLevel);
    if (levels.length >= LEVEL_WARNING_THRESHOLD) {
      editor.say(
        `More than ${LEVEL_WARNING_THRESHOLD} levels may slow drawing and playback.`,
      );
    }
  }

  return (
    <View style={styles.header}>
      <Button
        label="Frame options"
        accessibilityHint={
          loop ? `Looping frames ${loop.from} to ${loop.to}` : undefined
        }
        aria-haspopup="dialog"
        icon={loop ? Repeat : EllipsisVertical}
        tone={loop ? 'lit' : 'plain'}
        onPress={onFrameOptions}
      />
      <LevelHeaders levels={levels} />
      <Button label="Add level" icon={Plus} onPress={onAddLevel} />
    </View>
  );
}
