import {Platform, Pressable} from 'react-native';

import Label from './Label';
import {colors, RADIUS, row, TARGET} from './theme';

const tones = {
  plain: {ink: colors.text},
  primary: {ink: colors.onDark, ground: colors.accent, face: 'strong'},
  lit: {ink: colors.accentText, ground: colors.accentWash},
  danger: {ink: colors.onDark, ground: colors.danger, face: 'strong'},
};

// React Native has no pressed state, and the web allows no selected button.
const ON_STATE = Platform.select({
  web: 'aria-pressed',
  default: 'aria-selected',
});

const styles = {
  button: {
    ...row,
    justifyContent: 'center',
    gap: 8,
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: RADIUS,
  },
  worded: {paddingHorizontal: 14},
  words: {flexShrink: 1},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
};

// Shows its label, unless an icon or children stand for it; `text` shows words beside those.
export default function Button({
  label,
  icon: Icon,
  children,
  text = Icon || children ? null : label,
  isOn,
  tone = isOn ? 'lit' : 'plain',
  disabled,
  onPress,
  onLongPress,
  style,
  ...props
}) {
  const {ink, ground, face} = tones[tone];

  // Shift+Enter is the keyboard's long press. Apple keyboards have no menu key.
  function handlePress(event) {
    if (onLongPress && event?.shiftKey) onLongPress(event);
    else onPress(event);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...{[ON_STATE]: isOn}}
      title={text === label ? undefined : label}
      disabled={disabled}
      onPress={handlePress}
      onLongPress={onLongPress}
      onContextMenu={onLongPress}
      style={({pressed}) => [
        styles.button,
        (text || children) && styles.worded,
        style,
        ground && {backgroundColor: ground},
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}>
      {Icon && <Icon size={22} strokeWidth={1.75} color={ink} aria-hidden />}
      {text && (
        <Label as={face} color={ink} numberOfLines={1} style={styles.words}>
          {text}
        </Label>
      )}
      {children}
    </Pressable>
  );
}
