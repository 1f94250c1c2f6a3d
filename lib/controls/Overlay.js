import {KeyboardAvoidingView, Modal} from 'react-native';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const styles = {room: {flex: 1}};

// A layer over the whole app that holds the focus, closes on Escape or Back,
// and keeps its content above the keyboard.
export default function Overlay({label, onClose, style, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.room, style]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
