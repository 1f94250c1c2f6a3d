import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated} from 'react-native';

import {FADE_MS} from './theme';

// Fades its content in, unless the system asks for less motion.
export default function Appear({style, ...props}) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(opacity, {
        toValue: 1,
        duration: isReduced ? 0 : FADE_MS,
        useNativeDriver: false,
      }).start(),
    );
    return () => opacity.stopAnimation();
  }, [opacity]);

  return <Animated.View style={[style, {opacity}]} {...props} />;
}
