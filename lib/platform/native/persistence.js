// iOS and Android never evict an app's database, and have no cancellable unload event.
export default {
  location: 'app',
  requestPersistence: async () => true,
  isPersistent: async () => true,
  addUnloadListener: () => () => {},
};
