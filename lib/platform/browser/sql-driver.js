import {StorageFull} from '../../services/errors';

function startWorker() {
  const worker = new Worker(new URL('./sql-worker.js', import.meta.url), {
    type: 'module',
  });
  return new Promise((resolve, reject) => {
    worker.onmessage = () => resolve(worker);
    worker.onerror = () => reject(new Error('A part of the app did not load.'));
  });
}

function callWorker(worker, method, args) {
  const {port1: localPort, port2: workerPort} = new MessageChannel();
  return new Promise((resolve, reject) => {
    localPort.onmessage = ({data: {result, error}}) => {
      localPort.close();
      if (!error) resolve(result);
      else if (error.isStorageFull) reject(new StorageFull());
      else reject(new Error(error.message));
    };
    worker.postMessage({method, args}, [workerPort]);
  });
}

// SQLite runs in a worker, because only workers have synchronous OPFS access.
export default async function openSqlDriver() {
  const worker = await startWorker();
  return {
    read: (sql, values) => callWorker(worker, 'read', [sql, values]),
    write: (commands) => callWorker(worker, 'write', [commands]),
  };
}
