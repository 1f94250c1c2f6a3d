import {Text} from 'react-native';

import {type} from './theme';

// Past this, the system's larger text would no longer fit a control.
export const LARGEST_TEXT_SCALE = 1.4;

export default function Label({as = 'body', color, style, ...props}) {
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[type[as], color && {color}, style]}
      {...props}
    />
  );
}
