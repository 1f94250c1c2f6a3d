import PlatformSlider from '@react-native-community/slider';
import {Platform} from 'react-native';

import {colors, TARGET} from './theme';

const styles = {track: {height: TARGET, flexGrow: 0}};

// The native slider is not a View, so it does not translate ARIA props.
const LABEL_PROP = Platform.select({
  web: 'aria-label',
  default: 'accessibilityLabel',
});

const STEPS_BY_KEY = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
};

// The platform's slider over whole numbers, with the keys that it lacks on the
// web. `onChange` follows the thumb; `onSettle` is told where it was let go.
export default function Track({
  label,
  value,
  range: {min, max},
  onChange,
  onSettle,
  ...props
}) {
  function onKeyDown(event) {
    const steps = STEPS_BY_KEY[event.key];
    if (!steps) return;
    event.preventDefault();
    const next = Math.min(Math.max(value + steps, min), max);
    onChange(next);
    onSettle?.(next);
  }

  return (
    <PlatformSlider
      {...{[LABEL_PROP]: label}}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      tabIndex={0}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      onValueChange={(next) => next !== value && onChange(next)}
      onSlidingComplete={onSettle}
      onKeyDown={onKeyDown}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.rule}
      thumbTintColor={colors.accent}
      style={styles.track}
      {...props}
    />
  );
}
