import {useEffect, useRef} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Modal,
  Platform,
  View,
} from 'react-native';

import {cover} from './theme';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const styles = {content: {flex: 1}};

function OverlayContent({style, children}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.content, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

// Covers the window from any depth of the tree, traps the focus, and closes on
// Escape or Back. On iOS only one may open or close at a time.
export function WindowOverlay({label, onClose, style, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <OverlayContent style={style}>{children}</OverlayContent>
    </Modal>
  );
}

// Covers its parent view, and takes VoiceOver's focus from its siblings.
function InlineOverlay({style, children}) {
  const viewRef = useRef(null);

  useEffect(() => {
    AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }, []);

  return (
    <View ref={viewRef} accessibilityViewIsModal style={cover}>
      <OverlayContent style={style}>{children}</OverlayContent>
    </View>
  );
}

// For content that opens or closes without a tap, follows a menu, or stays open
// under a system picker. Render it last in a screen's root view.
//
// An iOS Modal is a view controller. UIKit ignores a presentation or dismissal
// that overlaps another, which leaves an invisible layer that blocks all touches.
export const ScreenOverlay = Platform.select({
  ios: InlineOverlay,
  default: WindowOverlay,
});
