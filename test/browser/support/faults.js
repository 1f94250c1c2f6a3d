// Fault injection for the browser's storage.

// The SQL worker is the first that the app starts.
const getSqlWorker = (page) => page.workers()[0];

// Sets the origin's quota to the size of its OPFS files. Resolves a function that restores it.
export async function exhaustQuota(page) {
  const quotaSize = await page.evaluate(async () => {
    async function getSize(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).size;
      const sizes = await Array.fromAsync(handle.values(), getSize);
      return sizes.reduce((sum, size) => sum + size, 0);
    }
    return getSize(await navigator.storage.getDirectory());
  });
  const session = await page.context().newCDPSession(page);
  const {origin} = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', {origin, quotaSize});
  return () => session.send('Storage.overrideQuotaForOrigin', {origin});
}

// Makes every database write throw. Resolves a function that restores writes.
export async function failWrites(page, {name, message}) {
  const restoreHandle = await getSqlWorker(page).evaluateHandle(
    (error) => {
      const {prototype} = globalThis.FileSystemSyncAccessHandle;
      const originalWrite = prototype.write;
      prototype.write = () => {
        throw new DOMException(error.message, error.name);
      };
      return () => {
        prototype.write = originalWrite;
      };
    },
    {name, message},
  );
  return () => restoreHandle.evaluate((restore) => restore());
}

// Runs `action`, and blocks the SQL worker forever after `writeCount` writes to
// `fileName`. Resolves once the worker is blocked.
export async function blockAfterWrites(page, {fileName, writeCount}, action) {
  const listenerHandle = await page.evaluateHandle(() => {
    const {promise, resolve} = Promise.withResolvers();
    new BroadcastChannel('blocked').onmessage = () => resolve();
    return {promise};
  });
  await getSqlWorker(page).evaluate(
    (target) => {
      const {prototype} = globalThis.FileSystemSyncAccessHandle;
      const originalWrite = prototype.write;
      const channel = new BroadcastChannel('blocked');
      let remainingCount = target.writeCount;
      prototype.write = function write(...args) {
        const byteCount = originalWrite.apply(this, args);
        // The VFS stores each file's path at the start of its header.
        const header = new Uint8Array(32);
        this.read(header, {at: 0});
        const [path] = new TextDecoder().decode(header).split('\0');
        if (path === `/${target.fileName}` && --remainingCount === 0) {
          channel.postMessage(null);
          for (;;);
        }
        return byteCount;
      };
    },
    {fileName, writeCount},
  );
  await action();
  await listenerHandle.evaluate(({promise}) => promise);
}
