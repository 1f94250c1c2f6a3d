export default {
  location: 'browser',

  requestPersistence: () => navigator.storage.persist(),

  isPersistent: () => navigator.storage.persisted(),

  addUnloadListener(listener) {
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  },
};
