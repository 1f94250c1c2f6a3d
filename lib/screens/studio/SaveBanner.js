import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {Label} from '../../controls';
import {colors, INSET, row} from '../../controls/theme';
import {StorageFull} from '../../services/errors';
import {useSession} from '../session';

const styles = {
  banner: {...row, gap: INSET, padding: INSET, backgroundColor: colors.caution},
  words: {flex: 1},
};

const saveErrorOf = ({saveError}) => saveError;

function wordsFor(sceneError, settingsError) {
  if (sceneError instanceof StorageFull) {
    return 'Not enough storage to save. Your edits are kept while the app stays open. Free some space or delete a scene, and saving resumes.';
  }
  if (sceneError) {
    return `Saving failed and is being tried again. Your edits are kept while the app stays open. ${sceneError.message}`;
  }
  return (
    settingsError &&
    `Your settings could not be saved. ${settingsError.message}`
  );
}

export default function SaveBanner() {
  const {library, settingsSave} = useSession();
  const words = wordsFor(
    useStore(library.store, saveErrorOf),
    useStore(settingsSave, saveErrorOf),
  );
  if (!words) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <TriangleAlert size={20} color={colors.text} aria-hidden />
      <Label as="caption" role="alert" color={colors.text} style={styles.words}>
        {words}
      </Label>
    </SafeAreaView>
  );
}
