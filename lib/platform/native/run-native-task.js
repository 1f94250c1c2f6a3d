import {StorageFull} from '../../services/errors';
import {isDiskFull} from './files';

// Runs a native module's file-writing task. After an abort it still waits for
// the task to settle, so that nothing is writing when the caller removes files.
export default async function runNativeTask(
  {start, cancel, subscribe},
  {signal, onProgress},
) {
  if (signal.aborted) return;
  const onAbort = () => cancel();
  const subscription = subscribe(({progress}) => onProgress(progress));
  signal.addEventListener('abort', onAbort);
  try {
    await start();
  } catch (error) {
    throw (await isDiskFull()) ? new StorageFull() : error;
  } finally {
    signal.removeEventListener('abort', onAbort);
    subscription.remove();
  }
}
