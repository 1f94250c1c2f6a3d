import {useEffect, useState} from 'react';

// Calls the memoized `load(signal)` whenever it changes. Returns {value} or
// {error}, which stay those of the previous call until the new one settles.
export default function useAsync(load) {
  const [result, setResult] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    load(signal).then(
      (value) => signal.aborted || setResult({value}),
      (error) => signal.aborted || setResult({error}),
    );
    return () => controller.abort();
  }, [load]);

  return result;
}
