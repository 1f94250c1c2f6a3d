const LOCK_NAME = 'threepeg';

// Resolves once this tab holds the exclusive lock. Calls `onBlocked` first if
// another tab holds it. The browser releases it when the tab closes or crashes.
export default function acquireTabLock(onBlocked) {
  return new Promise((resolve, reject) => {
    // A lock is held until the promise that its callback returns settles.
    function holdLock() {
      resolve();
      return new Promise(() => {});
    }

    navigator.locks
      .request(LOCK_NAME, {ifAvailable: true}, (lock) => {
        if (lock) return holdLock();
        onBlocked();
        return navigator.locks.request(LOCK_NAME, holdLock);
      })
      .catch(reject);
  });
}
