import {Pressable} from 'react-native';

import {useSheet} from './sheet-context';

// A press selects the cell. A second press, a long press or a right click opens
// its menu. It is not a tab stop: keyboard focus stays on the grid.
export default function CellPressable({levelId, frame, ...props}) {
  const {pressCell, openCellMenu} = useSheet();
  const cell = {levelId, frame};

  function onContextMenu(event) {
    event.preventDefault();
    event.stopPropagation();
    openCellMenu(cell);
  }

  return (
    <Pressable
      tabIndex={null}
      delayPressIn={0}
      onPress={() => pressCell(cell)}
      onLongPress={() => openCellMenu(cell)}
      onContextMenu={onContextMenu}
      {...props}
    />
  );
}
