import {View} from 'react-native';
import {useStore} from 'zustand';

import {Button, Label, ProgressBar} from '../../controls';
import {colors, row} from '../../controls/theme';
import {isOutOfStorage} from '../../export/job';
import formatBytes from './format-bytes';
import OutputActions from './OutputActions';

const styles = {
  row: {...row, gap: 12},
  details: {flex: 1, gap: 4},
};

function Progress({progressStore, onCancel}) {
  const progress = useStore(progressStore);
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Label>{`Exporting… ${Math.round(progress * 100)}%`}</Label>
        <ProgressBar label="Exporting" progress={progress} />
      </View>
      <Button label="Cancel" tone="lit" onPress={onCancel} />
    </View>
  );
}

function Failure({job, onRetry}) {
  const [title, message] = isOutOfStorage(job)
    ? [
        job.error,
        `This export needs at least ${formatBytes(job.requiredBytes)} free. Free some space, lower the scale or export fewer frames.`,
      ]
    : ['Export failed', job.error];
  return (
    <View style={styles.row}>
      <View accessible role="alert" style={styles.details}>
        <Label as="strong" color={colors.danger}>
          {title}
        </Label>
        <Label as="caption">{message}</Label>
      </View>
      <Button label="Retry" tone="lit" onPress={onRetry} />
    </View>
  );
}

export default function JobStatus({
  job,
  progressStore,
  anchorRef,
  onCancel,
  onRetry,
}) {
  switch (job.status) {
    case 'done':
      return <OutputActions job={job} anchorRef={anchorRef} />;
    case 'failed':
      return <Failure job={job} onRetry={onRetry} />;
    case 'cancelled':
      return <Label role="status">Export cancelled.</Label>;
    default:
      return <Progress progressStore={progressStore} onCancel={onCancel} />;
  }
}
