import {useState} from 'react';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Appear from './Appear';
import Button from './Button';
import Label from './Label';
import {ScreenOverlay} from './Overlay';
import {colors, floating, INSET, row} from './theme';

const styles = {
  scrim: {backgroundColor: colors.scrim},
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: INSET,
  },
  card: {...floating, width: '100%', maxWidth: 440, flexShrink: 1},
  content: {gap: 14, padding: 20, paddingBottom: 4},
  footer: {gap: INSET, padding: 20, paddingTop: 14},
  actions: {...row, flexWrap: 'wrap', justifyContent: 'flex-end', gap: INSET},
  question: {flexGrow: 1, flexBasis: 100},
};

function DiscardPrompt({onKeep, onDiscard}) {
  return (
    <View style={styles.actions}>
      <Label as="strong" role="alert" style={styles.question}>
        Discard what you typed?
      </Label>
      <Button label="Keep editing" onPress={onKeep} />
      <Button label="Discard" tone="danger" onPress={onDiscard} />
    </View>
  );
}

// `actions` holds the props of the buttons after the close button. While `isBusy`,
// the dialog cannot be closed; while `isDirty`, closing needs confirmation.
// Render it last in a screen's root view: on iOS it covers only its parent.
export default function Dialog({
  title,
  message,
  error,
  isBusy = false,
  isDirty = false,
  closeLabel = 'Cancel',
  onClose,
  actions = [],
  children,
}) {
  const {top, bottom} = useSafeAreaInsets();
  const [isConfirming, setConfirming] = useState(false);

  function requestClose() {
    if (isBusy) return;
    if (isConfirming) setConfirming(false);
    else if (isDirty) setConfirming(true);
    else onClose?.();
  }

  return (
    <ScreenOverlay label={title} onClose={requestClose} style={styles.scrim}>
      <View style={[styles.centre, {marginTop: top, marginBottom: bottom}]}>
        <Appear style={styles.card} onAccessibilityEscape={requestClose}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Label as="heading" role="heading" aria-level={2}>
              {title}
            </Label>
            {message && <Label>{message}</Label>}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {error && (
              <Label as="error" role="alert">
                {error}
              </Label>
            )}
            {isConfirming ? (
              <DiscardPrompt
                onKeep={() => setConfirming(false)}
                onDiscard={onClose}
              />
            ) : (
              <View style={styles.actions}>
                {isBusy && (
                  <ActivityIndicator
                    aria-label="Working"
                    color={colors.accent}
                  />
                )}
                {onClose && (
                  <Button
                    label={closeLabel}
                    disabled={isBusy}
                    onPress={requestClose}
                  />
                )}
                {actions.map((action) => (
                  <Button
                    key={action.label}
                    tone="primary"
                    disabled={isBusy}
                    {...action}
                  />
                ))}
              </View>
            )}
          </View>
        </Appear>
      </View>
    </ScreenOverlay>
  );
}
