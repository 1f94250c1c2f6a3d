import Launch from '../lib/platform/browser/Launch';

function registerServiceWorker() {
  // On failure the app still runs online, and the next launch retries.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

async function loadModules() {
  const modules = await Promise.all([
    import('../App'),
    import('../lib/platform/browser'),
  ]);
  // After the imports, so that precaching does not compete with them.
  if (process.env.NODE_ENV === 'production') registerServiceWorker();
  return modules;
}

export default function Threepeg() {
  return <Launch load={loadModules} />;
}
