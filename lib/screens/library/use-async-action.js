import {useState} from 'react';

import getErrorMessage from './error-message';

// Tracks a dialog's `action`, so that the dialog stays open, with its input, if the action rejects.
export default function useAsyncAction(action, errorPrefix) {
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...args) {
    if (isBusy) return;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (cause) {
      setError(`${errorPrefix} ${getErrorMessage(cause)}`);
    }
    setBusy(false);
  }

  return {runAction, isBusy, error};
}
