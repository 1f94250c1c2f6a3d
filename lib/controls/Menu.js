import {Pressable, View} from 'react-native';

import Label from './Label';
import Popover from './Popover';
import {colors, row, TARGET} from './theme';

const styles = {
  menu: {paddingVertical: 4},
  item: {...row, gap: 12, minHeight: TARGET, paddingHorizontal: 16},
  touched: {backgroundColor: colors.accentWash},
  disabled: {opacity: 0.35},
};

// An item is {label, icon, onPress, isDangerous, disabled}; a falsy one is left out.
export default function Menu({label, anchor, items, onClose, children}) {
  return (
    <Popover
      label={label}
      anchor={anchor}
      width={240}
      onClose={onClose}
      style={styles.menu}>
      <View role="menu" aria-label={label}>
        {items.filter(Boolean).map(({icon: Icon, ...item}) => {
          const ink = item.isDangerous ? colors.danger : colors.text;
          return (
            <Pressable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              disabled={item.disabled}
              onPress={() => {
                onClose();
                item.onPress();
              }}
              style={({pressed, hovered}) => [
                styles.item,
                (pressed || hovered) && styles.touched,
                item.disabled && styles.disabled,
              ]}>
              <Icon size={20} strokeWidth={1.75} color={ink} aria-hidden />
              <Label color={ink}>{item.label}</Label>
            </Pressable>
          );
        })}
      </View>
      {children}
    </Popover>
  );
}
