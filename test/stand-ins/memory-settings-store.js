export default function createMemorySettingsStore(stored = null) {
  let text = stored;
  return {
    get: async () => text,
    async set(written) {
      text = written;
    },
  };
}
