import {Pressable} from 'react-native';

import {useSheet} from './sheet-context';
import usePalmSafePress from './use-palm-safe-press';

// A press selects the cell. A second press, a long press or a right click opens
// its menu. It is not a tab stop: keyboard focus stays on the grid.
export default function CellPressable({levelId, frame, ...props}) {
  const {pressCell, openCellMenu, hasPalmRejection} = useSheet();
  const onPress = () => pressCell({levelId, frame});
  const onLongPress = () => openCellMenu({levelId, frame});
  // A menu opened by a resting palm would block the pen with its overlay.
  const palmSafeHandlers = usePalmSafePress({onPress, onLongPress});
  const handlers = hasPalmRejection
    ? palmSafeHandlers
    : {onPress, onLongPress, onContextMenu: onLongPress};

  function onContextMenu(event) {
    event.preventDefault();
    event.stopPropagation();
    handlers.onContextMenu();
  }

  return (
    <Pressable
      tabIndex={null}
      delayPressIn={0}
      {...handlers}
      onContextMenu={onContextMenu}
      {...props}
    />
  );
}
