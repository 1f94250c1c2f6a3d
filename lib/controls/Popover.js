import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Appear from './Appear';
import {WindowOverlay} from './Overlay';
import PassThrough from './PassThrough';
import {cover, floating, INSET} from './theme';

const styles = {
  room: {flex: 1},
  // The gap to the anchor gives way before the card does.
  gap: {flexShrink: 1e4, pointerEvents: 'none'},
  card: {...floating, flexShrink: 1},
  content: {padding: 16, paddingVertical: 12},
};

// A card beside its `anchor`, {x, y, width, height} in the window, on the side with more room.
export default function Popover({
  label,
  anchor,
  width = 300,
  onClose,
  style,
  children,
}) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const least = insets.left + INSET;
  const cardWidth = Math.min(
    width,
    window.width - least - insets.right - INSET,
  );
  const most = window.width - insets.right - INSET - cardWidth;
  const wanted =
    anchor.x < window.width / 2
      ? anchor.x
      : anchor.x + anchor.width - cardWidth;
  const isBelow = anchor.y < window.height / 2;
  const gap = isBelow
    ? anchor.y + anchor.height - insets.top
    : window.height - anchor.y - insets.bottom;
  const room = {
    flexDirection: isBelow ? 'column' : 'column-reverse',
    width: cardWidth,
    marginLeft: Math.max(Math.min(wanted, most), least),
    marginTop: insets.top + INSET,
    marginBottom: insets.bottom + INSET,
  };

  return (
    <WindowOverlay label={label} onClose={onClose}>
      <View
        style={cover}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <PassThrough style={[styles.room, room]}>
        <View style={[styles.gap, {height: gap}]} />
        <Appear style={styles.card} onAccessibilityEscape={onClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={style ?? styles.content}>
            {children}
          </ScrollView>
        </Appear>
      </PassThrough>
    </WindowOverlay>
  );
}
