import {useRef} from 'react';

import {useEditor} from '../session';

const LONG_PRESS_MS = 450;

// Returns Pressable handlers that call onLongPress on release, not during the
// press. A press during which the scene changed is a resting palm, and is ignored.
export default function usePalmSafePress({onPress, onLongPress}) {
  const {store} = useEditor();
  // start is {time, scene}. It is null for a screen reader's press.
  const press = useRef({
    start: null,
    isTouchDown: false,
    hasContextMenu: false,
  }).current;

  const isPalm = (start) => start && start.scene !== store.getState().scene;

  function finishPress() {
    const {start} = press;
    press.start = null;
    if (isPalm(start)) return;
    const duration = start ? Date.now() - start.time : 0;
    if (press.hasContextMenu || duration >= LONG_PRESS_MS) onLongPress();
    else onPress();
  }

  function resetTouch() {
    press.isTouchDown = false;
    press.hasContextMenu = false;
  }

  return {
    onPressIn() {
      press.start = {time: Date.now(), scene: store.getState().scene};
    },
    onPress: finishPress,

    // For a held touch, some browsers dispatch contextmenu and no click.
    onContextMenu() {
      if (press.isTouchDown) press.hasContextMenu = true;
      else onLongPress();
    },
    onTouchStart() {
      press.isTouchDown = true;
    },
    onTouchEnd(event) {
      if (press.hasContextMenu || isPalm(press.start)) {
        // Suppresses a browser's emulated mouse events, which would start a new press.
        if (event.cancelable) event.preventDefault();
        finishPress();
      }
      resetTouch();
    },
    onTouchCancel: resetTouch,
  };
}
