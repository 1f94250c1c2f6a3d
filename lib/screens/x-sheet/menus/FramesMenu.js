import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import BetweenHorizontalStart from 'lucide-react-native/icons/between-horizontal-start';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOff from 'lucide-react-native/icons/repeat-off';
import Trash from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import {Label, MenuItems, Popover} from '../../../controls';
import {
  deleteFrames,
  getRangeLength,
  insertFrames,
} from '../../../scene/frame-edits';
import {useEditor, useEditorState} from '../../session';
import {countOf} from '../../words';
import {useSheet, useSheetState} from '../sheet-context';
import menuStyles from './menu-styles';
import PopoverHeading from './PopoverHeading';
import RangeFields from './RangeFields';
import RangeTiming from './RangeTiming';

const styles = {header: {...menuStyles.section, paddingTop: 8}};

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

  const items = [
    {
      label: range ? `Go to frame ${range.from}` : 'Go to frame',
      icon: ArrowRightToLine,
      disabled: !range,
      onPress() {
        editor.goTo({frame: range.from});
        rows.pageToItem(range.from - 1);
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
      onPress: () =>
        commitEdit('insert frames', (scene) => insertFrames(scene, range)),
    },
    {
      label: `Delete ${lengthText}`,
      icon: Trash,
      isDangerous: true,
      disabled: !range,
      onPress: () =>
        commitEdit('delete frames', (scene) => deleteFrames(scene, range)),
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
        <PopoverHeading autoFocus={false}>Frames</PopoverHeading>
        <Label as="caption">Hold and drag the frame numbers, or type:</Label>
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
