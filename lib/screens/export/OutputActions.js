import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useCallback, useState} from 'react';
import {View} from 'react-native';

import {Button, Label} from '../../controls';
import {colors, INSET, row} from '../../controls/theme';
import {getOutputFile} from '../../export/job';
import {useServices} from '../../services/context';
import {PhotoAccessDenied} from '../../services/errors';
import useAsync from './use-async';

const styles = {
  container: {gap: INSET},
  heading: {...row, gap: 8},
  fileName: {flex: 1},
  buttons: {...row, flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1},
};

function ActionButton(props) {
  return <Button tone="lit" style={styles.button} {...props} />;
}

// The destinations for a finished job's file. An iPad's share sheet points at `anchorRef`.
export default function OutputActions({job, anchorRef}) {
  const {files, sharing, photoLibrary} = useServices();
  const [error, setError] = useState(null);
  // 'unsaved', 'saving' or 'saved'
  const [photoStatus, setPhotoStatus] = useState('unsaved');
  const file = getOutputFile(job);

  // Resolves whether `deliver(file)` succeeded.
  const deliverFile = useCallback(
    async (deliver, signal) => {
      setError(null);
      try {
        const uri = await files.uri(job.outputPath);
        if (signal?.aborted) return false;
        await deliver({...getOutputFile(job), uri, anchor: anchorRef.current});
        return true;
      } catch (cause) {
        setError(cause);
        return false;
      }
    },
    [files, job, anchorRef],
  );

  // On mount. The signal keeps StrictMode's repeated effect from sending twice.
  useAsync(
    useCallback(
      (signal) => deliverFile(sharing.send, signal),
      [deliverFile, sharing],
    ),
  );

  async function saveToPhotos() {
    setPhotoStatus('saving');
    const isSaved = await deliverFile(photoLibrary.saveFile);
    setPhotoStatus(isSaved ? 'saved' : 'unsaved');
  }

  const saveToFiles = () => deliverFile(sharing.saveFile);

  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <CircleCheck size={20} color={colors.accent} aria-hidden />
        <Label role="status" style={styles.fileName}>
          {`${file.name} is ready.`}
        </Label>
      </View>
      <View style={styles.buttons}>
        {sharing.canShare(file) && (
          <ActionButton
            label="Share"
            onPress={() => deliverFile(sharing.shareFile)}
          />
        )}
        {photoLibrary.canSave(file) && (
          <ActionButton
            label={
              photoStatus === 'saved' ? 'Saved to Photos' : 'Save to Photos'
            }
            disabled={photoStatus !== 'unsaved'}
            onPress={saveToPhotos}
          />
        )}
        <ActionButton
          label={sharing.savesByDownload ? 'Download again' : 'Save to Files'}
          onPress={saveToFiles}
        />
      </View>
      {error && (
        <Label as="error" role="alert">
          {error instanceof PhotoAccessDenied
            ? error.message
            : `The file could not be sent. ${error.message}`}
        </Label>
      )}
      {error instanceof PhotoAccessDenied && (
        <ActionButton label="Save to Files instead" onPress={saveToFiles} />
      )}
    </View>
  );
}
