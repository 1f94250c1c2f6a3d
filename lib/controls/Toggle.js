import {Pressable, View} from 'react-native';

import LabelledRow from './LabelledRow';
import {colors, RADIUS} from './theme';

const styles = {
  slot: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS + 2,
    backgroundColor: colors.edge,
  },
  slotOn: {alignItems: 'flex-end', backgroundColor: colors.accent},
  knob: {
    width: 20,
    height: 20,
    borderRadius: RADIUS,
    backgroundColor: colors.paper,
  },
  pressed: {opacity: 0.6},
};

// The whole row is the target.
export default function Toggle({label, caption, value, onChange}) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({pressed}) => pressed && styles.pressed}>
      <LabelledRow label={label} caption={caption}>
        <View style={[styles.slot, value && styles.slotOn]}>
          <View style={styles.knob} />
        </View>
      </LabelledRow>
    </Pressable>
  );
}
