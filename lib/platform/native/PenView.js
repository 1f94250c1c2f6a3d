import {requireNativeComponent, StyleSheet} from 'react-native';

const NativePenView = requireNativeComponent('PenView');

export default function PenView({label, onPen}) {
  return (
    <NativePenView
      accessible
      accessibilityRole="image"
      accessibilityLabel={label}
      onPen={({nativeEvent}) => onPen(nativeEvent)}
      style={StyleSheet.absoluteFill}
    />
  );
}
