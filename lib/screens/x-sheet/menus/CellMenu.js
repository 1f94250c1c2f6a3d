import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Circle from 'lucide-react-native/icons/circle';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Images from 'lucide-react-native/icons/images';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import {useState} from 'react';

import {MenuItems, Popover} from '../../../controls';
import {
  addDrawing,
  clearExposure,
  duplicateDrawing,
  exposeDrawing,
  isKeyCell,
  toggleKey,
} from '../../../scene/exposing';
import {getLevelDrawings} from '../../../scene/level-edits';
import {
  closeGap,
  extendHold,
  getExposureRange,
  holdToEnd,
  moveExposureStart,
} from '../../../scene/retiming';
import {useEditor, useEditorState} from '../../session';
import DrawingPicker, {PICKER_WIDTH} from './DrawingPicker';
import menuStyles from './menu-styles';

const MENU_WIDTH = 240;

export default function CellMenu({anchor, onClose}) {
  const editor = useEditor();
  const [scene, cell] = useEditorState((state) => [state.scene, state.cell]);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const range = getExposureRange(scene, cell);
  const isKey = isKeyCell(scene, cell);
  const drawings = getLevelDrawings(scene, cell.levelId);
  const hasNextExposure = scene.columns[cell.levelId].some(
    ({frame}) => frame > cell.frame && frame <= scene.project.frameCount,
  );

  function commitEdit(kind, makePatch) {
    onClose();
    editor.edit(kind, makePatch);
  }

  // A timing edit that would change nothing is disabled.
  const createTimingItem = (label, icon, makePatch) => ({
    label,
    icon,
    disabled: !makePatch(scene, cell),
    onPress: () => commitEdit('timing', makePatch),
  });

  const items = [
    range && {
      label: isKey ? 'Unmark key' : 'Mark key',
      icon: isKey ? CircleOff : Circle,
      onPress: () => commitEdit('key', toggleKey),
    },
    {
      label: 'New drawing',
      icon: FilePlus,
      onPress: () => commitEdit('new drawing', addDrawing),
    },
    range && {
      label: 'Duplicate drawing',
      icon: Copy,
      onPress: () => commitEdit('duplicate drawing', duplicateDrawing),
    },
    {
      label: 'Reuse drawing',
      icon: Images,
      disabled: drawings.length === 0,
      onPress: () => setPickerOpen(true),
    },
    {
      label: 'Extend hold',
      icon: ArrowDown,
      disabled: !(scene.columns[cell.levelId][0]?.frame <= cell.frame),
      onPress: () => commitEdit('hold', extendHold),
    },
    ...(range
      ? [
          createTimingItem(
            hasNextExposure ? 'Hold to next drawing' : 'Hold to end',
            ArrowDownToLine,
            holdToEnd,
          ),
          createTimingItem('Start a frame sooner', ChevronUp, (current) =>
            moveExposureStart(current, cell, range.from - 1),
          ),
          createTimingItem('Start a frame later', ChevronDown, (current) =>
            moveExposureStart(current, cell, range.from + 1),
          ),
        ]
      : [createTimingItem('Close gap', FoldVertical, closeGap)]),
    range && {
      label: range.from < cell.frame ? 'Clear from here' : 'Clear exposure',
      icon: SquareDashed,
      onPress: () => commitEdit('clear', clearExposure),
    },
  ];

  return (
    <Popover
      label={isPickerOpen ? 'Reuse drawing' : 'Cell options'}
      anchor={anchor}
      width={isPickerOpen ? PICKER_WIDTH : MENU_WIDTH}
      onClose={onClose}
      style={menuStyles.popover}>
      {isPickerOpen ? (
        <DrawingPicker
          drawings={drawings}
          onSelect={(drawingId) =>
            commitEdit('reuse drawing', (current) =>
              exposeDrawing(current, cell, drawingId),
            )
          }
        />
      ) : (
        <MenuItems label="Cell options" items={items} />
      )}
    </Popover>
  );
}
