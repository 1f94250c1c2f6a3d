import {useState} from 'react';

import {Dialog, Label, ProgressBar} from '../../controls';
import getErrorMessage from './error-message';

class TaskCancelled extends Error {}

// runTask calls `task(onProgress)`; taskDialog shows its progress or its error.
// After Cancel, the next call of onProgress throws.
export default function useTask() {
  const [status, setStatus] = useState(null);
  const clearStatus = () => setStatus(null);

  async function runTask({progressTitle, errorTitle}, task) {
    const controller = new AbortController();
    let lastPercent = null;

    function onProgress(fraction) {
      if (controller.signal.aborted) throw new TaskCancelled();
      const percent = Math.floor(fraction * 100);
      if (percent === lastPercent) return;
      lastPercent = percent;
      setStatus({
        title: progressTitle,
        progress: percent / 100,
        onClose: () => controller.abort(),
      });
    }

    try {
      await task(onProgress);
      clearStatus();
    } catch (error) {
      if (error instanceof TaskCancelled) clearStatus();
      else setStatus({title: errorTitle, error, onClose: clearStatus});
    }
  }

  const taskDialog = status && (
    <Dialog
      title={status.title}
      closeLabel={status.error ? 'Close' : 'Cancel'}
      onClose={status.onClose}>
      {status.error ? (
        <Label role="alert">{getErrorMessage(status.error)}</Label>
      ) : (
        <ProgressBar label={status.title} progress={status.progress} />
      )}
    </Dialog>
  );

  return {runTask, taskDialog};
}
