import {useRef} from 'react';
import {Pressable} from 'react-native';

import {useEditor} from '../session';
import {useSheet} from './sheet-context';

const LONG_PRESS_MS = 450;

// A press selects the cell. A second press, a long press or a right click opens
// its menu. It is not a tab stop: keyboard focus stays on the grid.
//
// With hasPalmRejection a long press acts on release. A resting palm would
// otherwise open the menu, whose overlay then blocks the pen.
export default function CellPressable({levelId, frame, ...props}) {
  const {store} = useEditor();
  const {pressCell, openCellMenu, hasPalmRejection} = useSheet();
  const pressStartRef = useRef(null);
  const cell = {levelId, frame};

  function recordPressStart() {
    pressStartRef.current = {time: Date.now(), scene: store.getState().scene};
  }

  function finishPress() {
    // Null for a screen reader's press, which has no press-in event.
    const start = pressStartRef.current;
    pressStartRef.current = null;
    // The scene changed during the press, so the pen drew and this is its palm.
    if (start && start.scene !== store.getState().scene) return;
    if (start && Date.now() - start.time >= LONG_PRESS_MS) openCellMenu(cell);
    else pressCell(cell);
  }

  function onContextMenu(event) {
    event.preventDefault();
    event.stopPropagation();
    openCellMenu(cell);
  }

  const pressHandlers = hasPalmRejection
    ? {onPressIn: recordPressStart, onPress: finishPress}
    : {onPress: () => pressCell(cell), onLongPress: () => openCellMenu(cell)};

  return (
    <Pressable
      tabIndex={null}
      delayPressIn={0}
      delayLongPress={LONG_PRESS_MS}
      onContextMenu={onContextMenu}
      {...pressHandlers}
      {...props}
    />
  );
}
