import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SafeAreaView, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {Label} from '../../controls';
import {colors, INSET, row} from '../../controls/theme';
import {StorageFull} from '../../services/errors';
import {useEditor, useSession} from '../session';

const styles = {
  banner: {
    ...row,
    zIndex: 1,
    gap: INSET,
    padding: INSET,
    backgroundColor: colors.caution,
  },
  text: {flex: 1},
};

const selectSaveError = ({saveError}) => saveError;

function getMessage(sceneError, settingsError) {
  if (sceneError instanceof StorageFull) {
    return 'Not enough storage to save. Your edits are kept while the app stays open. Free some space or delete a scene, and saving resumes.';
  }
  if (sceneError) {
    return `Saving failed and is being tried again. Your edits are kept while the app stays open, and Save Scene File in the Library includes them. ${sceneError.message}`;
  }
  if (settingsError) {
    return `Your settings could not be saved. ${settingsError.message}`;
  }
  return null;
}

// Returns `value`, but defers its changes while a stroke is in progress.
function useDeferredWhileDrawing(value) {
  const draft = useEditor()?.draft;
  const [deferredValue, setDeferredValue] = useState(value);

  useEffect(() => {
    if (deferredValue === value) return undefined;
    function updateIfIdle() {
      if (!draft?.getState().isDrawing) setDeferredValue(value);
    }
    updateIfIdle();
    return draft?.subscribe(updateIfIdle);
  }, [draft, value, deferredValue]);

  return deferredValue;
}

export default function SaveBanner() {
  const {library, settingsSave} = useSession();
  const insets = useSafeAreaInsets();
  const sceneError = useStore(library.store, selectSaveError);
  const settingsError = useStore(settingsSave, selectSaveError);
  // Showing or hiding the banner moves the paper, which would distort a stroke.
  const message = useDeferredWhileDrawing(
    getMessage(sceneError, settingsError),
  );

  // iOS and Android do not announce the alert role by themselves.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    // Every screen pads itself by insets.top. The negative margin covers that padding.
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.banner, {marginBottom: -insets.top}]}>
      <TriangleAlert size={20} color={colors.text} aria-hidden />
      <Label as="caption" role="alert" color={colors.text} style={styles.text}>
        {message}
      </Label>
    </SafeAreaView>
  );
}
