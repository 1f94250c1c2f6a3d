import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOff from 'lucide-react-native/icons/repeat-off';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import {View} from 'react-native';

import {Button, Label, MenuItems, Popover} from '../../../controls';
import {TARGET} from '../../../controls/theme';
import {
  deleteFrames,
  getRangeLength,
  insertFrames,
} from '../../../scene/frame-edits';
import {useEditor, useEditorState} from '../../session';
import {countOf} from '../../words';
import {useSheet, useSheetState} from '../sheet-context';
import menuStyles from './menu-styles';
import RangeFields from './RangeFields';
import RangeTiming from './RangeTiming';

const styles = {
  header: {...menuStyles.section, paddingTop: 8},
  title: {marginRight: TARGET - menuStyles.section.paddingHorizontal},
  // First in focus order, so that opening the menu focuses no text field.
  close: {position: 'absolute', top: 0, right: 0},
};

// Commands for the marked range, which is null while a typed frame is invalid.
export default function FramesMenu({anchor, onClose}) {
  const editor = useEditor();
  const {rows, markRange} = useSheet();
  const range = useSheetState(({markedRange}) => markedRange);
  const [frameCount, levelId, loop] = useEditorState((state) => [
    state.scene.project.frameCount,
    state.cell.levelId,
    state.loop,
  ]);
  const lengthText = range ? countOf(getRangeLength(range), 'frame') : 'frames';
  const isRangeLooped =
    loop && loop.from === range?.from && loop.to === range.to;

  function commitEdit(kind, makePatch) {
    onClose();
    editor.edit(kind, makePatch, {levelId, frame: range.from});
  }

  function editUnlockedLevels(kind, makePatch) {
    const {levels} = editor.store.getState().scene;
    if (Object.values(levels).some(({locked}) => locked)) {
      editor.say('Locked levels keep their timing.');
    }
    commitEdit(kind, (scene) => makePatch(scene, range));
  }

  const items = [
    {
      label: range ? `Go to frame ${range.from}` : 'Go to frame',
      icon: ArrowRightToLine,
      disabled: !range,
      onPress() {
        editor.goTo({frame: range.from});
        rows.scrollIntoView(range.from - 1);
      },
    },
    !isRangeLooped && {
      label: `Loop ${lengthText}`,
      icon: Repeat,
      disabled: !range || range.from === range.to,
      onPress: () => editor.setLoop(range),
    },
    loop && {
      label: 'Stop looping',
      icon: RepeatOff,
      onPress: () => editor.setLoop(null),
    },
    {
      label: `Insert ${lengthText}`,
      icon: BetweenHorizontalStart,
      disabled: !range,
      onPress: () => editUnlockedLevels('insert frames', insertFrames),
    },
    {
      label: `Delete ${lengthText}`,
      icon: Trash,
      isDangerous: true,
      disabled: !range,
      onPress: () => editUnlockedLevels('delete frames', deleteFrames),
    },
  ];

  return (
    <Popover
      label="Frames"
      anchor={anchor}
      width={320}
      onClose={onClose}
      style={menuStyles.popover}>
      <View style={styles.header}>
        <Button label="Close" icon={X} onPress={onClose} style={styles.close} />
        <Label as="strong" role="heading" aria-level={2} style={styles.title}>
          Frames
        </Label>
        <Label as="caption" style={styles.title}>
          Hold and drag frame numbers, or type:
        </Label>
        <RangeFields
          initialRange={range}
          frameCount={frameCount}
          onChange={markRange}
        />
      </View>
      <MenuItems label="Frames" items={items} onSelect={onClose} />
      <View style={menuStyles.separator} />
      <View style={menuStyles.section}>
        <RangeTiming
          range={range}
          frameCount={frameCount}
          onEdit={commitEdit}
        />
      </View>
    </Popover>
  );
}
