import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import {memo} from 'react';
import {View} from 'react-native';

import {Button, Label} from '../../controls';
import {colors, cover} from '../../controls/theme';
import {COLUMN_WIDTH} from './layout';
import {useSheet} from './sheet-context';

const ICON_PROPS = {size: 13, color: colors.caption, 'aria-hidden': true};

// Pressable measures its bounds without the natively driven scroll transform, so
// it would cancel a press on a scrolled header. The pan gesture cancels instead.
const PRESS_RETENTION = {top: 20, bottom: 20, left: 1e6, right: 1e6};

const styles = {
  header: {width: COLUMN_WIDTH, gap: 3, paddingHorizontal: 4, borderRadius: 0},
  name: {flexShrink: 1},
  divider: {...cover, left: COLUMN_WIDTH - 1, backgroundColor: colors.rule},
  underline: {
    ...cover,
    top: undefined,
    height: 3,
    backgroundColor: colors.accent,
  },
};

function LevelHeader({level, isActive}) {
  const {canAcceptInput, openMenu} = useSheet();
  const {id, name, locked, visible} = level;
  const inactiveColor = visible ? colors.text : colors.dimmedText;
  const states = [locked && 'locked', !visible && 'hidden'].filter(Boolean);
  const onPress = () => canAcceptInput() && openMenu('level', {levelId: id});

  return (
    <Button
      label={`Level ${name} options`}
      accessibilityHint={states.join(', ') || undefined}
      aria-haspopup="dialog"
      // Only the active level is a tab stop; the arrow keys change it.
      tabIndex={isActive ? 0 : -1}
      pressRetentionOffset={PRESS_RETENTION}
      onPress={onPress}
      style={styles.header}>
      <Label
        as="strong"
        color={isActive ? colors.accentText : inactiveColor}
        numberOfLines={1}
        style={styles.name}>
        {name}
      </Label>
      {locked && <Lock {...ICON_PROPS} />}
      {!visible && <EyeOff {...ICON_PROPS} />}
      <View style={styles.divider} />
      {isActive && <View style={styles.underline} />}
    </Button>
  );
}

export default memo(LevelHeader);
