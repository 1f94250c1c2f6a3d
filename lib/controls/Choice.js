import {Pressable, View} from 'react-native';

import Label from './Label';
import {colors, RADIUS, row, TARGET} from './theme';

const styles = {
  group: {...row, flexWrap: 'wrap'},
  target: {minWidth: TARGET, minHeight: TARGET, paddingVertical: 4},
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 11,
    borderRadius: RADIUS,
  },
  chosen: {backgroundColor: colors.text},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
};

// An option is {value, label, disabled}; the label defaults to the value.
export default function Choice({
  label,
  options,
  value: chosen,
  onChange,
  style,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map(({value, label: name = String(value), disabled}) => (
        <Pressable
          key={value}
          role="radio"
          aria-label={name}
          aria-checked={value === chosen}
          disabled={disabled}
          onPress={() => onChange(value)}
          style={({pressed}) => [
            styles.target,
            pressed && styles.pressed,
            disabled && styles.disabled,
          ]}>
          <View style={[styles.chip, value === chosen && styles.chosen]}>
            <Label color={value === chosen ? colors.onDark : colors.text}>
              {name}
            </Label>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
