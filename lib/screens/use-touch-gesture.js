import {Platform} from 'react-native';
import {
  GestureStateManager,
  useManualGesture,
} from 'react-native-gesture-handler';

// UIKit resets a recognizer only after it ends or fails. Until then the
// recognizer ignores fingers if its first touch was a Pencil, and vice versa.
const resetRecognizer = Platform.select({ios: GestureStateManager.fail});

// Returns a gesture that passes the changed touches to each callback. It never
// activates, because an active gesture cancels the pen view's touches.
export default function useTouchGesture({onDown, onMove, onUp, onCancel}) {
  return useManualGesture({
    onTouchesDown: ({changedTouches}) => onDown(changedTouches),
    onTouchesMove: ({changedTouches}) => onMove(changedTouches),
    onTouchesUp({changedTouches, numberOfTouches, handlerTag}) {
      if (numberOfTouches === 0) resetRecognizer?.(handlerTag);
      onUp(changedTouches);
    },
    onTouchesCancel({handlerTag}) {
      resetRecognizer?.(handlerTag);
      onCancel();
    },
  });
}
