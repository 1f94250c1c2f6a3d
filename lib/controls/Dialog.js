import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Appear from './Appear';
import Button from './Button';
import Label from './Label';
import Overlay from './Overlay';
import {colors, floating, INSET, row} from './theme';

const styles = {
  scrim: {backgroundColor: colors.scrim},
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: INSET,
  },
  card: {...floating, width: '100%', maxWidth: 420, flexShrink: 1},
  content: {gap: 14, padding: 20, paddingBottom: 4},
  actions: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: INSET,
    padding: 20,
    paddingTop: 14,
  },
};

// `actions` are the props of the buttons that follow the closing one.
export default function Dialog({
  title,
  message,
  closeLabel = 'Cancel',
  onClose,
  actions = [],
  children,
}) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.scrim}>
      <View style={[styles.centre, {marginTop: top, marginBottom: bottom}]}>
        <Appear style={styles.card}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Label as="heading" role="heading" aria-level={2}>
              {title}
            </Label>
            {message && <Label>{message}</Label>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {onClose && <Button label={closeLabel} onPress={onClose} />}
            {actions.map((action) => (
              <Button key={action.label} tone="primary" {...action} />
            ))}
          </View>
        </Appear>
      </View>
    </Overlay>
  );
}
