import {View} from 'react-native';

import {colors, RADIUS} from './theme';

const styles = {
  bar: {
    height: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.rule,
    overflow: 'hidden',
  },
  done: {flex: 1, backgroundColor: colors.accent},
};

export default function ProgressBar({label, progress}) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}
