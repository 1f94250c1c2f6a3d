import {useState} from 'react';

import {Dialog, ProgressBar} from '../../controls';
import {StorageFull} from '../../services/errors';

class Cancelled extends Error {}

const causeOf = (error) =>
  error instanceof StorageFull
    ? 'Not enough storage. Free some space or delete a scene, then try again.'
    : error.message;

// Runs the Library's work. Work that reports progress gets a dialog, and so does
// any failure. After Cancel, the next report of progress throws.
export default function useTask() {
  const [task, setTask] = useState(null);
  const close = () => setTask(null);

  async function run({doing, failed}, work) {
    const wanted = new AbortController();
    let shown = null;

    function onProgress(share) {
      if (wanted.signal.aborted) throw new Cancelled();
      const progress = Math.floor(share * 100) / 100;
      if (progress === shown) return;
      shown = progress;
      setTask({title: doing, progress, onClose: () => wanted.abort()});
    }

    try {
      await work(onProgress);
      close();
    } catch (error) {
      if (error instanceof Cancelled) close();
      else setTask({title: failed, message: causeOf(error), onClose: close});
    }
  }

  const {progress, ...words} = task ?? {};
  const isRunning = progress !== undefined;
  const dialog = task && (
    <Dialog
      key={task.title}
      {...words}
      closeLabel={isRunning ? 'Cancel' : 'Close'}>
      {isRunning && <ProgressBar label={task.title} progress={progress} />}
    </Dialog>
  );

  return {run, dialog};
}
