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

// An item is {label, icon, onPress, isDangerous, disabled}; falsy items are
// skipped. onSelect is called before the pressed item's onPress.
export function MenuItems({label, items, onSelect}) {
  return (
    <View role="menu" aria-label={label}>
      {items.filter(Boolean).map(({icon: Icon, ...item}) => {
        const color = item.isDangerous ? colors.danger : colors.text;
        return (
          <Pressable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            disabled={item.disabled}
            onPress={() => {
              onSelect?.();
              item.onPress();
            }}
            style={({pressed, hovered}) => [
              styles.item,
              (pressed || hovered) && styles.touched,
              item.disabled && styles.disabled,
            ]}>
            <Icon size={20} strokeWidth={1.75} color={color} aria-hidden />
            <Label color={color}>{item.label}</Label>
          </Pressable>
        );
      })}
    </View>
  );
}

export default function Menu({label, anchor, items, onClose}) {
  // Deferred until the menu has restored the focus to its button, so that a dialog
  // opened by an item restores it there too.
  const deferredItems = items.map((item) => ({
    ...item,
    onPress: () => setTimeout(item.onPress),
  }));
  return (
    <Popover
      label={label}
      anchor={anchor}
      width={240}
      onClose={onClose}
      style={styles.menu}>
      <MenuItems label={label} items={deferredItems} onSelect={onClose} />
    </Popover>
  );
}
