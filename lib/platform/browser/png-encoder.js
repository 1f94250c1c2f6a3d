// Idle workers are terminated to release their image buffers.
const IDLE_TIMEOUT_MS = 2000;

// Each idle worker's termination timer.
const idleWorkers = new Map();

function acquireWorker() {
  const [worker] = idleWorkers.keys();
  if (!worker) {
    return new Worker(new URL('./png-worker.js', import.meta.url), {
      type: 'module',
    });
  }
  clearTimeout(idleWorkers.get(worker));
  idleWorkers.delete(worker);
  return worker;
}

function releaseWorker(worker) {
  const timer = setTimeout(() => {
    idleWorkers.delete(worker);
    worker.terminate();
  }, IDLE_TIMEOUT_MS);
  idleWorkers.set(worker, timer);
}

// The browser's encoder is about five times as fast as CanvasKit's. Concurrent
// calls each get a worker.
export default async function encodePng(surface) {
  const pixels = surface.pixels().slice();
  const image = {pixels, width: surface.width(), height: surface.height()};
  const worker = acquireWorker();
  const {data} = await new Promise((resolve, reject) => {
    worker.onmessage = resolve;
    worker.onerror = () => reject(new Error('The PNG encoder did not load.'));
    worker.postMessage(image, [pixels.buffer]);
  });
  releaseWorker(worker);
  if (data.error) throw data.error;
  return new Uint8Array(data.png);
}
