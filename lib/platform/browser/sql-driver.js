import {StorageFull} from '../../services/errors';

// SQLite runs in a worker: only there can it write to the browser's files synchronously.
export default function openSqlDriver() {
  const worker = new Worker(new URL('./sql-worker.js', import.meta.url), {
    type: 'module',
  });

  const inWorker =
    (call) =>
    (...values) =>
      new Promise((resolve, reject) => {
        const {port1: answer, port2: reply} = new MessageChannel();
        answer.onmessage = ({data}) => {
          answer.close();
          if ('result' in data) resolve(data.result);
          else
            reject(data.isFull ? new StorageFull() : new Error(data.message));
        };
        worker.postMessage({call, values}, [reply]);
      });

  return {read: inWorker('read'), write: inWorker('write')};
}
